import { useTranslation } from 'react-i18next'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { WriteErrorBanner } from './WriteErrorBanner'

/** Asks before a destructive action. If the asynchronous `onConfirm` fails, the dialog stays open and says so. */
export function ConfirmDialog({ confirmLabel, cancelLabel, onConfirm, onDismiss, children, ...dialogProps }) {
  const { t } = useTranslation()
  const confirmation = useAsyncAction(onConfirm)

  function dismissDialog() {
    confirmation.clearError()
    onDismiss()
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={dismissDialog}
      actions={
        <>
          <WriteErrorBanner error={confirmation.error} message={t('common.errors.deleteFailed')} />
          <Button variant='destructive' label={confirmLabel ?? t('common.delete')} onPress={confirmation.run} />
          <Button variant='outlined' label={cancelLabel ?? t('common.cancel')} onPress={dismissDialog} />
        </>
      }
    >
      {children}
    </Dialog>
  )
}
