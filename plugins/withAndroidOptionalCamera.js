const { withAndroidManifest } = require('expo/config-plugins')

// The CAMERA permission implies that these are required, and the store would hide the app from devices without them.
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus']

// expo-image-picker asks for this before it opens the camera on Android 7 to 9 (API 28), and never on later versions.
const CAMERA_STORAGE_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
}

/** Adds an element with `attributes`, in place of any with the same tag and android:name. */
function setManifestElement(manifest, tagName, attributes) {
  const otherElements = (manifest[tagName] ?? []).filter(({ $ }) => $['android:name'] !== attributes['android:name'])
  manifest[tagName] = [...otherElements, { $: attributes }]
}

/** Makes the camera hardware optional, and limits its storage permission to the versions that need it. */
module.exports = function withAndroidOptionalCamera(config) {
  return withAndroidManifest(config, modConfig => {
    const { manifest } = modConfig.modResults
    for (const name of CAMERA_FEATURES) {
      setManifestElement(manifest, 'uses-feature', { 'android:name': name, 'android:required': 'false' })
    }
    setManifestElement(manifest, 'uses-permission', CAMERA_STORAGE_PERMISSION)
    return modConfig
  })
}
