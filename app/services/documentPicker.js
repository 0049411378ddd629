import { getDocumentAsync } from 'expo-document-picker'

export const documentPicker = {
  /**
   * Returns `{ uri, name }`, or null after a cancellation. The URI is a seekable copy in the cache directory, which
   * the caller deletes. Any type is accepted, because providers label zip files inconsistently.
   */
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null
  },
}
