import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { formatLastExport } from '../../backup/backupLabels'
import { usePreferences } from '../../context/PreferencesContext'
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery'
import { Button } from '../core/Button'
import { MessageState } from '../core/MessageState'
import { QueryFallback } from '../core/QueryFallback'
import { BackupNote } from './BackupNote'
import { BackupStep } from './BackupStep'
import { RecordCounts } from './RecordCounts'

const loadCounts = repository => repository.countRecords()

export function ExportIntroduction({ format, onCreate }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { lastExportedAt } = usePreferences().preferences
  const query = useRepositoryQuery(loadCounts)
  if (!query.data) return <QueryFallback query={query} />

  const isBackup = format === 'zip'
  const { sakeCount, reviewCount } = query.data
  if ((isBackup ? sakeCount : reviewCount) === 0) {
    return (
      <MessageState title={t('backup.export.emptyTitle')} message={t(`backup.export.${format}.emptyMessage`)}>
        <Button label={t('common.backToNotebook')} onPress={navigation.popToTop} />
      </MessageState>
    )
  }

  return (
    <BackupStep
      icon={isBackup ? 'archive-arrow-up-outline' : 'table-large'}
      title={t(`backup.export.${format}.heading`)}
      message={t(`backup.export.${format}.message`)}
      actions={<Button label={t(`backup.export.${format}.create`)} onPress={onCreate} />}
    >
      <RecordCounts title={t('backup.counts.inNotebook')} counts={isBackup ? query.data : { reviewCount }} />
      {isBackup && <BackupNote icon='history' text={formatLastExport(t, lastExportedAt)} />}
      <BackupNote icon='information-outline' text={t(`backup.export.${format}.note`)} />
    </BackupStep>
  )
}
