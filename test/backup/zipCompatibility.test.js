import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import {
  createExportedNotebook,
  editArchive,
  editDocumentText,
  importArchive,
  readNotebook,
} from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'

/** Unzips `archive` to `backup/` in a temporary directory, runs the shell `command` there and returns its output. */
function runOnUnzippedArchive(archive, command) {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'kikichoko-test-'))
  try {
    writeFileSync(join(workingDirectory, 'original.zip'), archive)
    return execFileSync('sh', ['-ec', `unzip -q original.zip -d backup; ${command}`], { cwd: workingDirectory })
  } finally {
    rmSync(workingDirectory, { recursive: true })
  }
}

function zipAgain(archive, command) {
  return runOnUnzippedArchive(archive, `(${command}) > /dev/null; cat new.zip`)
}

async function importIntoEmptyNotebook(archive) {
  const repository = await createFakeRepository()
  await importArchive(repository, archive)
  return readNotebook(repository)
}

function renameEntries(archive, getNewName) {
  return editArchive(archive, zip => {
    for (const zipObject of Object.values(zip.files)) {
      zip.remove(zipObject.name).file(getNewName(zipObject.name), zipObject.async('uint8array'))
    }
  })
}

function mapObjects(text, transformObject) {
  const isObject = value => typeof value === 'object' && !Array.isArray(value)
  return JSON.stringify(JSON.parse(text, (key, value) => (isObject(value) ? transformObject(value) : value)))
}

test('unzip -t accepts an export', async () => {
  const { archive } = await createExportedNotebook()

  expect(runOnUnzippedArchive(archive, 'unzip -t original.zip').toString()).toContain('No errors detected')
})

test.each([
  ['zip', 'cd backup; zip -r ../new.zip .'],
  ['zip with a wrapping directory', 'mv backup "酒 backup (1)"; zip -r new.zip "酒 backup (1)"'],
  ['zip with data descriptors', 'zip -rq - backup | cat > new.zip'],
  ['zip with a comment', 'echo "From my old phone" | zip -rz new.zip backup'],
  ['Python’s zipfile', 'python3 -m zipfile -c new.zip backup'],
  [
    'zip with the metadata entries of macOS',
    `mkdir -p __MACOSX/backup; echo x > __MACOSX/backup/._backup.json; echo x > backup/photos/.DS_Store
     zip -r -fd new.zip backup __MACOSX`,
  ],
])('imports a backup that was zipped again by %s', async (description, command) => {
  const { archive, notebook } = await createExportedNotebook()

  expect(await importIntoEmptyNotebook(zipAgain(archive, command))).toEqual(notebook)
})

test.each([
  ['a password', 'zip -r -P secret new.zip backup'],
  ['Zip64 records', 'zip -r -fz new.zip backup'],
  ['bzip2', 'zip -r -Z bzip2 new.zip backup'],
])('names the cause for a zip with %s', async (description, command) => {
  const { archive } = await createExportedNotebook()

  await expect(importIntoEmptyNotebook(zipAgain(archive, command))).rejects.toMatchObject({ reason: 'unsupportedZip' })
})

test.each([
  ['backslashes', name => `backup/${name}`.replaceAll('/', '\\')],
  ['capital letters', name => name.toUpperCase()],
])('imports entry names with %s', async (description, getNewName) => {
  const { archive, notebook } = await createExportedNotebook()

  expect(await importIntoEmptyNotebook(await renameEntries(archive, getNewName))).toEqual(notebook)
})

test.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['indentation and CRLF', text => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
  ['another key order', text => mapObjects(text, object => Object.fromEntries(Object.entries(object).reverse()))],
  ['unknown keys', text => mapObjects(text, object => ({ ...object, editor: 'other' }))],
  ['explicit nulls', text => mapObjects(text, object => ({ brewery: null, styleCodes: null, hue: null, ...object }))],
])('imports a backup.json that was saved again with %s', async (description, transformText) => {
  const { archive, notebook } = await createExportedNotebook()

  expect(await importIntoEmptyNotebook(await editDocumentText(archive, transformText))).toEqual(notebook)
})
