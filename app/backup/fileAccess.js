/** Resolves to the result of `task(file)` and closes `file`, an open reader or writer, in any case. */
export async function closeAfter(file, task) {
  try {
    return await task(file)
  } finally {
    await file.close()
  }
}
