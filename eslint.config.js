const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier/flat')
const jestPlugin = require('eslint-plugin-jest')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

// A directory of app/ imports only from itself and from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'backup',
  'database',
  'storage',
  'domain',
  'i18n',
  'style',
]

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./app/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./app/${upperLayer}`),
  message: `Imports point down this list: ${LAYERS.join(', ')}.`,
}))

const serviceZone = {
  target: ['./App.js', ...LAYERS.filter(layer => layer !== 'services').map(layer => `./app/${layer}`)],
  from: './app/services',
  message: 'Only entry points import app/services. Use the useServices hook or a parameter.',
}

const shippedCodeZone = {
  target: ['./app', './App.js', './index.js'],
  from: ['./dev', './test', './benchmark'],
  message: 'Shipped code must not import development code.',
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator']
const NETWORK_MEMBERS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'prefetch', 'fetch']
const NETWORK_MESSAGE = 'The app never uses the network.'

const colorLiteralRule = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colors are declared in app/style.',
}
const sqlRule = {
  selector: 'MemberExpression[property.name=/^(exec|run|getAll|getFirst|withTransaction)Async$/]',
  message: 'Only app/database runs SQL.',
}
const networkImportRule = { selector: 'ImportDeclaration[source.value="expo/fetch"]', message: NETWORK_MESSAGE }

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/', 'coverage/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/named': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, serviceZone, shippedCodeZone] }],
    },
  },
  {
    files: ['app/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map(property => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', colorLiteralRule, sqlRule, networkImportRule],
    },
  },
  { files: ['app/style/**'], rules: { 'no-restricted-syntax': ['error', sqlRule, networkImportRule] } },
  { files: ['app/database/**'], rules: { 'no-restricted-syntax': ['error', colorLiteralRule, networkImportRule] } },
  {
    files: ['app/{backup,database,storage,domain}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(@?react|@?expo)', message: 'This layer imports neither React nor a native module.' }],
        },
      ],
    },
  },
  { files: ['**/*.config.js', 'test/**', 'benchmark/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
])
