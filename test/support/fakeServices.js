import { randomUUID } from 'node:crypto'
import { View } from 'react-native'
import { createFakeFileSystem } from './fakeFileSystem'
import { createFakeImageEncoder, createFakeImagePicker } from './fakeImageServices'
import { createFakeConnection } from './fakeRepository'

function createFakeKeyValueStore(preferences) {
  const items = new Map(Object.entries(preferences).map(([key, value]) => [key, JSON.stringify(value)]))
  return {
    getItem: async key => items.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, items.get(key) ?? null]),
    removeItem: async key => items.delete(key),
    setItem: async (key, value) => items.set(key, value),
  }
}

function FakeDatePicker(props) {
  return <View testID='date-picker' {...props} />
}

function FakePager(props) {
  return <View testID='pager' {...props} />
}

/** The shape of createDeviceServices, in memory, plus the `connection` behind openDatabase. */
export function createFakeServices({ preferences = { isAgeConfirmed: true }, systemLocales = ['en-GB'] } = {}) {
  const connection = createFakeConnection()
  const fileSystem = createFakeFileSystem()

  return {
    appVersion: '1.2.3',
    connection,
    createId: randomUUID,
    DatePicker: FakeDatePicker,
    directoryPicker: {
      isAvailable: true,
      createFileInPickedDirectory: jest.fn(async ({ fileName }) => `content://picked-directory/${fileName}`),
    },
    documentPicker: { pickFile: jest.fn(async () => null) },
    fileSystem,
    haptics: { playSelection: jest.fn() },
    imageEncoder: createFakeImageEncoder(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    keyValueStore: createFakeKeyValueStore(preferences),
    openDatabase: jest.fn(async () => connection),
    openSystemSettings: jest.fn(async () => {}),
    Pager: FakePager,
    sharing: { shareFile: jest.fn(async () => {}) },
    splashScreen: { hide: jest.fn() },
    systemAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    useKeepAwake: jest.fn(),
    useSystemLocales: () => systemLocales,
  }
}
