import { getDocumentAsync } from 'expo-document-picker'

/** Stands in for app/services/documentPicker.js. The browser's `blob:` URI needs no copy. */
export const browserDocumentPicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false })
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null
  },
}
