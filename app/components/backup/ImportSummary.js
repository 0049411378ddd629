import { useTranslation } from 'react-i18next'
import { BackupNote } from './BackupNote'
import { RecordCounts } from './RecordCounts'

const PHOTO_NOTE_ICONS = {
  restoredPhotoCount: 'image-refresh-outline',
  missingPhotoCount: 'image-off-outline',
  excessPhotoCount: 'image-multiple-outline',
}

function hasRecords(counts) {
  return Object.values(counts).some(count => count > 0)
}

/** The `summary` of planImport, worded for the `phase` 'preview' or 'result'. */
export function ImportSummary({ phase, summary }) {
  const { t } = useTranslation()

  return (
    <>
      {hasRecords(summary.added) && <RecordCounts title={t(`backup.import.${phase}.added`)} counts={summary.added} />}
      {hasRecords(summary.skipped) && (
        <RecordCounts
          title={t(`backup.import.${phase}.skipped`)}
          detail={t('backup.import.skippedDetail')}
          counts={summary.skipped}
        />
      )}
      {Object.entries(PHOTO_NOTE_ICONS)
        .filter(([field]) => summary[field] > 0)
        .map(([field, icon]) => (
          <BackupNote key={field} icon={icon} text={t(`backup.import.${field}`, { count: summary[field] })} />
        ))}
    </>
  )
}
