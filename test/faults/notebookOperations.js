import { exportBackup } from '../../app/backup/exportBackup'
import { importBackup, inspectBackup } from '../../app/backup/importBackup'
import { storePickedImage } from '../../app/storage/storePickedImage'
import { MAX_PHOTO_COUNT } from '../../app/domain/limits'
import { createFakeImageEncoder, writePickedImage } from '../support/fakeImageServices'
import { createFakeRepository } from '../support/fakeRepository'
import { mergeBackup, removeReview, removeSake } from './notebookModel'

// Each operation does what the app does for one user action, then updates the model. `state` is
// `{ repository, fileSystem, model, photosById, backupModel, createId }`, and `step` holds the generated arguments.

const BACKUP_URI = 'file:///downloads/backup.zip'

function selectId(collection, { recordIndex }, isEligible = () => true) {
  const ids = Object.keys(collection).filter(id => isEligible(collection[id]))
  return ids[recordIndex % ids.length]
}

/** Returns the form's photos after the step has removed, reordered and added some. */
async function editPhotos(state, recordId, record, { removedPhotoCount, addedPhotoCount }) {
  const { repository, fileSystem, model, photosById, createId } = state
  const { photoIds } = model.snapshots[recordId] ?? record ?? { photoIds: [] }
  const photos = photoIds.slice(removedPhotoCount).map(id => photosById.get(id).photo)

  await repository.ensureOrphanedPhotosDeleted()
  for (let count = 0; count < addedPhotoCount && photos.length < MAX_PHOTO_COUNT; count++) {
    const imageEncoder = createFakeImageEncoder(fileSystem)
    const photo = await storePickedImage(writePickedImage(fileSystem), { createId, fileSystem, imageEncoder })
    photosById.set(photo.id, { photo, bytes: fileSystem.files.get(fileSystem.getDocumentUri(photo.filePath)) })
    photos.unshift(photo)
  }
  return { photos, photoIds: photos.map(photo => photo.id) }
}

async function writeSake(state, id, step) {
  const { photos, photoIds } = await editPhotos(state, id, state.model.sakes[id], step)
  await state.repository.saveSake({ id, brandName: step.text, photos })
  state.model.sakes[id] = { brandName: step.text, photoIds }
  delete state.model.snapshots[id]
}

async function writeReview(state, { id, sakeId, status, methodName }, step) {
  const { photos, photoIds } = await editPhotos(state, id, state.model.reviews[id], step)
  const values = { sakeId, comment: step.text, aromaCodes: step.aromaCodes }
  await state.repository[methodName]({ ...values, id, tastedOn: '2026-03-14', photos })
  state.model.reviews[id] = { ...values, status, photoIds }
  delete state.model.snapshots[id]
}

async function writeSnapshot(state, formType, collection, step) {
  const recordId = selectId(collection, step, record => record.status !== 'draft')
  if (!recordId) return
  const { photos, photoIds } = await editPhotos(state, recordId, collection[recordId], step)
  await state.repository.saveFormSnapshot({ formType, recordId, values: { photos } })
  state.model.snapshots[recordId] = { photoIds }
}

export const OPERATIONS = {
  addSake: (state, step) => writeSake(state, state.createId(), step),

  async editSake(state, step) {
    const id = selectId(state.model.sakes, step)
    if (id) await writeSake(state, id, step)
  },

  async addReview(state, step) {
    const sakeId = selectId(state.model.sakes, step)
    if (sakeId)
      await writeReview(state, { id: state.createId(), sakeId, status: 'saved', methodName: 'saveReview' }, step)
  },

  async saveReviewOrDraft(state, step) {
    const id = selectId(state.model.reviews, step)
    if (id)
      await writeReview(state, { ...state.model.reviews[id], id, status: 'saved', methodName: 'saveReview' }, step)
  },

  async startDraft(state, step) {
    const sakeId = selectId(state.model.sakes, step)
    if (sakeId)
      await writeReview(state, { id: state.createId(), sakeId, status: 'draft', methodName: 'createDraft' }, step)
  },

  async autosaveDraft(state, step) {
    const id = selectId(state.model.reviews, step, review => review.status === 'draft')
    if (id) await writeReview(state, { ...state.model.reviews[id], id, methodName: 'updateDraft' }, step)
  },

  async autosaveTooLate({ repository, model }, step) {
    const id = selectId(model.reviews, step, review => review.status === 'saved')
    if (id) await repository.updateDraft({ id, sakeId: model.reviews[id].sakeId, tastedOn: '2026-03-14' })
  },

  autosaveSakeEdit: (state, step) => writeSnapshot(state, 'sake', state.model.sakes, step),

  autosaveReviewEdit: (state, step) => writeSnapshot(state, 'review', state.model.reviews, step),

  async discardEdit({ repository, model }, step) {
    const id = selectId(model.snapshots, step)
    if (!id) return
    await repository.deleteFormSnapshot(id)
    delete model.snapshots[id]
  },

  async deleteSake({ repository, model }, step) {
    const id = selectId(model.sakes, step)
    if (!id) return
    await repository.deleteSake(id)
    removeSake(model, id)
  },

  async deleteReview({ repository, model }, step) {
    const id = selectId(model.reviews, step)
    if (!id) return
    await repository.deleteReview(id)
    removeReview(model, id)
  },

  async exportNotebook(state) {
    const { uri } = await exportBackup(state)
    state.fileSystem.files.set(BACKUP_URI, state.fileSystem.files.get(uri))
    state.backupModel = JSON.parse(JSON.stringify(state.model))
  },

  async importNotebook({ repository, fileSystem, model, backupModel }) {
    if (!backupModel) return
    const backup = await inspectBackup({ repository, fileSystem, uri: BACKUP_URI })
    await importBackup({ repository, fileSystem, backup })
    mergeBackup(model, backupModel)
  },

  async restart(state) {
    state.repository = await createFakeRepository(state.repository)
    await state.repository.ensureOrphanedPhotosDeleted()
  },
}
