// jszip holds a whole archive in memory, which a phone cannot do for years of photos. zipWriter and zipReader
// therefore hand it one-entry archives, and handle only the records that locate entries in the real archive.
// The offsets are those of PKWARE's APPNOTE.TXT, section 4.3. All numbers are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 }

export const CENTRAL_RECORD = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localOffset: 42,
}

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

/** Reads past the end of `bytes` count as a mismatch. */
export function hasRecordAt(bytes, offset, { signature, length }) {
  return offset + length <= bytes.length && createDataView(bytes).getUint32(offset, true) === signature
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}

/** Returns a copy of `centralRecord` that points to a local header at `localOffset`. */
export function relocateCentralRecord(centralRecord, localOffset) {
  const record = new Uint8Array(centralRecord)
  createDataView(record).setUint32(CENTRAL_RECORD.localOffset, localOffset, true)
  return record
}

/** Returns the end of an archive: `centralRecords`, which start at `directoryOffset`, and the end record. */
export function buildCentralDirectory(centralRecords, directoryOffset) {
  const bytes = concatenateBytes([...centralRecords, new Uint8Array(END_RECORD.length)])
  const directorySize = bytes.length - END_RECORD.length
  const endRecord = createDataView(bytes.subarray(directorySize))
  endRecord.setUint32(0, END_RECORD.signature, true)
  endRecord.setUint16(END_RECORD.diskEntryCount, centralRecords.length, true)
  endRecord.setUint16(END_RECORD.entryCount, centralRecords.length, true)
  endRecord.setUint32(END_RECORD.directorySize, directorySize, true)
  endRecord.setUint32(END_RECORD.directoryOffset, directoryOffset, true)
  return bytes
}
