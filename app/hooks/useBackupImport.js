import { useEffect, useState } from 'react'
import { importBackup, inspectBackup } from '../backup/importBackup'
import { useRepository } from '../context/RepositoryContext'
import { useServices } from '../context/ServicesContext'
import { logCleanupFailure } from '../domain/errors'
import { useCancellableAction } from './useCancellableAction'

/** Returns the `inspection` that picks and validates a `backup`, and the `merge` that yields a `summary`. */
export function useBackupImport() {
  const repository = useRepository()
  const { documentPicker, fileSystem } = useServices()
  const [backup, setBackup] = useState(null)
  const [summary, setSummary] = useState(null)

  // The picker's copy is as large as the backup, so it is kept only while it can still be imported.
  useEffect(() => {
    if (backup) return () => void fileSystem.deleteFile(backup.uri).catch(logCleanupFailure)
  }, [backup, fileSystem])

  const merge = useCancellableAction('addingNotes', async controls => {
    setSummary(await importBackup({ repository, fileSystem, backup, ...controls }))
    setBackup(null)
  })

  const inspection = useCancellableAction('opening', async controls => {
    const file = await documentPicker.pickFile()
    if (!file) return

    setBackup(null)
    merge.clearError()
    try {
      setBackup({ ...(await inspectBackup({ repository, fileSystem, uri: file.uri, ...controls })), name: file.name })
    } catch (error) {
      await fileSystem.deleteFile(file.uri).catch(logCleanupFailure)
      throw error
    }
  })

  return { inspection, backup, merge, summary }
}
