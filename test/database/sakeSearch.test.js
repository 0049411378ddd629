import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'

let repository

beforeEach(async () => {
  repository = await createFakeRepository()
})

async function searchBrandNames(query) {
  const sakes = await repository.listSakes({ query })
  return sakes.map(sake => sake.brandName)
}

describe('by the facts of a sake', () => {
  test.each([
    ['another case', 'YUKISHIRO', { brandName: 'Yukishiro' }],
    ['full-width letters', 'ｙｕｋｉ', { brandName: 'Yukishiro' }],
    ['half-width katakana', 'ﾀﾞｯｻｲ', { brandName: 'ダッサイ' }],
    ['no diacritics', 'kudoki', { brandName: 'Kudōki' }],
    ['hiragana for katakana', 'だっさい', { brandName: 'ダッサイ' }],
    ['romaji for kana', 'dassai', { brandName: '獺祭', brandNameReading: 'だっさい' }],
    ['romaji without long vowels', 'yuho', { brandName: '遊穂', brandNameReading: 'ゆうほ' }],
    ['hyphenated romaji', 'Tsuki-no-fune', { brandName: '月ノ舟', brandNameReading: 'つきのふね' }],
    ['kana for romaji', 'だっさい', { brandName: 'Dassai' }],
    ['one kanji', '祭', { brandName: '獺祭' }],
    ['a name without its hyphens', 'tsukinofune', { brandName: 'Tsuki-no-fune' }],
    ['the brewery', 'kitazawa', { brandName: 'Yukishiro', brewery: 'Kitazawa Shuzo' }],
    ['the prefecture in English', 'niigata', { brandName: 'Yukishiro', prefecture: 'niigata' }],
    ['the prefecture in Japanese', '新潟', { brandName: 'Yukishiro', prefecture: 'niigata' }],
    ['the type', '純米吟醸', { brandName: 'Yukishiro', type: 'junmai_ginjo' }],
    ['the rice', 'omachi', { brandName: 'Yukishiro', riceVariety: 'Omachi' }],
    ['words in any order', 'niigata   yuki', { brandName: 'Yukishiro', prefecture: 'niigata' }],
    ['words with punctuation', 'Yukishiro, Niigata.', { brandName: 'Yukishiro', prefecture: 'niigata' }],
    ['a literal percent sign', '%', { brandName: '100% Rice' }],
    ['a literal underscore', '_', { brandName: 'no_6' }],
    ['a typographic apostrophe', 'toji’s', { brandName: "Toji's Pick" }],
  ])('finds a sake by %s', async (description, query, values) => {
    await insertSake(repository, values)
    await insertSake(repository, { brandName: 'Unrelated' })

    expect(await searchBrandNames(query)).toEqual([values.brandName])
  })

  test('distinguishes kana by dakuten', async () => {
    await insertSake(repository, { brandName: 'だっさい' })

    expect(await searchBrandNames('たっさい')).toEqual([])
  })

  test('requires every word to match', async () => {
    await insertSake(repository, { brandName: 'Yukishiro', prefecture: 'niigata' })

    expect(await searchBrandNames('yuki akita')).toEqual([])
  })

  test('matches the romaji of a kana word only at the start of a word', async () => {
    await insertSake(repository, { brandName: 'Aoi' })
    await insertSake(repository, { brandName: 'Hana' })

    expect(await searchBrandNames('あ')).toEqual(['Aoi'])
  })
})

describe('by reviews', () => {
  test.each([
    ['comment', 'autumn', { comment: 'A cold autumn morning' }],
    ['place', 'station', { place: 'Station bar' }],
    ['food', 'mackerel', { foodPairing: 'Grilled mackerel' }],
    ['aroma in English', 'melon', { aromaCodes: ['melon'] }],
    ['aroma in Japanese', 'めろん', { aromaCodes: ['melon'] }],
  ])('finds a sake by the %s', async (description, query, values) => {
    await insertReview(repository, await insertSake(repository), values)

    expect(await searchBrandNames(query)).toEqual(['Test Brand'])
  })

  test('ignores drafts', async () => {
    await insertDraft(repository, await insertSake(repository), { place: 'Station bar' })

    expect(await searchBrandNames('station')).toEqual([])
  })

  test('reports what matched a remembered phrase', async () => {
    const values = { aromaCodes: ['melon', 'rice'], place: 'Station bar', foodPairing: 'Tofu' }
    await insertReview(repository, await insertSake(repository), values)

    const [sake] = await repository.listSakes({ query: 'that melon one at the station bar' })

    expect(sake.reviewMatch).toEqual({ aromaCodes: ['melon'], texts: ['Station bar'] })
  })

  test('starts the excerpt of a long comment near the match', async () => {
    const comment = 'Light and dry at first, and then something like the first cold morning of autumn.'
    await insertReview(repository, await insertSake(repository), { comment })

    const [sake] = await repository.listSakes({ query: 'autumn' })

    expect(sake.reviewMatch.texts).toEqual(['…morning of autumn.'])
  })

  test('lists a match in the name before a match in a review', async () => {
    await insertSake(repository, { brandName: 'Autumn Moon' })
    await insertReview(repository, await insertSake(repository), { comment: 'Autumn leaves' })

    expect(await searchBrandNames('autumn')).toEqual(['Autumn Moon', 'Test Brand'])
  })
})
