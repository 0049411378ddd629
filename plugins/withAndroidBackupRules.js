const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')
const { withAndroidSourceFile } = require('./withAndroidSourceFile')

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

/**
 * Declares the rules for Android 12 and later, which treat the two kinds of copy separately: nothing goes to a cloud
 * backup, and a direct transfer to the user's next phone may carry the notebook.
 */
module.exports = function withAndroidBackupRules(config) {
  const allPaths = STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } }))
  const rules = { 'cloud-backup': { exclude: allPaths }, 'device-transfer': { include: allPaths } }

  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    xml: { 'data-extraction-rules': rules },
  })
  return withAndroidManifest(configWithRules, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return modConfig
  })
}
