import { Mutex } from 'async-mutex'
import isEqual from 'fast-deep-equal'

// The `writeValues` functions of createAutosaver. A form without input leaves nothing behind, unless `isForced`.

/** Moving between steps is not a change. */
export function hasFormChanges(values, baselineValues) {
  return !isEqual({ ...values, stepIndex: 0 }, { ...baselineValues, stepIndex: 0 })
}

/** For Sake Edit and for a saved review, whose stored record stays unchanged until Save. */
export function createSnapshotWriter(repository, formType, storedValues) {
  return (values, { isForced }) =>
    isForced || hasFormChanges(values, storedValues)
      ? repository.saveFormSnapshot({ formType, recordId: values.id, values })
      : repository.deleteFormSnapshot(values.id)
}

/** For a new review, or a reopened draft (`isStored`), which is never deleted. `toDraft` keeps only valid values. */
export function createDraftWriter(repository, { blankValues, isStored, toDraft }) {
  // Each write depends on whether the previous one left a row.
  const mutex = new Mutex()
  let hasRow = isStored

  async function writeDraft(values, { isForced }) {
    const shouldHaveRow = isStored || isForced || hasFormChanges(values, blankValues)
    if (shouldHaveRow) await (hasRow ? repository.updateDraft : repository.createDraft)(toDraft(values))
    else if (hasRow) await repository.deleteDrafts([values.id])
    hasRow = shouldHaveRow
  }

  return (values, options) => mutex.runExclusive(() => writeDraft(values, options))
}
