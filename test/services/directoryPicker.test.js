import { Platform } from 'react-native'
import { directoryPicker } from '../../app/services/directoryPicker'
import { Directory, disk, resetDisk } from '../support/fakeExpoFileSystem'

jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem'))

const FILE = { fileName: 'backup.zip', mimeType: 'application/zip' }

beforeEach(resetDisk)

test('is offered only on Android', () => {
  expect(directoryPicker.isAvailable).toBe(Platform.OS === 'android')
})

test('creates an empty file in the picked directory', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://tree'))

  const uri = await directoryPicker.createFileInPickedDirectory(FILE)

  expect([...disk.files]).toEqual([[uri, new Uint8Array()]])
  expect(uri).toBe('content://tree/backup.zip')
})

test('returns null for the rejection that reports a cancellation', async () => {
  const error = Object.assign(new Error('The file picker was cancelled by the user'), { code: 'ERR_PICKER_CANCELLED' })
  Directory.pickDirectoryAsync.mockRejectedValue(error)

  expect(await directoryPicker.createFileInPickedDirectory(FILE)).toBeNull()
})

test('rejects when the file cannot be created', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://tree'))
  disk.isFull = true

  await expect(directoryPicker.createFileInPickedDirectory(FILE)).rejects.toThrow('could not be created')
})
