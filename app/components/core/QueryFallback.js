import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from './Button'
import { LoadingState } from './LoadingState'
import { MessageState } from './MessageState'

/**
 * Stands in for the content of a useRepositoryQuery result that has no data: loading, failed, or not found.
 * `recordType` is 'sake' or 'review' and words the not-found state.
 */
export function QueryFallback({ query, recordType, bottomClearance }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  useAnnouncement(query.error && t('common.errors.loadTitle'))

  if (query.isLoading) return <LoadingState />
  if (query.error) {
    return (
      <MessageState
        icon='alert-circle-outline'
        title={t('common.errors.loadTitle')}
        message={t('common.errors.loadMessage')}
        bottomClearance={bottomClearance}
      >
        <Button label={t('common.retry')} onPress={query.reload} />
      </MessageState>
    )
  }
  return (
    <MessageState
      icon='book-search-outline'
      title={t(`${recordType}.notFound.title`)}
      message={t(`${recordType}.notFound.message`)}
    >
      <Button label={t('common.backToNotebook')} onPress={navigation.popToTop} />
    </MessageState>
  )
}
