import { shareAsync } from 'expo-sharing'
import { sharing } from '../../app/services/sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

const FILE = { uri: 'file:///cache/backup.zip', fileName: 'backup.zip', mimeType: 'application/zip' }

test('shares the file with its type', async () => {
  await sharing.shareFile(FILE)

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/zip', dialogTitle: 'backup.zip' })
})

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'))

  await expect(sharing.shareFile(FILE)).rejects.toThrow('Another share request')
})
