import { useTranslation } from 'react-i18next'
import { BackupFailure } from '../components/backup/BackupFailure'
import { BackupProgress } from '../components/backup/BackupProgress'
import { BackupStep } from '../components/backup/BackupStep'
import { ImportIntroduction } from '../components/backup/ImportIntroduction'
import { ImportPreview } from '../components/backup/ImportPreview'
import { ImportSummary } from '../components/backup/ImportSummary'
import { Button } from '../components/core/Button'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { useBackupImport } from '../hooks/useBackupImport'

function ImportContent({ navigation }) {
  const { t } = useTranslation()
  const { inspection, backup, merge, summary } = useBackupImport()

  if (inspection.isPending) return <BackupProgress title={t('backup.import.checking')} action={inspection} />
  if (merge.isPending) return <BackupProgress title={t('backup.import.importing')} action={merge} />
  if (inspection.error) {
    return (
      <BackupFailure operation='inspect' error={inspection.error}>
        <Button label={t('backup.import.chooseAnother')} onPress={inspection.run} />
      </BackupFailure>
    )
  }
  if (merge.error) {
    return (
      <BackupFailure operation='import' error={merge.error}>
        <Button label={t('common.retry')} onPress={merge.run} />
        <Button variant='text' label={t('backup.import.chooseAnother')} onPress={inspection.run} />
      </BackupFailure>
    )
  }
  if (summary) {
    return (
      <BackupStep
        icon='check'
        title={t('backup.import.result.title')}
        message={t('backup.import.result.message')}
        actions={
          <Button
            label={t('backup.import.openNotebook')}
            onPress={() => navigation.popTo('Tabs', { screen: 'SakeList' })}
          />
        }
      >
        <ImportSummary phase='result' summary={summary} />
      </BackupStep>
    )
  }
  if (backup) {
    return (
      <ImportPreview backup={backup} onImport={merge.run} onChooseFile={inspection.run} onDone={navigation.goBack} />
    )
  }
  return <ImportIntroduction onChooseFile={inspection.run} />
}

export function BackupImportScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen>
      <ScreenHeader title={t('backup.import.title')} onBack={navigation.goBack} />
      <ImportContent navigation={navigation} />
    </Screen>
  )
}
