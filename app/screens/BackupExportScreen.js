import { useTranslation } from 'react-i18next'
import { BackupError } from '../backup/errors'
import { BackupFailure } from '../components/backup/BackupFailure'
import { BackupProgress } from '../components/backup/BackupProgress'
import { ExportIntroduction } from '../components/backup/ExportIntroduction'
import { ExportResult } from '../components/backup/ExportResult'
import { Button } from '../components/core/Button'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { useBackupExport } from '../hooks/useBackupExport'

function ExportContent({ format }) {
  const { t } = useTranslation()
  const backupExport = useBackupExport(format)
  const { creation, file, saving } = backupExport

  if (creation.isPending) return <BackupProgress title={t(`backup.export.${format}.creating`)} action={creation} />
  if (saving.isPending) return <BackupProgress title={t('backup.export.saving')} action={saving} />
  if (file) return <ExportResult format={format} backupExport={backupExport} />
  if (!creation.error) return <ExportIntroduction format={format} onCreate={creation.run} />

  const isOverLimit = creation.error instanceof BackupError
  return (
    <BackupFailure operation='export' error={creation.error}>
      {!isOverLimit && <Button label={t('common.retry')} onPress={creation.run} />}
      {format === 'zip' && (
        <Button
          variant={isOverLimit ? 'primary' : 'text'}
          label={t('backup.export.withoutPhotos')}
          onPress={() => creation.run({ includePhotos: false })}
        />
      )}
    </BackupFailure>
  )
}

/** The route's `format` is 'zip' for a backup, the default, or 'csv' for the reviews. */
export function BackupExportScreen({ navigation, route }) {
  const { t } = useTranslation()
  const format = route.params?.format ?? 'zip'

  return (
    <Screen>
      <ScreenHeader title={t(`backup.export.${format}.title`)} onBack={navigation.goBack} />
      <ExportContent format={format} />
    </Screen>
  )
}
