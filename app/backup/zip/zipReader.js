import JSZip from 'jszip'
import { BackupError } from '../errors'
import { decodeEntryName } from './zipDirectory'
import {
  buildCentralDirectory,
  CENTRAL_RECORD,
  concatenateBytes,
  createDataView,
  hasRecordAt,
  LOCAL_HEADER,
  relocateCentralRecord,
} from './zipRecords'

/**
 * Checks the local header of `entry` and returns its length. No checksum covers a name, so only the comparison of
 * its two copies tells an entry with a corrupt name from one that is absent.
 */
export async function verifyLocalHeader(reader, entry) {
  const nameLength = createDataView(entry.centralRecord).getUint16(CENTRAL_RECORD.nameLength, true)
  const header = await reader.read(entry.localOffset, LOCAL_HEADER.length + nameLength)
  if (!hasRecordAt(header, 0, LOCAL_HEADER) || decodeEntryName(header.subarray(LOCAL_HEADER.length)) !== entry.name) {
    throw new BackupError('damaged', `No local header of ${entry.name} at localOffset ${entry.localOffset}`)
  }
  return header.length + createDataView(header).getUint16(LOCAL_HEADER.extraLength, true)
}

async function withZipObject(reader, entry, { checkCRC32 }, task) {
  const headerLength = await verifyLocalHeader(reader, entry)
  const localRecord = await reader.read(entry.localOffset, headerLength + entry.compressedSize)
  const directory = buildCentralDirectory([relocateCentralRecord(entry.centralRecord, 0)], localRecord.length)
  try {
    const zip = await JSZip.loadAsync(concatenateBytes([localRecord, directory]), { checkCRC32 })
    const [zipObject] = Object.values(zip.files)
    if (zipObject.dir) throw new TypeError('The entry has the attributes of a directory')
    return await task(zipObject)
  } catch (error) {
    throw new BackupError('damaged', `Entry ${entry.name} is corrupt: ${error.message}`, { cause: error })
  }
}

/** Checks the size and the CRC of `entry` without keeping its data, so a false size field cannot exhaust memory. */
export function verifyZipEntry(reader, entry) {
  return withZipObject(reader, entry, { checkCRC32: true }, () => {})
}

/** Returns the bytes of an `entry` that verifyZipEntry has accepted. */
export async function readVerifiedZipEntry(reader, entry) {
  // jszip loops over every byte that it loads, which is slow without a JIT compiler. Stored data needs no decoding.
  if (entry.isStored) {
    return reader.read(entry.localOffset + (await verifyLocalHeader(reader, entry)), entry.size)
  }
  return withZipObject(reader, entry, { checkCRC32: false }, zipObject => zipObject.async('uint8array'))
}
