import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatDate } from '../../domain/labels'
import { STALE_DRAFT_AGE_DAYS } from '../../domain/limits'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { Button } from '../core/Button'
import { Dialog } from '../core/Dialog'
import { Text } from '../core/Text'
import { WriteErrorBanner } from '../core/WriteErrorBanner'

export function StaleDraftsDialog({ drafts, onKeep, onDelete, onDismiss }) {
  const { t } = useTranslation()
  const decision = useAsyncAction(applyDecision => applyDecision())
  const count = drafts.length

  return (
    <Dialog
      isVisible
      title={t('common.staleDrafts.title', { count })}
      message={t('common.staleDrafts.message', { count, dayCount: STALE_DRAFT_AGE_DAYS })}
      onDismiss={onDismiss}
      actions={
        <>
          <WriteErrorBanner error={decision.error} />
          <Button label={t('common.staleDrafts.keep')} onPress={() => decision.run(onKeep)} />
          <Button variant='outlined' label={t('common.delete')} onPress={() => decision.run(onDelete)} />
        </>
      }
    >
      {drafts.map(draft => (
        <View key={draft.id}>
          <Text variant='bodyBold'>{draft.brandName}</Text>
          <Text variant='label' color='textMuted'>
            {formatDate(t, draft.tastedOn)}
          </Text>
        </View>
      ))}
    </Dialog>
  )
}
