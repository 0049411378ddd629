const NUMBER_PATTERN = /^([+-]?) ?(\d+[.,]?\d*|[.,]\d+) ?(?:%|度|°)?$/
const NUMBER_SEPARATOR = /[^\d.,a-z]+|to/
const COMMA_AND_TWO_DIGITS = /\d,(\d\d)/

function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−ー‐‑–—―]/g, '-')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?:±|\+-|\+\/-) ?(?=0+[.,]?0*$)/, '')
}

function hasMultipleNumbers(normalizedText, { min, max }) {
  // "50,60" lists two polishing ratios, while 45 cannot be an acidity, so "1,45" has a decimal comma.
  const secondNumber = Number(COMMA_AND_TWO_DIGITS.exec(normalizedText)?.[1])
  if (secondNumber > 0 && secondNumber >= min && secondNumber <= max) return true
  return normalizedText.split(NUMBER_SEPARATOR).filter(part => /\d/.test(part)).length > 1
}

/**
 * Parses a number as labels print it and as Japanese keyboards type it, for a field whose limits are `range`. Returns
 * `{ value }`, which is null for an empty field or a lone sign, or `{ errorCode }`: 'multiple' for several numbers,
 * 'format' for anything else. Never guesses.
 */
export function parseLabelNumber(text, range) {
  const normalizedText = normalizeNumberText(text)
  if (['', '+', '-'].includes(normalizedText)) return { value: null }
  if (hasMultipleNumbers(normalizedText, range)) return { errorCode: 'multiple' }

  const match = NUMBER_PATTERN.exec(normalizedText)
  if (!match) return { errorCode: 'format' }

  const magnitude = Number(match[2].replace(',', '.'))
  return { value: match[1] === '-' && magnitude !== 0 ? -magnitude : magnitude }
}

/** Returns '+', '-' or null: the sign of the number being typed in `text`. */
export function getTextSign(text) {
  const normalizedText = normalizeNumberText(text)
  if (normalizedText.startsWith('-')) return '-'
  return /^\+|[1-9]/.test(normalizedText) ? '+' : null
}

export function replaceTextSign(text, sign) {
  return sign + normalizeNumberText(text).replace(/^[+-] ?/, '')
}

/** Formats a stored value of a field in LABEL_NUMBER_RANGES as a label prints it. */
export function formatLabelNumber(field, value) {
  if (field === 'polishingRatio' || field === 'alcoholPct') return `${value}%`
  if (field !== 'sakeMeterValue') return Number.isInteger(value) ? value.toFixed(1) : String(value)
  if (value === 0) return '±0'
  return value > 0 ? `+${value}` : `−${-value}`
}
