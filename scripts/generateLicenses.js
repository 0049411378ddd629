// Writes the data of the Licenses screen. Run it after a change to the dependencies.
const { writeFileSync } = require('node:fs')
const prettier = require('prettier')
const embeddedLibraries = require('./licenses/embeddedLibraries.json')
const { readEmbeddedEntry, readGoogleFontEntry, readPackageEntry } = require('./licenses/licenseEntries')
const { listShippedPackageDirectories } = require('./licenses/shippedPackages')

const OUTPUT_PATH = 'app/components/about/licenses.json'

const GOOGLE_FONTS = [
  { name: 'Atkinson Hyperlegible', packageName: '@expo-google-fonts/atkinson-hyperlegible' },
  { name: 'EB Garamond', packageName: '@expo-google-fonts/eb-garamond' },
]

/** Returns one entry for each name, in name order. Several versions of a package keep all their notices and terms. */
function mergeEntries(entries) {
  const joinDistinct = (versions, key) => [...new Set(versions.map(version => version[key]))].join('\n\n')
  return Object.values(Object.groupBy(entries, entry => entry.name))
    .map(versions => ({
      ...versions[0],
      notice: joinDistinct(versions, 'notice'),
      terms: joinDistinct(versions, 'terms'),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
}

/** Stores each distinct text once, in `terms`, to which the entries refer by `termsIndex`. */
function buildLicenseData({ fonts, software }) {
  const distinctTerms = [...new Set([...fonts, ...software].map(entry => entry.terms))]
  const indexTerms = ({ terms, ...entry }) => ({ ...entry, termsIndex: distinctTerms.indexOf(terms) })
  return { fonts: fonts.map(indexTerms), software: software.map(indexTerms), terms: distinctTerms }
}

function escapeNonAscii(json) {
  return json.replace(/[\u0080-\uffff]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`)
}

async function generateLicenses() {
  const licenseData = buildLicenseData({
    fonts: mergeEntries([...GOOGLE_FONTS.map(readGoogleFontEntry), ...embeddedLibraries.fonts.map(readEmbeddedEntry)]),
    software: mergeEntries([
      ...listShippedPackageDirectories().map(readPackageEntry),
      ...embeddedLibraries.software.map(readEmbeddedEntry),
    ]),
  })
  const prettierOptions = { ...(await prettier.resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }
  writeFileSync(OUTPUT_PATH, await prettier.format(escapeNonAscii(JSON.stringify(licenseData)), prettierOptions))
}

generateLicenses()
