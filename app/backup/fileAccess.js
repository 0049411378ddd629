/** Resolves to the result of `task(file)` and closes `file`, an open reader or writer, in any case. */
export async function closeAfter(file, task) {
  try {
    return await task(file)
  } finally {
    await file.close()
  }
}

/** For cleanup after a failure, whose own error must reach the caller. */
export function logCleanupFailure(error) {
  console.warn('Backup file cleanup failed', error)
}
