import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

// Each weight is imported by subpath, so that only these files are bundled.
export const FONT_ASSETS = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_400Regular_Italic,
  EBGaramond_500Medium,
  MaterialDesignIcons,
}
