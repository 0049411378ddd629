const YIELD_INTERVAL_MS = 50
const RECORDS_PER_BATCH = 500

/**
 * Returns `forEachItem` and `forEachBatch`, the loops of a long operation. Before each step they call
 * `onProgress({ stage, completedCount, totalCount })`, and throw the abort reason once `signal` is aborted.
 */
export function createProgressTracker({ onProgress, signal }) {
  let lastYieldTime = performance.now()

  async function reportProgress(progress) {
    signal?.throwIfAborted()
    onProgress?.(progress)
    // On a phone, jszip and promises run as microtasks, which would keep rendering and the Cancel button waiting.
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise(resolve => setTimeout(resolve))
      lastYieldTime = performance.now()
    }
  }

  async function forEachSlice(stage, items, sliceLength, processSlice) {
    for (let startIndex = 0; startIndex < items.length; startIndex += sliceLength) {
      await reportProgress({ stage, completedCount: startIndex, totalCount: items.length })
      await processSlice(items.slice(startIndex, startIndex + sliceLength), startIndex)
    }
    signal?.throwIfAborted()
  }

  return {
    forEachItem: (stage, items, processItem) => forEachSlice(stage, items, 1, ([item]) => processItem(item)),
    forEachBatch: (stage, records, processBatch) => forEachSlice(stage, records, RECORDS_PER_BATCH, processBatch),
  }
}
