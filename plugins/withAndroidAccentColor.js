const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins')

const { Colors, Styles } = AndroidConfig
const COLOR_NAME = 'colorAccent'

function createColorMod(value) {
  return modConfig => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value })
    return modConfig
  }
}

/** Sets the `light` and `dark` color of the date picker and the text selection handles, which default to teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const configWithLightColor = withAndroidColors(config, createColorMod(light))
  const configWithColors = withAndroidColorsNight(configWithLightColor, createColorMod(dark))
  return withAndroidStyles(configWithColors, modConfig => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    })
    return modConfig
  })
}
