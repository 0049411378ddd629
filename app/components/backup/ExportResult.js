import { useTranslation } from 'react-i18next'
import { formatByteCount } from '../../backup/backupLabels'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { BackupNote } from './BackupNote'
import { BackupStep } from './BackupStep'
import { RecordCounts } from './RecordCounts'

/** `backupExport` is the result of useBackupExport, once it has a file. */
export function ExportResult({ format, backupExport: { file, sharing, saving, isSaved, canSave } }) {
  const { t } = useTranslation()
  const shareLabel = t(canSave ? 'backup.export.share' : 'backup.export.shareOrSave')
  const saveLabel = t('backup.export.save')

  return (
    <BackupStep
      icon='file-check-outline'
      title={t(`backup.export.${format}.readyTitle`)}
      message={t(`backup.export.${format}.readyMessage`)}
      actions={
        <>
          <Banner tone='notice' message={isSaved && t('backup.export.saved')} />
          <Banner message={saving.error && t('backup.export.saveFailed')} />
          <Banner message={sharing.error && t('backup.export.shareFailed')} />
          <Button icon='export-variant' label={shareLabel} onPress={sharing.run} />
          {canSave && <Button variant='secondary' icon='folder-outline' label={saveLabel} onPress={saving.run} />}
        </>
      }
    >
      {file.missingPhotoCount > 0 && (
        <Banner tone='notice' message={t('backup.export.missingPhotos', { count: file.missingPhotoCount })} />
      )}
      <RecordCounts title={file.fileName} detail={formatByteCount(t, file.byteCount)} counts={file} />
      {file.arePhotosOmitted && <BackupNote icon='image-off-outline' text={t('backup.export.photosOmitted')} />}
    </BackupStep>
  )
}
