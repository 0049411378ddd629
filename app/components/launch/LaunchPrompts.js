import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useRepository } from '../../context/RepositoryContext'
import { useLaunchTasks } from '../../hooks/useLaunchTasks'
import { StaleDraftsDialog } from './StaleDraftsDialog'
import { UnsavedFormDialog } from './UnsavedFormDialog'

/** Asks about unsaved edits, then about old drafts, one dialog at a time and only over the tabs. */
export function LaunchPrompts() {
  const repository = useRepository()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { snapshots, staleDrafts, setPrompts } = useLaunchTasks()
  const [snapshot, ...laterSnapshots] = snapshots
  const staleDraftIds = staleDrafts.map(draft => draft.id)

  const closeSnapshotPrompt = () => setPrompts({ snapshots: laterSnapshots, staleDrafts })
  const closeDraftPrompt = () => setPrompts({ snapshots, staleDrafts: [] })

  // The remaining questions wait for the next launch, because the user may change their records in the meantime.
  function continueForm() {
    const { formType, recordId, sakeId } = snapshot
    setPrompts({ snapshots: [], staleDrafts: [] })
    if (formType === 'sake') navigation.navigate('SakeEdit', { sakeId: recordId })
    else navigation.navigate('ReviewEdit', { sakeId, reviewId: recordId })
  }

  if (!isFocused) return null
  if (snapshot) {
    return (
      <UnsavedFormDialog
        snapshot={snapshot}
        onContinue={continueForm}
        onDiscard={() => repository.deleteFormSnapshot(snapshot.recordId).then(closeSnapshotPrompt)}
        onDismiss={closeSnapshotPrompt}
      />
    )
  }
  if (staleDrafts.length === 0) return null

  return (
    <StaleDraftsDialog
      drafts={staleDrafts}
      onKeep={() => repository.postponeStaleDraftPrompt(staleDraftIds).then(closeDraftPrompt)}
      onDelete={() => repository.deleteReviews(staleDraftIds).then(closeDraftPrompt)}
      onDismiss={closeDraftPrompt}
    />
  )
}
