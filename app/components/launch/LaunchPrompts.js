import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useRepository } from '../../context/RepositoryContext'
import { useLaunchTasks } from '../../hooks/useLaunchTasks'
import { StaleDraftsDialog } from './StaleDraftsDialog'
import { UnsavedFormDialog } from './UnsavedFormDialog'

/**
 * Asks about an unsaved edit, or else about old drafts. There is one question per launch, so that the second tap of a
 * double tap cannot answer another.
 */
export function LaunchPrompts() {
  const repository = useRepository()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { snapshot, staleDrafts, closePrompt } = useLaunchTasks()
  const staleDraftIds = staleDrafts.map(draft => draft.id)

  function continueForm() {
    const { formType, recordId, sakeId } = snapshot
    closePrompt()
    if (formType === 'sake') navigation.navigate('SakeEdit', { sakeId: recordId })
    else navigation.navigate('ReviewEdit', { sakeId, reviewId: recordId })
  }

  if (!isFocused) return null
  if (snapshot) {
    return (
      <UnsavedFormDialog
        snapshot={snapshot}
        onContinue={continueForm}
        onDiscard={() => repository.deleteFormSnapshot(snapshot.recordId).then(closePrompt)}
      />
    )
  }
  if (staleDrafts.length === 0) return null

  return (
    <StaleDraftsDialog
      drafts={staleDrafts}
      onKeep={() => repository.postponeStaleDraftPrompt(staleDraftIds).then(closePrompt)}
      onDelete={() => repository.deleteDrafts(staleDraftIds).then(closePrompt)}
      onDismiss={closePrompt}
    />
  )
}
