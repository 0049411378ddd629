import { spawnSync } from 'node:child_process'
import path from 'node:path'

const ESLINT_PATH = path.resolve('node_modules/eslint/bin/eslint.js')

const NETWORK_STATEMENTS = [
  "import { fetch as fetchStream } from 'expo/fetch'",
  'fetch(url)',
  'globalThis.fetch(url)',
  'new XMLHttpRequest()',
  'new WebSocket(url)',
  'new EventSource(url)',
  'navigator.sendBeacon(url)',
  'File.downloadFileAsync(url, directory)',
  'file.upload(url)',
  'Image.prefetch(url)',
]

/** Lints NETWORK_STATEMENTS as the content of `filePath`, and returns those that the network rules reject. */
function listRejectedStatements(filePath) {
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--stdin', '--stdin-filename', filePath, '--format', 'json'],
    { input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
  )
  const [{ messages }] = JSON.parse(stdout)
  return messages
    .filter(({ severity, message }) => severity === 2 && message.includes('The app never uses the network.'))
    .map(({ line }) => NETWORK_STATEMENTS[line - 1])
}

// app/database and app/style override the restricted syntax, so each could lose a rule.
test.each(['app/services/example.js', 'app/database/example.js', 'app/style/example.js'])(
  'lint rejects every network API in %s',
  filePath => {
    expect(listRejectedStatements(filePath)).toEqual(NETWORK_STATEMENTS)
  },
)
