import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { PICKED_FILE_DIRECTORY } from '../domain/cacheDirectories'
import { classifyFileError } from '../domain/errors'
import { fileSystem } from './fileSystem'

/**
 * iOS hands over a temporary copy, which is moved so that none stays behind. Android hands over the user's original,
 * which may not be seekable and must not be changed.
 */
async function transferToCache(sourceUri) {
  const directory = new Directory(Paths.join(Paths.cache, PICKED_FILE_DIRECTORY))
  directory.create({ idempotent: true })
  const source = new File(sourceUri)
  const destination = new File(Paths.join(directory.uri, `${randomUUID()}.zip`))
  try {
    await (Platform.OS === 'ios' ? source.move(destination) : source.copy(destination))
  } catch (error) {
    const failure = classifyFileError(error, fileSystem)
    await fileSystem.deleteFile(destination.uri)
    throw failure
  }
  return destination.uri
}

export const documentPicker = {
  /**
   * Returns `{ uri, name }`, or null after a cancellation. The URI is a seekable copy in the cache directory, which
   * the caller deletes. Any type is accepted, because providers label zip files inconsistently.
   */
  async pickFile() {
    // The library's own copy blocks Android's UI thread for as long as it takes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })
    return assets ? { uri: await transferToCache(assets[0].uri), name: assets[0].name } : null
  },
}
