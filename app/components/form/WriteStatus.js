import { useTranslation } from 'react-i18next'
import { isStorageFullError } from '../../domain/errors'
import { Banner } from '../core/Banner'
import { WriteErrorBanner } from '../core/WriteErrorBanner'

/** Shows a form's failed Save, or else its failed autosave. `recordForm` is from useSakeForm or useReviewForm. */
export function WriteStatus({ recordForm: { submission, autosaver, autosaveError } }) {
  const { t } = useTranslation()
  if (submission.error) return <WriteErrorBanner error={submission.error} />
  if (!autosaveError) return null

  const messageKey = isStorageFullError(autosaveError)
    ? 'common.errors.autosaveStorageFull'
    : 'common.errors.autosaveFailed'
  return <Banner message={t(messageKey)} actionLabel={t('common.retry')} onAction={autosaver.flush} />
}
