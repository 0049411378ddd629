function repeatToLength(text, length) {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length)
}

const PHRASES = {
  en: 'Yukishiro Limited Winter Pressing Unfiltered Undiluted ',
  ja: '雪代 冬季限定 袋吊り斗瓶囲い 無濾過生原酒 ',
}

/** A sake and a review with every text at its limit and every selection made. */
export function createLongestRecords(language) {
  const createText = length => repeatToLength(PHRASES[language], length)

  return {
    sake: {
      brandName: createText(80),
      brandNameReading: createText(200),
      type: 'tokubetsu_honjozo',
      styleCodes: ['nama', 'genshu', 'muroka', 'kimoto', 'yamahai', 'taru', 'nigori', 'sparkling'],
      brewery: createText(200),
      prefecture: 'kagoshima',
      polishingRatio: 100,
      sakeMeterValue: -29.5,
      acidity: 1.45,
      aminoAcidity: 1.25,
      alcoholPct: 17.5,
      riceVariety: createText(200),
      labelNotes: createText(2000),
    },
    review: {
      temperature: 'flower_chilled',
      place: createText(200),
      foodPairing: createText(200),
      condition: createText(200),
      clarity: 'slightly_hazy',
      hue: 'pale_yellow',
      aromaIntensity: 4,
      aromaCodes: [
        'peach',
        'grape',
        'cherry_blossom',
        'mochi',
        'dried_fruit',
        'shaoxing_wine',
        'soda_candy',
        'solvent',
      ],
      sweetness: 5,
      acidityFelt: 3,
      umami: 4,
      aftertaste: 5,
      overall: 1,
      comment: createText(2000),
    },
  }
}
