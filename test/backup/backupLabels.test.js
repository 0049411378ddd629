import { formatByteCount } from '../../app/backup/backupLabels'
import { createI18n } from '../../app/i18n/createI18n'

test.each([
  [200, '1 KB'],
  [349611, '341.4 KB'],
  [1024 ** 2, '1 MB'],
  [700000000, '667.6 MB'],
  [4 * 1024 ** 3, '4 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(createI18n('en-GB').t, byteCount)).toBe(expectedText)
})
