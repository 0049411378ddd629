import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { BarFill } from '../core/BarFill'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Text } from '../core/Text'
import { BackupStep } from './BackupStep'

// The other stages are short or make several passes, so a bar would only jump back and forth.
const MEASURED_STAGES = ['writingPhotos', 'writingRows', 'copying', 'checkingPhotos', 'addingPhotos']
const ANNOUNCEMENT_STEP_PERCENT = 25

function StageProgress({ stage, percent }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const label = t(`backup.stage.${stage}`)
  const isMeasured = MEASURED_STAGES.includes(stage)
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT)
  useAnnouncement(isMeasured && announcedPercent > 0 ? `${label}, ${announcedPercent}%` : label)

  return (
    <Card>
      <View style={styles.stage}>
        <Text style={styles.stageLabel}>{label}</Text>
        {isMeasured ? (
          <Text variant='bodyBold'>{`${percent}%`}</Text>
        ) : (
          <ActivityIndicator color={colors.primary} aria-label={label} />
        )}
      </View>
      {isMeasured && (
        <View
          accessible
          role='progressbar'
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.outline }]}
        >
          <BarFill key={stage} fraction={percent / 100} />
        </View>
      )}
    </Card>
  )
}

/** Shows a pending `action` from useCancellableAction. Keeps the screen awake, and asks before it is left. */
export function BackupProgress({ title, action }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { useKeepAwake } = useServices()
  const [blockedNavigation, setBlockedNavigation] = useState(null)
  const isCancelling = action.progress.stage === 'cancelling'
  useKeepAwake()
  usePreventRemove(!isCancelling, ({ data }) => setBlockedNavigation(data.action))

  return (
    <BackupStep
      icon='timer-sand'
      title={title}
      message={t('backup.progress.message')}
      actions={<Button variant='outlined' label={t('common.cancel')} disabled={isCancelling} onPress={action.cancel} />}
    >
      <StageProgress {...action.progress} />
      <ConfirmDialog
        isVisible={blockedNavigation !== null}
        title={t('backup.progress.leaveTitle')}
        message={t('backup.progress.leaveMessage')}
        confirmLabel={t('backup.progress.leave')}
        cancelLabel={t('backup.progress.stay')}
        onConfirm={() => navigation.dispatch(blockedNavigation)}
        onDismiss={() => setBlockedNavigation(null)}
      />
    </BackupStep>
  )
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stageLabel: { flex: 1 },
  track: { height: SPACING.sm, borderRadius: SPACING.xs, overflow: 'hidden' },
})
