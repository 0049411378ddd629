import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { AboutScreen } from '../screens/AboutScreen'
import { BackupExportScreen } from '../screens/BackupExportScreen'
import { BackupImportScreen } from '../screens/BackupImportScreen'
import { CompareScreen } from '../screens/CompareScreen'
import { GlossaryScreen } from '../screens/GlossaryScreen'
import { LicensesScreen } from '../screens/LicensesScreen'
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen'
import { ReviewDetailScreen } from '../screens/ReviewDetailScreen'
import { ReviewEditScreen } from '../screens/ReviewEditScreen'
import { SakeDetailScreen } from '../screens/SakeDetailScreen'
import { SakeEditScreen } from '../screens/SakeEditScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { TasteCardScreen } from '../screens/TasteCardScreen'
import { TastingGuideScreen } from '../screens/TastingGuideScreen'
import { NAVIGATION_THEMES } from '../style/themes'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

// From iOS 26 the back swipe starts anywhere, which would compete with swiping and panning a photo.
const PHOTO_VIEWER_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false }

// No screen is presented as a native modal, which on iOS would cover Paper's dialogs and sheets.
export function RootNavigator({ initialState }) {
  const { t } = useTranslation()
  const { dark } = useTheme()
  const animation = useReducedMotion() ? 'fade' : 'default'

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[dark ? 'dark' : 'light']}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name='Tabs' component={TabNavigator} />
        <Stack.Screen name='SakeDetail' component={SakeDetailScreen} getId={({ params }) => params.sakeId} />
        <Stack.Screen name='SakeEdit' component={SakeEditScreen} />
        <Stack.Screen name='ReviewDetail' component={ReviewDetailScreen} getId={({ params }) => params.reviewId} />
        <Stack.Screen name='ReviewEdit' component={ReviewEditScreen} />
        <Stack.Screen name='PhotoViewer' component={PhotoViewerScreen} options={PHOTO_VIEWER_OPTIONS} />
        <Stack.Screen name='Compare' component={CompareScreen} />
        <Stack.Screen name='TasteCard' component={TasteCardScreen} />
        <Stack.Screen name='TastingGuide' component={TastingGuideScreen} />
        <Stack.Screen name='Glossary' component={GlossaryScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
        <Stack.Screen name='BackupImport' component={BackupImportScreen} />
        <Stack.Screen name='BackupExport' component={BackupExportScreen} />
        <Stack.Screen name='About' component={AboutScreen} />
        <Stack.Screen name='Licenses' component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
