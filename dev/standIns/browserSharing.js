/** Stands in for the share sheet by downloading the file. */
export function createBrowserSharing(fileSystem) {
  return {
    async shareFile({ uri, fileName }) {
      const link = document.createElement('a')
      link.href = URL.createObjectURL(await fileSystem.readBlob(uri))
      link.download = fileName
      link.click()
    },
  }
}
