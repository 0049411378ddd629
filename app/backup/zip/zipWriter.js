import JSZip from 'jszip'
import {
  buildCentralDirectory,
  CENTRAL_RECORD,
  createDataView,
  END_RECORD,
  LOCAL_HEADER,
  relocateCentralRecord,
} from './zipRecords'

/** Returns the exact size of the archive that createZipWriter makes of `entries`, each `{ name, size }`. */
export function computeArchiveByteCount(entries) {
  return entries.reduce(
    (byteCount, { name, size }) => byteCount + LOCAL_HEADER.length + CENTRAL_RECORD.length + 2 * name.length + size,
    END_RECORD.length,
  )
}

/** Writes one ordinary zip to `writer`, one uncompressed entry at a time. Entry names must be ASCII. */
export function createZipWriter(writer) {
  const centralRecords = []
  let byteCount = 0

  return {
    async addEntry(name, bytes) {
      const archive = await new JSZip()
        .file(name, bytes, { createFolders: false })
        .generateAsync({ type: 'uint8array', compression: 'STORE' })
      const endOffset = archive.length - END_RECORD.length
      const directoryOffset = createDataView(archive).getUint32(endOffset + END_RECORD.directoryOffset, true)

      await writer.write(archive.subarray(0, directoryOffset))
      centralRecords.push(relocateCentralRecord(archive.subarray(directoryOffset, endOffset), byteCount))
      byteCount += directoryOffset
    },

    finish: () => writer.write(buildCentralDirectory(centralRecords, byteCount)),
  }
}
