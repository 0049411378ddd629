import debounce from 'lodash.debounce'

const AUTOSAVE_DEBOUNCE_MS = 300
const AUTOSAVE_MAX_WAIT_MS = 500

/**
 * Writes a form's values, from `getValues`, with `writeValues(values, { isForced })` when they have changed.
 * `onSettled` receives the error of each write, or null after a success.
 */
export function createAutosaver({ getValues, writeValues, onSettled }) {
  // null means that the stored state is unknown, so the next flush writes.
  let writtenJson = JSON.stringify(getValues())
  let lastWrite = Promise.resolve(true)
  let isStopped = false

  async function write(values, isForced) {
    try {
      await writeValues(values, { isForced })
      onSettled(null)
      return true
    } catch (error) {
      writtenJson = null
      onSettled(error)
      return false
    }
  }

  /** Writes now and resolves to whether the values are stored. `isForced` stores even a form without input. */
  function flush({ isForced = false } = {}) {
    schedule.cancel()
    const values = getValues()
    const json = JSON.stringify(values)
    if (!isStopped && (isForced || json !== writtenJson)) {
      writtenJson = isForced ? null : json
      lastWrite = write(values, isForced)
    }
    return lastWrite
  }

  const schedule = debounce(() => flush(), AUTOSAVE_DEBOUNCE_MS, { maxWait: AUTOSAVE_MAX_WAIT_MS })

  function start() {
    isStopped = false
  }

  function stop() {
    isStopped = true
    schedule.cancel()
  }

  /** Runs the write that ends the form, so that no autosave follows it. If it fails, autosaving resumes. */
  async function runFinalWrite(writeRecord) {
    stop()
    try {
      await writeRecord()
    } catch (error) {
      start()
      schedule()
      throw error
    }
  }

  return { schedule, flush, start, stop, isStopped: () => isStopped, runFinalWrite }
}
