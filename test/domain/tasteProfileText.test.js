import { describeTendencies } from '../../app/domain/tasteProfileText'
import { createI18n } from '../../app/i18n/createI18n'

const FRAGRANT = { trait: 'aromaIntensity', direction: 'higher' }
const DRY = { trait: 'sweetness', direction: 'lower' }
const WARM = { trait: 'warmth', direction: 'higher' }

describe.each([
  ['no tendency', [], [], null, null],
  ['scales', [FRAGRANT, DRY], [], 'more fragrant, drier sake', '香りが強めで、辛口寄りのお酒'],
  ['aromas', [], ['melon', 'pear'], 'sake with notes of melon and pear', 'メロンや洋梨の香りがするお酒'],
  ['the temperature', [WARM], [], 'sake served warm', 'お酒はお燗で味わうの'],
  [
    'all kinds together',
    [DRY, WARM],
    ['nuts'],
    'drier sake with notes of nuts, served warm',
    'ナッツを思わせる、辛口寄りのお酒を、お燗で味わうの',
  ],
])('describeTendencies for %s', (_, scales, aromaCodes, expectedEnglish, expectedJapanese) => {
  test('in English', () => {
    expect(describeTendencies(createI18n('en-GB').t, { scales, aromaCodes })).toBe(expectedEnglish)
  })

  test('in Japanese', () => {
    expect(describeTendencies(createI18n('ja-JP').t, { scales, aromaCodes })).toBe(expectedJapanese)
  })
})
