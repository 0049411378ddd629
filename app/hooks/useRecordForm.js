import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useRepository } from '../context/RepositoryContext'
import { useAutosave } from './useAutosave'
import { usePhotoPicker } from './usePhotoPicker'

/** What Sake Edit and Review Edit share: a validated form that autosaves and takes photos. */
export function useRecordForm({ schema, initialValues, validationMode, createWriter, recordParams }) {
  const repository = useRepository()
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(schema), mode: validationMode })
  const { autosaver, autosaveError } = useAutosave(form, createWriter)
  const photoPicker = usePhotoPicker({ form, autosaver, recordParams })

  /** Validates once pending photos are attached. `onValid` receives the schema's output. */
  async function submitForm(onValid, onInvalid) {
    await photoPicker.waitUntilIdle()
    // The user may have discarded the form while it waited.
    if (autosaver.isStopped()) return
    await form.handleSubmit(onValid, onInvalid)()
  }

  /** Never rejects: a full disk must not trap the user in the form. The next launch offers a remaining snapshot. */
  async function discardChanges() {
    autosaver.stop()
    await repository.deleteFormSnapshot(initialValues.id).catch(error => console.warn('Discard failed', error))
  }

  return { form, autosaver, autosaveError, photoPicker, submitForm, discardChanges }
}
