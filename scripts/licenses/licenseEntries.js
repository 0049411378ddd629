const { readdirSync, readFileSync } = require('node:fs')
const path = require('node:path')
const { normalizeLicenseText, splitLicenseText } = require('./licenseText')

const LICENSE_FILE_NAME = /^licen[sc]e(\.\w+)?$/i

// Each function returns an entry: `{ name, license, notice, terms }`, where `license` is an SPDX expression.

function readLicenseFile(directory) {
  const fileName = readdirSync(directory).find(name => LICENSE_FILE_NAME.test(name))
  if (!fileName) throw new Error(`${directory} has no license file. Add a rule for it to readPackageEntry.`)
  return readFileSync(path.join(directory, fileName), 'utf8')
}

function readPackageEntry(directory) {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json')))

  // React Native's own packages are published without the license file of their repository.
  const text = readLicenseFile(name.startsWith('@react-native/') ? 'node_modules/react-native' : directory)

  // jszip offers a choice of MIT or GPL, and the app takes MIT.
  if (name === 'jszip') {
    const mitText = text.slice(text.indexOf('Copyright'), text.indexOf('GPL version 3'))
    return { name, license: 'MIT', ...splitLicenseText(mitText) }
  }
  return { name, license: license.replace(/^\((.+)\)$/, '$1'), ...splitLicenseText(text) }
}

function readGoogleFontEntry({ name, packageName }) {
  const text = readFileSync(`node_modules/${packageName}/LICENSE_FONT`, 'utf8')
  return { name, license: 'OFL-1.1', ...splitLicenseText(text) }
}

/** For a library whose license file is not in node_modules. Its terms are the standard text of `license`. */
function readEmbeddedEntry({ name, license, notice = '' }) {
  const text = readFileSync(path.join(__dirname, 'texts', `${license}.txt`), 'utf8')
  return { name, license, notice, terms: normalizeLicenseText(text) }
}

module.exports = { readEmbeddedEntry, readGoogleFontEntry, readPackageEntry }
