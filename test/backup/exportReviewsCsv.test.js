import { parse } from 'papaparse'
import { exportReviewsCsv } from '../../app/backup/exportReviewsCsv'
import { createI18n } from '../../app/i18n/createI18n'
import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'

async function exportCsv(repository, locale = 'en-GB') {
  const { fileSystem } = repository
  const { uri } = await exportReviewsCsv({ repository, fileSystem, t: createI18n(locale).t })
  const text = Buffer.from(fileSystem.files.get(uri)).toString()
  const { data: rows } = parse(text, { header: true, skipEmptyLines: true })
  return { text, rows }
}

async function exportOneReview({ sake, review, locale }) {
  const repository = await createFakeRepository()
  await insertReview(repository, await insertSake(repository, sake), review)
  return exportCsv(repository, locale)
}

test('writes readable labels, and a scale as both word and number', async () => {
  const { rows } = await exportOneReview({
    sake: { type: 'junmai_ginjo', prefecture: 'niigata', styleCodes: ['nama', 'kimoto'] },
    review: { temperature: 'cool', hue: 'pale_yellow', aromaCodes: ['melon', 'rice'], sweetness: 2 },
  })

  expect(rows).toMatchObject([
    {
      Date: '2026-03-14',
      'Brand name': 'Test Brand',
      Type: 'Junmai ginjo',
      Prefecture: 'Niigata',
      Style: 'Unpasteurized, Kimoto',
      Temperature: 'Cool 15°C',
      Hue: 'Pale yellow',
      Aromas: 'Melon, Rice',
      Sweetness: 'Dry',
      'Sweetness (1–5)': '2',
    },
  ])
})

test('leaves an unset value empty and keeps zero', async () => {
  const { rows } = await exportOneReview({ sake: { sakeMeterValue: 0 } })

  expect(rows).toMatchObject([{ Umami: '', 'Umami (1–5)': '', Type: '', 'Sake meter value': '0' }])
})

test('writes Japanese as UTF-8 with the byte order mark that Excel needs', async () => {
  const { text, rows } = await exportOneReview({ sake: { brandName: '𠮷乃川' }, locale: 'ja-JP' })

  expect(text).toMatch(/^\ufeff日付,銘柄,/)
  expect(rows).toMatchObject([{ 銘柄: '𠮷乃川', 甘辛: '辛口' }])
})

test.each(['en-GB', 'ja-JP'])('gives every column its own translated header in %s', async locale => {
  const { text } = await exportOneReview({ locale })

  const [headers] = parse(text).data

  expect(headers).toEqual([...new Set(headers)])
  expect(headers.join()).not.toMatch(/backup\.|sake\.|vocabulary\./)
})

test('keeps a negative number a number', async () => {
  const { text } = await exportOneReview({ sake: { sakeMeterValue: -2.5 } })

  expect(text).toContain(',-2.5,')
})

test.each(['=1+1', '+3 on the label', '-2', '@home', '＝1＋1', '- melon\n- pear'])(
  'keeps %j as text',
  async comment => {
    const { rows } = await exportOneReview({ review: { comment } })

    expect(rows[0].Comment).toBe(`'${comment}`)
  },
)

test('keeps commas, quotes and line breaks in one cell', async () => {
  const comment = 'Dry, "crisp"\nand clean'

  const { rows } = await exportOneReview({ review: { comment } })

  expect(rows).toMatchObject([{ Comment: comment }])
})

test('lists reviews newest first and marks drafts', async () => {
  const repository = await createFakeRepository()
  const sake = await insertSake(repository)
  await insertReview(repository, sake, { tastedOn: '2026-01-01' })
  await insertDraft(repository, sake, { tastedOn: '2026-02-01' })

  const { rows } = await exportCsv(repository)

  expect(rows).toMatchObject([
    { Date: '2026-02-01', Status: 'Draft' },
    { Date: '2026-01-01', Status: 'Saved' },
  ])
})
