import { array, assert, asyncProperty, constantFrom, integer, nat, option, record, subarray } from 'fast-check'
import { AROMA_CODES } from '../../app/domain/aromaTypes'
import { isStorageFullError } from '../../app/domain/errors'
import { getPhotoFilePath } from '../../app/domain/photoPaths'
import { listPhotoFilePaths } from '../../app/storage/listPhotoFilePaths'
import { createFakeRepository } from '../support/fakeRepository'
import { createModel, listReferencedPhotoIds, readActualModel } from './notebookModel'
import { OPERATIONS } from './notebookOperations'

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60)
const SEED = Number(process.env.SEED ?? 20270110)
const TIMEOUT_PER_SEQUENCE_MS = 3000

const stepArbitrary = record({
  operationName: constantFrom(...Object.keys(OPERATIONS)),
  recordIndex: nat(9),
  text: constantFrom('Yukishiro', '月ノ舟', "Toji's 100%", '=1+1', '𠮷田 🍶'),
  aromaCodes: subarray(AROMA_CODES, { maxLength: 8 }),
  removedPhotoCount: integer({ min: 0, max: 2 }),
  addedPhotoCount: integer({ min: 0, max: 3 }),
  fault: option(record({ target: constantFrom('connection', 'fileSystem'), skippedWriteCount: nat(7) }), { freq: 2 }),
})

async function createState() {
  const repository = await createFakeRepository()
  let idCount = 0
  const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
  return { repository, fileSystem: repository.fileSystem, model: createModel(), photosById: new Map(), createId }
}

/** Runs `step` with its injected failure, which is the only error that an operation may raise. */
async function runStep(state, step) {
  const faultTarget = step.fault && state.repository[step.fault.target]
  faultTarget?.failNextWrite(step.fault.skippedWriteCount)
  try {
    await OPERATIONS[step.operationName](state, step)
  } catch (error) {
    if (!step.fault || !isStorageFullError(error)) throw error
  }
  faultTarget?.failNextWrite(Infinity)
}

async function expectConfirmedState({ repository, fileSystem, model, photosById }) {
  const photoIds = listReferencedPhotoIds(model)
  const readBytes = id => fileSystem.files.get(fileSystem.getDocumentUri(getPhotoFilePath(id)))

  expect(await readActualModel(repository)).toEqual(model)
  expect(photoIds.map(readBytes).map(String)).toEqual(photoIds.map(id => String(photosById.get(id).bytes)))
}

async function expectNoOrphans({ repository, fileSystem, model }) {
  expect(await repository.connection.getAllAsync('PRAGMA foreign_key_check')).toEqual([])
  expect(await listPhotoFilePaths(fileSystem)).toEqual(listReferencedPhotoIds(model).map(getPhotoFilePath))
}

async function checkSequence(steps) {
  const state = await createState()
  for (const step of [...steps, { operationName: 'restart' }]) {
    await runStep(state, step)
    await expectConfirmedState(state)
    if (step.operationName === 'restart') await expectNoOrphans(state)
  }
  // Keeps the encoder's recorded calls from accumulating over a long run.
  jest.clearAllMocks()
}

test(
  'random operations with storage failures keep every confirmed save and leave no orphan',
  async () => {
    const property = asyncProperty(array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }), checkSequence)

    await expect(assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT })).resolves.toBeUndefined()
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
)
