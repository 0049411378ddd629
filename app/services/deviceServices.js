import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Linking } from 'react-native'
import PagerView from 'react-native-pager-view'
import { openDatabase } from './database'
import { DatePicker } from './DatePicker'
import { directoryPicker } from './directoryPicker'
import { documentPicker } from './documentPicker'
import { fileSystem } from './fileSystem'
import { haptics } from './haptics'
import { imageEncoder } from './imageEncoder'
import { imagePicker } from './imagePicker'
import { sharing } from './sharing'
import { createSplashScreen } from './splashScreen'
import { systemAppearance } from './systemAppearance'
import { useKeepAwake } from './useKeepAwake'
import { useSystemLocales } from './useSystemLocales'

/** Everything that the app needs from the phone. dev/ and test/ supply the same shape with stand-ins. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    createId: randomUUID,
    DatePicker,
    directoryPicker,
    documentPicker,
    fileSystem,
    haptics,
    imageEncoder,
    imagePicker,
    keyValueStore: AsyncStorage,
    openDatabase,
    openSystemSettings: () => Linking.openSettings(),
    Pager: PagerView,
    sharing,
    splashScreen: createSplashScreen(),
    systemAppearance,
    useKeepAwake,
    useSystemLocales,
  }
}
