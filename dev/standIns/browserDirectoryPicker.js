/** Stands in for Android's directory picker. It always picks the same directory of the preview's file system. */
export const browserDirectoryPicker = {
  isAvailable: true,
  createFileInPickedDirectory: async ({ fileName }) => `preview://picked-directory/${fileName}`,
}
