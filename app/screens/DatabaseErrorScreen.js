import { useTranslation } from 'react-i18next'
import { FullScreenMessage } from '../components/launch/FullScreenMessage'
import { isStorageFullError, NewerDatabaseError } from '../domain/errors'

function getMessageKey(error) {
  if (error instanceof NewerDatabaseError) return 'common.errors.databaseNewer'
  return isStorageFullError(error) ? 'common.errors.databaseStorageFull' : 'common.errors.databaseMessage'
}

export function DatabaseErrorScreen({ error, onRetry }) {
  const { t } = useTranslation()

  return (
    <FullScreenMessage
      icon='book-alert-outline'
      title={t('common.errors.databaseTitle')}
      message={t(getMessageKey(error))}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  )
}
