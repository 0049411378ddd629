import { unparse } from 'papaparse'
import { buildCsvColumns } from './csvColumns'
import { writeExportFile } from './exportFile'
import { createProgressTracker } from './progress'

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff'
const LINE_BREAK = '\r\n'
// Papa Parse's own pattern misses text of several lines, and the full-width signs that Japanese Excel evaluates.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/

function formatRows(rows) {
  return unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_START }) + LINE_BREAK
}

/** Writes one row per review, newest first, labeled by `t`. Returns the result of writeExportFile plus `reviewCount`. */
export async function exportReviewsCsv({ repository, fileSystem, t, onProgress, signal }) {
  const progress = createProgressTracker({ onProgress, signal })
  const { sakes, reviews } = await repository.readNotebookSnapshot()
  const sakesById = new Map(sakes.map(sake => [sake.id, sake]))
  const columns = buildCsvColumns(t)
  const buildRow = review => columns.map(column => column.getValue({ review, sake: sakesById.get(review.sakeId) }))

  const file = await writeExportFile({ fileSystem, format: 'csv', signal }, async writer => {
    const writeText = text => writer.write(new TextEncoder().encode(text))
    await writeText(BYTE_ORDER_MARK + formatRows([columns.map(column => column.header)]))
    await progress.forEachBatch('writingRows', reviews, batch => writeText(formatRows(batch.map(buildRow))))
  })
  return { ...file, reviewCount: reviews.length }
}
