import { getRiceCandidates, selectSuggestions } from '../../app/domain/suggestions'
import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'

let repository

beforeEach(async () => {
  repository = await createFakeRepository()
})

async function listSuggestions(field, typedText, tastedOn) {
  const candidates = await repository.listSuggestionCandidates(field, { typedText, tastedOn })
  return selectSuggestions(candidates, typedText).map(suggestion => suggestion.text)
}

test('suggests a brand by its reading', async () => {
  await insertSake(repository, { brandName: '獺祭', brandNameReading: 'だっさい' })

  expect(await listSuggestions('brandName', 'das')).toEqual(['獺祭'])
})

test('does not suggest a brewery because another field matches', async () => {
  await insertSake(repository, { brandName: 'Kita no Yuki', brewery: 'Iwase Shuzo' })
  await insertSake(repository, { brandName: 'Yukishiro', brewery: 'Kitazawa Shuzo' })

  expect(await listSuggestions('brewery', 'kita')).toEqual(['Kitazawa Shuzo'])
})

test('suggests the latest spelling of a value once', async () => {
  const sake = await insertSake(repository)
  await insertReview(repository, sake, { place: 'home' })
  await insertReview(repository, sake, { place: 'Home' })

  expect(await listSuggestions('place', '')).toEqual(['Home'])
})

test('suggests the place of the same day first', async () => {
  const sake = await insertSake(repository)
  await insertReview(repository, sake, { tastedOn: '2026-06-01', place: 'Station bar' })
  await insertReview(repository, sake, { tastedOn: '2026-03-01', place: 'Home' })

  expect(await listSuggestions('place', '', '2026-06-01')).toEqual(['Station bar', 'Home'])
})

test('does not suggest the half-typed text of a draft', async () => {
  await insertDraft(repository, await insertSake(repository), { foodPairing: 'Mack' })

  expect(await listSuggestions('foodPairing', 'Ma')).toEqual([])
})

test('suggests nothing once the text is a known value', async () => {
  await insertSake(repository, { brewery: 'Iwase' })
  await insertSake(repository, { brewery: 'Iwase Shuzo' })

  expect(await listSuggestions('brewery', 'Iwase')).toEqual([])
})

test.each([
  ['en', '山田', 'Yamada Nishiki'],
  ['ja', 'やまだ', '山田錦'],
])('suggests a rice variety in %s for "%s"', (language, typedText, expectedText) => {
  expect(selectSuggestions(getRiceCandidates(language), typedText)).toMatchObject([{ text: expectedText }])
})
