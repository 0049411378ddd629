import * as fc from 'fast-check'
import { isReviewComplete } from '../../app/domain/criteria'
import { describeSelections } from '../../app/domain/selectionDescription'
import { createI18n } from '../../app/i18n/createI18n'
import { createSelections } from '../support/selections'
import { selectionsArbitrary } from '../support/selectionsArbitrary'

const english = createI18n('en-GB')
const japanese = createI18n('ja-JP')

const FULL_SELECTIONS = {
  temperature: 'cool',
  clarity: 'clear',
  hue: 'pale_yellow',
  aromaIntensity: 2,
  aromaCodes: ['pear', 'melon'],
  sweetness: 2,
  acidityFelt: 4,
  umami: 2,
  aftertaste: 1,
  overall: 4,
}

test.each([
  [{}, '', ''],
  [{ sweetness: 2 }, 'It tasted dry.', '味わいは辛口。'],
  [{ temperature: 'lukewarm' }, 'I tried it gently warmed.', 'ぬる燗で試した。'],
  [{ hue: 'amber' }, 'In the cup, it had an amber color.', '見た目は琥珀色をしている。'],
  [{ umami: 4 }, 'It had rich umami.', '口に含むと、豊かな旨味を感じる。'],
  [{ aromaCodes: ['cedar'] }, 'The aroma reminded me of cedar.', '杉を思わせる香り。'],
  [
    { aromaCodes: ['melon', 'apple', 'banana', 'honey', 'nuts'] },
    'The aroma reminded me of melon, apple and banana. I also noticed honey and nuts.',
    'メロン、リンゴやバナナを思わせる香り。ハチミツやナッツのようなニュアンスもある。',
  ],
  [
    FULL_SELECTIONS,
    'I tried it lightly chilled. It looked clear, with a pale yellow tint. The aroma was soft, with notes of melon and pear. It tasted dry, with bright acidity and a touch of umami. The aftertaste was short and clean. Overall, I liked it.',
    '軽く冷やして試した。見た目は透明で、淡い黄色を帯びている。香りは穏やかで、メロンや洋梨を思わせる。味わいは辛口で、はっきりした酸味と軽やかな旨味を感じる。後味はすっと切れる。好みのお酒だった。',
  ],
])('describes %j', (overrides, expectedEnglish, expectedJapanese) => {
  const selections = createSelections(overrides)

  expect(describeSelections(english.t, selections)).toBe(expectedEnglish)
  expect(describeSelections(japanese.t, selections)).toBe(expectedJapanese)
})

test.each([
  ['English', english, /^([A-Z][A-Za-z’,-]*( [A-Za-z’,-]+)+\.( |$))+$/],
  ['Japanese', japanese, /^([^\sA-Za-z{}。]+。)+$/],
])('writes whole %s sentences for any selections', (_, { t }, sentencesPattern) => {
  fc.assert(
    fc.property(selectionsArbitrary.filter(isReviewComplete), selections => {
      expect(describeSelections(t, selections)).toMatch(sentencesPattern)
    }),
    { seed: 1, numRuns: 300 },
  )
})
