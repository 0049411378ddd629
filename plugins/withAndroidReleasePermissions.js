const { withAndroidSourceFile } = require('./withAndroidSourceFile')

// Debug builds need these for Metro and the developer menu, so android.blockedPermissions cannot list them.
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
]

/** Adds a manifest to the release source set, which takes priority over the main manifest and every library's. */
module.exports = function withAndroidReleasePermissions(config) {
  const manifest = {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map(name => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  }
  return withAndroidSourceFile(config, { relativePath: 'release/AndroidManifest.xml', xml: { manifest } })
}
