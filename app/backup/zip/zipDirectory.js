import { BackupError } from '../errors'
import { assertWithinLimit } from '../limits'
import { CENTRAL_RECORD, createDataView, END_RECORD, hasRecordAt, LOCAL_HEADER } from './zipRecords'

const MAX_COMMENT_LENGTH = 0xffff
// Over 500 bytes for each of the most entries that a backup may have. A larger size field is corrupt.
const MAX_DIRECTORY_SIZE = 32 * 1024 ** 2
const ZIP64_MARKER = 0xffffffff
const ENCRYPTION_FLAG = 1
const SUPPORTED_METHODS = { store: 0, deflate: 8 }

/** Some Windows tools separate directories with backslashes, and neither Windows nor macOS distinguishes case. */
export function decodeEntryName(nameBytes) {
  return new TextDecoder().decode(nameBytes).replaceAll('\\', '/').toLowerCase()
}

async function readEndRecord(reader) {
  const tailLength = Math.min(reader.size, END_RECORD.length + MAX_COMMENT_LENGTH)
  const tail = await reader.read(reader.size - tailLength, tailLength)
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset--) {
    if (hasRecordAt(tail, offset, END_RECORD)) return createDataView(tail.subarray(offset))
  }

  const isTruncated = hasRecordAt(await reader.read(0, LOCAL_HEADER.length), 0, LOCAL_HEADER)
  throw new BackupError(isTruncated ? 'damaged' : 'notZip', `No end record in a file of size ${reader.size}`)
}

function parseCentralRecord(bytes) {
  if (!hasRecordAt(bytes, 0, CENTRAL_RECORD)) throw new BackupError('damaged', 'Invalid central record signature')

  const view = createDataView(bytes)
  const getUint16 = field => view.getUint16(CENTRAL_RECORD[field], true)
  const getUint32 = field => view.getUint32(CENTRAL_RECORD[field], true)
  const nameEnd = CENTRAL_RECORD.length + getUint16('nameLength')
  const entry = {
    name: decodeEntryName(bytes.subarray(CENTRAL_RECORD.length, nameEnd)),
    size: getUint32('size'),
    compressedSize: getUint32('compressedSize'),
    isStored: getUint16('method') === SUPPORTED_METHODS.store,
    localOffset: getUint32('localOffset'),
    centralRecord: bytes.subarray(0, nameEnd + getUint16('extraLength') + getUint16('commentLength')),
  }

  const isZip64 = [entry.size, entry.compressedSize, entry.localOffset].includes(ZIP64_MARKER)
  const isEncrypted = (getUint16('flags') & ENCRYPTION_FLAG) !== 0
  if (isZip64 || isEncrypted || !Object.values(SUPPORTED_METHODS).includes(getUint16('method'))) {
    throw new BackupError('unsupportedZip', `Entry ${entry.name} uses Zip64, encryption or an unsupported method`)
  }
  return entry
}

/** Returns `{ name, size, compressedSize, isStored, localOffset, centralRecord }` for each entry, and reads no entry's data. */
export async function readZipEntries(reader) {
  assertWithinLimit('archiveByteCount', reader.size)
  const endRecord = await readEndRecord(reader)
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true)
  const directorySize = endRecord.getUint32(END_RECORD.directorySize, true)
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true)

  assertWithinLimit('entryCount', entryCount)
  if (directoryOffset === ZIP64_MARKER) throw new BackupError('unsupportedZip', 'The end record uses Zip64')
  if (directorySize > MAX_DIRECTORY_SIZE || directoryOffset + directorySize > reader.size) {
    throw new BackupError('damaged', `Invalid directorySize ${directorySize} at directoryOffset ${directoryOffset}`)
  }

  const entries = []
  let remainingBytes = await reader.read(directoryOffset, directorySize)
  while (remainingBytes.length > 0) {
    const entry = parseCentralRecord(remainingBytes)
    entries.push(entry)
    remainingBytes = remainingBytes.subarray(entry.centralRecord.length)
  }
  if (entries.length !== entryCount) {
    throw new BackupError('damaged', `entryCount is ${entryCount}, but the directory has ${entries.length} records`)
  }
  return entries
}
