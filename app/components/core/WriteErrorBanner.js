import { useTranslation } from 'react-i18next'
import { isStorageFullError } from '../../domain/errors'
import { Banner } from './Banner'

/** Explains a failed write, if `error` is set. A full disk has its own message; any other cause shows `message`. */
export function WriteErrorBanner({ error, message }) {
  const { t } = useTranslation()
  if (!error) return null

  const otherMessage = message ?? t('common.errors.saveFailed')
  return <Banner message={isStorageFullError(error) ? t('common.errors.storageFull') : otherMessage} />
}
