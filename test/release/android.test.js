import { rmSync } from 'node:fs'
import path from 'node:path'
import { DARK_COLORS, LIGHT_COLORS } from '../../app/style/tokens'
import { generateNativeProject, readLibraryAndroidManifests, readXml } from './nativeProject'

let projectDirectory

beforeAll(() => {
  projectDirectory = generateNativeProject('android')
})

afterAll(() => rmSync(projectDirectory, { recursive: true }))

function readSourceFile(relativePath) {
  return readXml(path.join(projectDirectory, 'android/app/src', relativePath))
}

function getAttributes(elements = []) {
  return elements.map(element => element.$)
}

/** Returns each permission's attributes by name. As in Gradle's merger, the manifest of highest priority decides. */
async function resolvePermissions(buildType) {
  const manifestsByPriority = [
    await readSourceFile(`${buildType}/AndroidManifest.xml`),
    await readSourceFile('main/AndroidManifest.xml'),
    ...(await readLibraryAndroidManifests()),
  ]
  const declarations = manifestsByPriority.flatMap(({ manifest }) => getAttributes(manifest['uses-permission']))
  const declarationsByName = Object.groupBy(declarations, attributes => attributes['android:name'])
  return Object.fromEntries(
    Object.entries(declarationsByName)
      .map(([name, [attributes]]) => [name, attributes])
      .filter(([, attributes]) => attributes['tools:node'] !== 'remove'),
  )
}

async function readApplication() {
  const { manifest } = await readSourceFile('main/AndroidManifest.xml')
  return manifest.application[0]
}

describe('permissions', () => {
  test('a release build has only those that the camera needs', async () => {
    const permissions = await resolvePermissions('release')

    expect(Object.keys(permissions).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('the storage permission ends with Android 9', async () => {
    const permissions = await resolvePermissions('release')

    expect(permissions['android.permission.WRITE_EXTERNAL_STORAGE']['android:maxSdkVersion']).toBe('28')
  })

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async buildType => {
    const permissions = await resolvePermissions(buildType)

    expect(Object.keys(permissions)).toContain('android.permission.INTERNET')
  })

  test('the camera hardware is optional', async () => {
    const { manifest } = await readSourceFile('main/AndroidManifest.xml')

    expect(getAttributes(manifest['uses-feature'])).toEqual([
      { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
      { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
    ])
  })
})

describe('system backup', () => {
  test('is off, with rules for Android 12 and later', async () => {
    const application = await readApplication()

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test.each([
    ['cloud-backup', 'exclude'],
    ['device-transfer', 'include'],
  ])('%s has an %s rule for the files and the databases', async (sectionName, ruleName) => {
    const { 'data-extraction-rules': rules } = await readSourceFile('main/res/xml/data_extraction_rules.xml')

    expect(getAttributes(rules[sectionName][0][ruleName])).toEqual(
      expect.arrayContaining([
        { domain: 'file', path: '.' },
        { domain: 'database', path: '.' },
      ]),
    )
  })
})

test('updates over the air are off', async () => {
  const application = await readApplication()

  expect(getAttributes(application['meta-data'])).toContainEqual({
    'android:name': 'expo.modules.updates.ENABLED',
    'android:value': 'false',
  })
})

test('the back gesture goes to BackHandler instead of the predictive back callback', async () => {
  const application = await readApplication()

  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false')
})

test('the system offers English and Japanese for the app', async () => {
  const { 'locale-config': localeConfig } = await readSourceFile('main/res/xml/locales_config.xml')

  expect(getAttributes(localeConfig.locale)).toEqual([{ 'android:name': 'en' }, { 'android:name': 'ja' }])
})

test.each([
  ['values', 'splashscreen_background', LIGHT_COLORS.background],
  ['values-night', 'splashscreen_background', DARK_COLORS.background],
  ['values', 'colorAccent', LIGHT_COLORS.primary],
  ['values-night', 'colorAccent', DARK_COLORS.primary],
  ['values', 'iconBackground', LIGHT_COLORS.accent],
])('in %s, %s matches the theme', async (directoryName, name, expectedColor) => {
  const { resources } = await readSourceFile(`main/res/${directoryName}/colors.xml`)

  expect(resources.color).toContainEqual({ $: { name }, _: expectedColor })
})
