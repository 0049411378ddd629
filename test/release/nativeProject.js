import plist from '@expo/plist'
import { XML } from 'expo/config-plugins'
import { execFileSync } from 'node:child_process'
import { cpSync, globSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'plugins']
const PACKAGE_DIRECTORIES = 'node_modules/{*,@*/*}'

/** Runs `expo prebuild`, which needs no platform SDK, in a temporary copy of the project and returns its path. */
export function generateNativeProject(platform) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kikichoko-prebuild-'))
  for (const name of PREBUILD_INPUTS) cpSync(name, path.join(projectDirectory, name), { recursive: true })
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')

  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  )
  return projectDirectory
}

export function readXml(filePath) {
  return XML.parseXMLAsync(readFileSync(filePath, 'utf8'))
}

export function readPlist(filePath) {
  return plist.parse(readFileSync(filePath, 'utf8'))
}

export function readLibraryAndroidManifests() {
  const filePaths = globSync(`${PACKAGE_DIRECTORIES}/{android,ReactAndroid}/src/main/AndroidManifest.xml`)
  return Promise.all(filePaths.map(readXml))
}

export function readLibraryPrivacyManifests() {
  const patterns = [`${PACKAGE_DIRECTORIES}/{ios,apple}/**/*.xcprivacy`, 'node_modules/react-native/**/*.xcprivacy']
  return globSync(patterns).map(readPlist)
}
