import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'

// At quality 1 the picker passes the image on unchanged, so it is compressed only once, by imageEncoder.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 }

/** On Android 9 (API 28) and earlier, the library opens the camera only with the permission to write storage. */
function isStoragePermissionRequired() {
  return Platform.OS === 'android' && Platform.Version <= 28
}

/** `assets` is null after a cancellation and absent from an error result. */
function getAssetUris(result) {
  return result?.assets?.map(asset => asset.uri) ?? []
}

/** Each URI is a temporary copy in the cache directory, which the caller deletes. */
export const imagePicker = {
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync()
    if (!granted || !isStoragePermissionRequired()) return granted
    return (await requestMediaLibraryPermissionsAsync(true)).granted
  },

  takePhoto: async () => getAssetUris(await launchCameraAsync(PICKER_OPTIONS)),

  /** The system's library picker needs no permission. `maxCount` must be at least 1, because 0 means unlimited. */
  async pickPhotos(maxCount) {
    const selectionOptions = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true }
    return getAssetUris(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selectionOptions }))
  },

  /** Returns the photos chosen while Android had ended the app to make room for the camera or the picker. */
  getPendingPhotos: async () => getAssetUris(await getPendingResultAsync()),
}
