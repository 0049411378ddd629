import { openRepository } from '../app/database/repository'
import { PHOTO_DIRECTORY } from '../app/domain/photoPaths'
import { isFaultEnabled, setFault } from './faults'
import { loadSampleNotebook } from './sampleData/loadSampleNotebook'

/** The app does not observe writes made through these controls, so reload the page after one. */
export function createPreviewControls(services) {
  const { fileSystem, keyValueStore } = services

  return {
    services,
    isFaultEnabled,
    setFault,
    openRepository: () => openRepository(services),
    listPhotoFileNames: () => fileSystem.listFileNames(fileSystem.getDocumentUri(PHOTO_DIRECTORY)),

    async loadSampleData(language = 'en') {
      await keyValueStore.setItem('isAgeConfirmed', 'true')
      await loadSampleNotebook(await openRepository(services), fileSystem, language)
    },
  }
}
