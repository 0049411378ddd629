const { execFileSync } = require('node:child_process')
const { globSync, readFileSync } = require('node:fs')
const { dependencies } = require('../../package.json')

const EXPORT_DIRECTORY = '.expo/license-export'
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.+\/node_modules\/)?(@[^/]+\/)?[^/]+/

// jszip ships as one prebuilt file that contains these, so no source map names them.
const PREBUILT_PACKAGE_NAMES = ['immediate', 'lie', 'pako', 'setimmediate']

function runExpoTool(toolName, args) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  })
}

function listBundledPaths() {
  runExpoTool('cli', ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY])
  return globSync(`${EXPORT_DIRECTORY}/**/*.map`).flatMap(filePath => JSON.parse(readFileSync(filePath)).sources)
}

function listLinkedPaths(platform) {
  const runAutolinking = command => JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json']))
  return [
    ...Object.values(runAutolinking('search')).map(expoModule => expoModule.path),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(dependency => dependency.root),
  ]
}

/** Returns the directories of the direct dependencies and of every package that a phone build bundles or links. */
function listShippedPackageDirectories() {
  const paths = [
    ...[...Object.keys(dependencies), ...PREBUILT_PACKAGE_NAMES].map(name => `node_modules/${name}`),
    ...listBundledPaths(),
    ...['android', 'ios'].flatMap(listLinkedPaths),
  ]
  const directories = paths.map(filePath => filePath.replaceAll('\\', '/').match(PACKAGE_DIRECTORY_PATTERN)?.[0])
  return [...new Set(directories.filter(Boolean))].sort()
}

module.exports = { listShippedPackageDirectories }
