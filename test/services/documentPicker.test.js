import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'
import { StorageFullError } from '../../app/domain/errors'
import { documentPicker } from '../../app/services/documentPicker'
import { disk, resetDisk } from '../support/fakeExpoFileSystem'

jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem'))

const PICKED_URI = Platform.select({ ios: 'file:///tmp/Inbox/backup.zip', android: 'content://downloads/17' })
const PICKED_BYTES = Uint8Array.of(1, 2, 3)

beforeEach(() => {
  resetDisk()
  disk.files.set(PICKED_URI, PICKED_BYTES)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'backup.zip' }] })
})

test('returns a copy in the cache directory under the original name', async () => {
  const { uri, name } = await documentPicker.pickFile()

  expect({ uri, name }).toEqual({ uri: expect.stringMatching(/^file:\/\/\/cache\/import\//), name: 'backup.zip' })
  expect(disk.files.get(uri)).toEqual(PICKED_BYTES)
})

test('accepts a file of any type', async () => {
  await documentPicker.pickFile()

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }))
})

test("keeps Android's original and removes iOS's temporary copy", async () => {
  await documentPicker.pickFile()

  expect(disk.files.has(PICKED_URI)).toBe(Platform.select({ ios: false, android: true }))
})

test('returns null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await documentPicker.pickFile()).toBeNull()
})

test('reports a full disk and leaves no partial copy', async () => {
  disk.isFull = true

  await expect(documentPicker.pickFile()).rejects.toThrow(StorageFullError)

  expect([...disk.files.keys()]).toEqual([PICKED_URI])
})
