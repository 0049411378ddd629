import { shareAsync } from 'expo-sharing'

export const sharing = {
  /** Opens the system's share sheet. Resolves alike whether the user shared the file or dismissed the sheet. */
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
}
