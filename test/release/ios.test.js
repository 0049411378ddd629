import { readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import packageJson from '../../package.json'
import { generateNativeProject, readLibraryPrivacyManifests, readPlist } from './nativeProject'

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']

let projectDirectory

beforeAll(() => {
  projectDirectory = generateNativeProject('ios')
})

afterAll(() => rmSync(projectDirectory, { recursive: true }))

function getTargetPath(relativePath) {
  return path.join(projectDirectory, 'ios/Kikichoko', relativePath)
}

function readLocalizedStrings(language) {
  const source = readFileSync(getTargetPath(`Supporting/${language}.lproj/InfoPlist.strings`), 'utf8')
  return Object.fromEntries(Array.from(source.matchAll(/"(\w+)" = "(.+)";/g), ([, key, text]) => [key, text]))
}

function listApiReasons(privacyManifests) {
  const reasons = privacyManifests
    .flatMap(manifest => manifest.NSPrivacyAccessedAPITypes)
    .flatMap(api => api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`))
  return [...new Set(reasons)].sort()
}

describe('permission texts', () => {
  test('exist only for the camera and photos', () => {
    const keys = Object.keys(readPlist(getTargetPath('Info.plist')))

    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual(USAGE_DESCRIPTION_KEYS)
  })

  test.each(USAGE_DESCRIPTION_KEYS)('%s defaults to the English text', key => {
    expect(readPlist(getTargetPath('Info.plist'))[key]).toBe(readLocalizedStrings('en')[key])
  })

  test.each(USAGE_DESCRIPTION_KEYS)('%s has a Japanese text', key => {
    expect(readLocalizedStrings('ja')[key]).toMatch(/\p{Script=Hiragana}/u)
  })
})

describe('privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(readPlist(getTargetPath('PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    })
  })

  test('declares exactly the API reasons of the installed libraries', () => {
    const appManifest = readPlist(getTargetPath('PrivacyInfo.xcprivacy'))

    expect(listApiReasons([appManifest])).toEqual(listApiReasons(readLibraryPrivacyManifests()))
  })

  test('omits no data that a library collects', () => {
    const dataTypes = readLibraryPrivacyManifests().flatMap(manifest => manifest.NSPrivacyCollectedDataTypes)

    expect(dataTypes).toEqual([])
  })
})

test.each([
  ['CFBundleShortVersionString', packageJson.version],
  ['CFBundleLocalizations', ['en', 'ja']],
  ['ITSAppUsesNonExemptEncryption', false],
])('Info.plist sets %s to %j', (key, expectedValue) => {
  expect(readPlist(getTargetPath('Info.plist'))[key]).toEqual(expectedValue)
})

test('has no entitlement, such as iCloud or push notifications', () => {
  expect(readPlist(getTargetPath('Kikichoko.entitlements'))).toEqual({})
})

test('updates over the air are off', () => {
  expect(readPlist(getTargetPath('Supporting/Expo.plist')).EXUpdatesEnabled).toBe(false)
})
