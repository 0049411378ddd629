import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../core/ConfirmDialog'

/** Asks before a form with unsaved changes is left. `onDiscard` runs before the navigation continues. */
export function DiscardDialog({ leaveGuard, message, onDiscard }) {
  const { t } = useTranslation()

  async function discardAndLeave() {
    await onDiscard()
    leaveGuard.dispatchUnguarded(leaveGuard.blockedAction)
  }

  return (
    <ConfirmDialog
      isVisible={leaveGuard.blockedAction !== null}
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardAndLeave}
      onDismiss={leaveGuard.clearBlockedAction}
    />
  )
}
