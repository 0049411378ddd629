const TERMS_START =
  /Permission is hereby granted|Permission to use|Redistribution and use|This Font Software is licensed/
const TITLE_LINE = /^\W*(the )?(MIT|ISC)( Licen[sc]e)?( \(MIT\))?\W*$/gim
const HEADING_LINE = /(?<=\n\s*\n)[A-Z][A-Z &]{3,30}$/gm
const RULE_LINE = /^\s*[-=]{3,}\s*$/gm

/** Joins each paragraph's lines, so that the text wraps to the screen and differently wrapped copies become equal. */
function normalizeLicenseText(text) {
  return text
    .replace(RULE_LINE, '\n')
    .replace(HEADING_LINE, '$&\n')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
}

/** Splits a license file into the copyright `notice`, which differs by package, and the `terms`, which many share. */
function splitLicenseText(text) {
  const termsIndex = Math.max(text.search(TERMS_START), 0)
  return {
    notice: normalizeLicenseText(text.slice(0, termsIndex).replace(TITLE_LINE, '')),
    terms: normalizeLicenseText(text.slice(termsIndex)),
  }
}

module.exports = { normalizeLicenseText, splitLicenseText }
