import { Directory } from 'expo-file-system'
import { Platform } from 'react-native'

const CANCELLATION_CODE = 'ERR_PICKER_CANCELLED'

export const directoryPicker = {
  /** iOS's share sheet has "Save to Files". Android's often has no target that saves. */
  isAvailable: Platform.OS === 'android',

  /**
   * Asks for a directory and creates an empty file there. Returns its URI, or null after a cancellation. Android
   * numbers the name instead of replacing an existing file.
   */
  async createFileInPickedDirectory({ fileName, mimeType }) {
    try {
      const directory = await Directory.pickDirectoryAsync()
      return directory.createFile(fileName, mimeType).uri
    } catch (error) {
      if (error.code === CANCELLATION_CODE) return null
      throw error
    }
  },
}
