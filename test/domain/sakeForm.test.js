import { zodResolver } from '@hookform/resolvers/zod'
import { formatLabelNumber, getTextSign, replaceTextSign } from '../../app/domain/labelNumber'
import {
  appendLabelNote,
  getNumberErrorCode,
  sakeFormSchema,
  shouldCheckForDuplicate,
  toSakeFormValues,
} from '../../app/domain/sakeForm'
import { createSakeFixture } from '../support/fixtures'

function validateField(field, text) {
  const values = { ...toSakeFormValues(createSakeFixture()), [field]: text }
  return zodResolver(sakeFormSchema)(values, undefined, { fields: {} })
}

describe('number fields', () => {
  test.each([
    ['acidity', '1,5', 1.5],
    ['acidity', '１．５', 1.5],
    ['acidity', ' 1.5 ', 1.5],
    ['acidity', '1。5', 1.5],
    ['acidity', '.8', 0.8],
    ['acidity', '1,45', 1.45],
    ['alcoholPct', '15,5', 15.5],
    ['polishingRatio', '60%', 60],
    ['polishingRatio', '６０％', 60],
    ['polishingRatio', '1', 1],
    ['polishingRatio', '100', 100],
    ['alcoholPct', '15度', 15],
    ['alcoholPct', '15.5 %', 15.5],
    ['sakeMeterValue', '+3', 3],
    ['sakeMeterValue', '＋３', 3],
    ['sakeMeterValue', '+ 3', 3],
    ['sakeMeterValue', '±0', 0],
    ['sakeMeterValue', '0', 0],
    ['sakeMeterValue', '-0', 0],
    ['sakeMeterValue', '-2', -2],
    ['sakeMeterValue', '−2', -2],
    ['sakeMeterValue', 'ー2', -2],
    ['sakeMeterValue', '－２', -2],
    ['sakeMeterValue', '-7.3', -7.3],
    ['sakeMeterValue', '-', null],
    ['alcoholPct', '', null],
  ])('%s reads "%s" as %s', async (field, text, expectedValue) => {
    const { values } = await validateField(field, text)

    expect(values[field]).toBe(expectedValue)
  })

  test.each([
    ['alcoholPct', '15-16', 'multiple'],
    ['alcoholPct', '15〜16度', 'multiple'],
    ['alcoholPct', '15度以上16度未満', 'multiple'],
    ['alcoholPct', '15 to 16', 'multiple'],
    ['alcoholPct', '15,16', 'multiple'],
    ['polishingRatio', '50/60', 'multiple'],
    ['polishingRatio', '50,60', 'multiple'],
    ['polishingRatio', '麹50%掛60%', 'multiple'],
    ['sakeMeterValue', '+2〜+4', 'multiple'],
    ['acidity', 'abc', 'format'],
    ['acidity', '1,2,3', 'format'],
    ['alcoholPct', '1e1', 'format'],
    ['alcoholPct', '0x10', 'format'],
    ['sakeMeterValue', '±3', 'format'],
    ['polishingRatio', 'abc', 'wholeNumber'],
    ['polishingRatio', '55.5', 'wholeNumber'],
    ['polishingRatio', '0', 'wholeNumber'],
    ['polishingRatio', '120', 'wholeNumber'],
    ['sakeMeterValue', '3.25', 'oneDecimal'],
    ['sakeMeterValue', '-70', 'range'],
    ['sakeMeterValue', '30.1', 'range'],
    ['acidity', '0.4', 'range'],
    ['aminoAcidity', '4.1', 'range'],
    ['alcoholPct', '4.9', 'range'],
    ['alcoholPct', '23', 'range'],
  ])('%s rejects "%s" with the %s error', async (field, text, expectedErrorCode) => {
    const { errors } = await validateField(field, text)

    expect(getNumberErrorCode(field, errors[field])).toBe(expectedErrorCode)
  })

  test('shows a stored zero as a value', () => {
    expect(toSakeFormValues(createSakeFixture({ sakeMeterValue: 0 })).sakeMeterValue).toBe('0')
  })
})

describe('brand name', () => {
  test('rejects only spaces', async () => {
    const { errors } = await validateField('brandName', ' \u3000 ')

    expect(errors.brandName.type).toBe('too_small')
  })

  test('counts a supplementary kanji as one character', async () => {
    const { values } = await validateField('brandName', '𠮷'.repeat(80))

    expect(values.brandName).toBe('𠮷'.repeat(80))
  })

  test('rejects 81 characters', async () => {
    const { errors } = await validateField('brandName', 'a'.repeat(81))

    expect(errors.brandName.type).toBe('too_big')
  })
})

describe('sign control', () => {
  test.each([
    ['', null],
    ['0', null],
    ['3', '+'],
    ['＋', '+'],
    ['ー2', '-'],
  ])('reads the sign of "%s" as %s', (text, expectedSign) => {
    expect(getTextSign(text)).toBe(expectedSign)
  })

  test.each([
    ['', '-', '-'],
    ['3', '-', '-3'],
    ['−2.5', '+', '+2.5'],
  ])('changes "%s" with %s to "%s"', (text, sign, expectedText) => {
    expect(replaceTextSign(text, sign)).toBe(expectedText)
  })
})

test.each([
  ['polishingRatio', 50, '50%'],
  ['sakeMeterValue', 3, '+3'],
  ['sakeMeterValue', 0, '±0'],
  ['sakeMeterValue', -7.3, '−7.3'],
  ['acidity', 2, '2.0'],
  ['acidity', 1.45, '1.45'],
])('formats %s %s as %s', (field, value, expectedText) => {
  expect(formatLabelNumber(field, value)).toBe(expectedText)
})

describe('label notes', () => {
  test('appends a note on its own line', () => {
    expect(appendLabelNote('Yeast no. 9\n', 'Alcohol: 15-16')).toBe('Yeast no. 9\nAlcohol: 15-16')
  })

  test('refuses a note that does not fit', () => {
    expect(appendLabelNote('a'.repeat(1990), 'Alcohol: 15-16')).toBeNull()
  })
})

describe('duplicate check', () => {
  const storedSake = { brandName: 'Yukishiro', brewery: 'Kitazawa' }

  test.each([
    ['a new sake', true, storedSake, null],
    ['an edit that changes the brewery', true, { ...storedSake, brewery: 'Iwase' }, storedSake],
    ['an edit that changes only the case', false, { ...storedSake, brandName: 'YUKISHIRO' }, storedSake],
    ['an unnamed sake', false, { brandName: 'Unnamed sake 8 Jan 2027' }, null],
    ['an unnamed sake in Japanese', false, { brandName: '名前のわからないお酒 2027年1月8日' }, null],
  ])('for %s runs: %s', (description, isExpected, sake, previousSake) => {
    expect(shouldCheckForDuplicate(sake, previousSake)).toBe(isExpected)
  })
})
