const { withDangerousMod, XML } = require('expo/config-plugins')
const path = require('node:path')

/** Writes the XML document `xml` to `relativePath` under android/app/src. */
function withAndroidSourceFile(config, { relativePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath)
      await XML.writeXMLAsync({ path: filePath, xml })
      return modConfig
    },
  ])
}

module.exports = { withAndroidSourceFile }
