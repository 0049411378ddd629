import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { MIGRATIONS } from '../../app/database/migrations'
import { prepareDatabase } from '../../app/database/prepareDatabase'
import { openRepository } from '../../app/database/repository'
import { NewerDatabaseError } from '../../app/domain/errors'
import { createFakeRepository } from '../support/fakeRepository'
import { insertSake } from '../support/fixtures'
import { openNodeConnection } from '../support/nodeConnection'

test('seeds the 42 aroma types in seven families', async () => {
  const { connection } = await createFakeRepository()

  const counts = await connection.getFirstAsync(
    'SELECT count(*) AS aromaCount, count(DISTINCT family) AS familyCount FROM aroma_type',
  )

  expect(counts).toEqual({ aromaCount: 42, familyCount: 7 })
})

test('applies a pending migration to the existing records', async () => {
  const repository = await createFakeRepository()
  await insertSake(repository)

  await prepareDatabase(repository.connection, [...MIGRATIONS, "ALTER TABLE sake ADD COLUMN yeast TEXT DEFAULT 'none'"])

  expect(await repository.connection.getAllAsync('SELECT brand_name, yeast FROM sake')).toEqual([
    { brand_name: 'Test Brand', yeast: 'none' },
  ])
})

test('rolls back every pending migration when one fails', async () => {
  const repository = await createFakeRepository()
  await insertSake(repository)

  const preparation = prepareDatabase(repository.connection, [...MIGRATIONS, 'DELETE FROM sake', 'DROP TABLE missing'])

  await expect(preparation).rejects.toThrow('no such table')
  expect(await repository.listSakes()).toHaveLength(1)
  expect(await repository.connection.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length })
})

describe('a file that cannot be opened', () => {
  let directory
  let databasePath

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'kikichoko-'))
    databasePath = join(directory, 'notebook.db')
  })

  afterEach(() => rmSync(directory, { recursive: true }))

  const openFile = () => openRepository({ openDatabase: async () => openNodeConnection(databasePath) })

  test('is left untouched if a newer release wrote it', async () => {
    const connection = openNodeConnection(databasePath)
    await prepareDatabase(connection, [...MIGRATIONS, 'CREATE TABLE future (id TEXT)'])
    await connection.closeAsync()
    const expectedBytes = readFileSync(databasePath)

    await expect(openFile()).rejects.toThrow(NewerDatabaseError)

    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true)
  })

  test('is not recreated if it is corrupt', async () => {
    const content = 'not a database '.repeat(100)
    writeFileSync(databasePath, content)

    await expect(openFile()).rejects.toThrow('not a database')

    expect(readFileSync(databasePath, 'utf8')).toBe(content)
  })
})
