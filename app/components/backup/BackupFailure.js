import { useTranslation } from 'react-i18next'
import { describeBackupFailure } from '../../backup/backupLabels'
import { Card } from '../core/Card'
import { BackupNote } from './BackupNote'
import { BackupStep } from './BackupStep'

/** Names the cause of `error` in `operation`: 'export', 'inspect' or 'import'. `children` are the Buttons. */
export function BackupFailure({ operation, error, children }) {
  const { t } = useTranslation()

  return (
    <BackupStep isError icon='alert-circle-outline' {...describeBackupFailure(t, operation, error)} actions={children}>
      <Card>
        <BackupNote icon='shield-check-outline' text={t('backup.failure.unchanged')} />
      </Card>
    </BackupStep>
  )
}
