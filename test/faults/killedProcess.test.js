import { buildSync } from 'esbuild'
import { integer, sample } from 'fast-check'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { listPhotoFilePaths } from '../../app/storage/listPhotoFilePaths'
import { openDiskNotebook } from '../support/diskNotebook'

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 6)
const SEED = Number(process.env.SEED ?? 20270110)
const TIMEOUT_PER_KILL_MS = 30000
// Long enough for the first round of saves and the import, so that kills land in both.
const MAX_KILL_DELAY_MS = 250
const BACKUP_SAKE_COUNT = 30

let workingDirectory

beforeEach(() => {
  workingDirectory = mkdtempSync(join(tmpdir(), 'kikichoko-'))
  buildSync({
    entryPoints: [require.resolve('./savingProcess')],
    bundle: true,
    platform: 'node',
    outdir: workingDirectory,
  })
})

afterEach(() => rmSync(workingDirectory, { recursive: true }))

/** Kills the saving process `delayMs` after it is ready, and returns the brand names that it had confirmed. */
async function runAndKill(delayMs) {
  const child = spawn(process.execPath, [
    join(workingDirectory, 'savingProcess.js'),
    workingDirectory,
    BACKUP_SAKE_COUNT,
  ])
  let output = ''
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs))
  child.stdout.on('data', chunk => (output += chunk))

  const [, signal] = await once(child, 'close')
  expect(signal).toBe('SIGKILL')
  return output.split('\n').slice(1, -1)
}

async function expectIntactNotebook(confirmedNames) {
  const { connection, fileSystem, repository } = await openDiskNotebook(join(workingDirectory, 'notebook'))
  await repository.ensureOrphanedPhotosDeleted()
  const { sakes, reviews, photos } = await repository.readNotebookSnapshot()
  const reviewedSakeIds = new Set(reviews.map(review => review.sakeId))
  const reviewedSakesByName = Map.groupBy(
    sakes.filter(sake => reviewedSakeIds.has(sake.id)),
    sake => sake.brandName,
  )
  const importedNames = new Set(sakes.map(sake => sake.brandName).filter(name => name.startsWith('import')))

  expect(await connection.getAllAsync('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
  expect(confirmedNames.filter(name => !reviewedSakesByName.has(name))).toEqual([])
  expect([...importedNames].filter(name => reviewedSakesByName.get(name)?.length !== BACKUP_SAKE_COUNT)).toEqual([])
  expect(reviews.filter(review => review.aromaCodes.length !== 2)).toEqual([])
  expect(photos).toHaveLength(sakes.length)
  expect(await listPhotoFilePaths(fileSystem)).toEqual(photos.map(photo => photo.filePath).sort())
  await connection.closeAsync()
}

test(
  'a process killed while saving and importing leaves an intact database with every confirmed save',
  async () => {
    const delays = await sample(integer({ min: 0, max: MAX_KILL_DELAY_MS }), {
      seed: SEED,
      numRuns: KILL_COUNT,
      unbiased: true,
    })
    const confirmedNames = []

    for (const delayMs of delays) {
      confirmedNames.push(...(await runAndKill(delayMs)))
      await expectIntactNotebook(confirmedNames)
    }

    expect(confirmedNames).not.toHaveLength(0)
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
)
