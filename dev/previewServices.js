import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import appConfig from '../app.json'
import { imageEncoder } from '../app/services/imageEncoder'
import { imagePicker } from '../app/services/imagePicker'
import { useSystemLocales } from '../app/services/useSystemLocales'
import { isFaultEnabled } from './faults'
import { BrowserDatePicker } from './standIns/BrowserDatePicker'
import { browserDirectoryPicker } from './standIns/browserDirectoryPicker'
import { browserDocumentPicker } from './standIns/browserDocumentPicker'
import { createBrowserFileSystem } from './standIns/browserFileSystem'
import { BrowserPager } from './standIns/BrowserPager'
import { createBrowserSharing } from './standIns/browserSharing'
import { openPreviewDatabase } from './standIns/previewDatabase'

function doNothing() {}

/** The shape of createDeviceServices, with stand-ins for what a browser lacks. */
export async function createPreviewServices() {
  const fileSystem = await createBrowserFileSystem()

  return {
    appVersion: appConfig.expo.version,
    createId: randomUUID,
    DatePicker: BrowserDatePicker,
    directoryPicker: browserDirectoryPicker,
    documentPicker: browserDocumentPicker,
    fileSystem,
    haptics: { playSelection: doNothing },
    imageEncoder,
    imagePicker: { ...imagePicker, requestCameraPermission: async () => !isFaultEnabled('cameraDenied') },
    keyValueStore: AsyncStorage,
    openDatabase: openPreviewDatabase,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings for Kikichoko.'),
    Pager: BrowserPager,
    sharing: createBrowserSharing(fileSystem),
    splashScreen: { hide: doNothing },
    systemAppearance: { setColorScheme: doNothing, setBackgroundColor: doNothing },
    useKeepAwake: doNothing,
    useSystemLocales,
  }
}
