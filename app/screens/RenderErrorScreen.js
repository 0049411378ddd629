import { useTranslation } from 'react-i18next'
import { FullScreenMessage } from '../components/launch/FullScreenMessage'

export function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  return (
    <FullScreenMessage
      icon='alert-circle-outline'
      title={t('common.errors.renderTitle')}
      message={t('common.errors.renderMessage')}
      actionLabel={t('common.backToNotebook')}
      onAction={resetErrorBoundary}
    />
  )
}
