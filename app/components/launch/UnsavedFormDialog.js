import { useTranslation } from 'react-i18next'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { Button } from '../core/Button'
import { Dialog } from '../core/Dialog'
import { WriteErrorBanner } from '../core/WriteErrorBanner'

function describeSnapshot(t, { formType, brandName, values }) {
  if (brandName !== null) return t(`common.recovery.${formType}`, { brandName })
  const typedName = values.brandName.trim()
  return typedName ? t('common.recovery.namedSake', { brandName: typedName }) : t('common.recovery.newSake')
}

/** It cannot be dismissed: a snapshot left for later would miss what an import adds to its record. */
export function UnsavedFormDialog({ snapshot, onContinue, onDiscard }) {
  const { t } = useTranslation()
  const discard = useAsyncAction(onDiscard)

  return (
    <Dialog
      isVisible
      title={t('common.recovery.title')}
      message={describeSnapshot(t, snapshot)}
      actions={
        <>
          <WriteErrorBanner error={discard.error} message={t('common.errors.deleteFailed')} />
          <Button label={t('common.recovery.continue')} onPress={onContinue} />
          <Button variant='outlined' label={t('common.recovery.discard')} onPress={discard.run} />
        </>
      }
    />
  )
}
