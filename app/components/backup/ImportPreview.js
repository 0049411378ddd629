import { useTranslation } from 'react-i18next'
import { formatTimestampDate } from '../../backup/backupLabels'
import { Button } from '../core/Button'
import { BackupNote } from './BackupNote'
import { BackupStep } from './BackupStep'
import { ImportSummary } from './ImportSummary'

export function ImportPreview({ backup: { name, exportedAt, summary }, onImport, onChooseFile, onDone }) {
  const { t } = useTranslation()

  return (
    <BackupStep
      icon='file-check-outline'
      title={t(summary.hasChanges ? 'backup.import.preview.title' : 'backup.import.preview.nothingNewTitle')}
      message={t('backup.import.preview.message', { date: formatTimestampDate(t, exportedAt) })}
      actions={
        <>
          {summary.hasChanges ? (
            <Button label={t('backup.import.confirm')} onPress={onImport} />
          ) : (
            <Button label={t('common.done')} onPress={onDone} />
          )}
          <Button variant='text' label={t('backup.import.chooseAnother')} onPress={onChooseFile} />
        </>
      }
    >
      <ImportSummary phase='preview' summary={summary} />
      <BackupNote icon='folder-zip-outline' text={name} />
    </BackupStep>
  )
}
