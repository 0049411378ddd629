import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { BackupNote } from './BackupNote'
import { BackupStep } from './BackupStep'

export function ImportIntroduction({ onChooseFile }) {
  const { t } = useTranslation()

  return (
    <BackupStep
      icon='archive-arrow-down-outline'
      title={t('backup.import.heading')}
      message={t('backup.import.message')}
      actions={<Button label={t('backup.import.choose')} onPress={onChooseFile} />}
    >
      <Card style={styles.notes}>
        <BackupNote icon='eye-outline' text={t('backup.import.previewNote')} />
        <BackupNote icon='shield-check-outline' text={t('backup.import.mergeNote')} />
        <BackupNote icon='content-duplicate' text={t('backup.import.repeatNote')} />
      </Card>
    </BackupStep>
  )
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.lg },
})
