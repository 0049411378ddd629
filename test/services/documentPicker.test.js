import { getDocumentAsync } from 'expo-document-picker'
import { documentPicker } from '../../app/services/documentPicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

test('returns the cached copy of a file of any type', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1.zip', name: 'backup.zip', mimeType: 'application/octet-stream' }
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] })

  expect(await documentPicker.pickFile()).toEqual({ uri: asset.uri, name: 'backup.zip' })
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*', copyToCacheDirectory: true }))
})

test('returns null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await documentPicker.pickFile()).toBeNull()
})

test('rejects when the file cannot be copied', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'))

  await expect(documentPicker.pickFile()).rejects.toThrow('Failed to read')
})
