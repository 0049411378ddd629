import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionSheet } from './ActionSheet'
import { ConfirmDialog } from './ConfirmDialog'
import { IconButton } from './IconButton'

/**
 * The header buttons of a detail screen: Edit, and a sheet named `title` with `otherActions` and a confirmed delete.
 * `deletion` is `{ label, title, message, onConfirm }`.
 */
export function RecordActions({ title, onEdit, otherActions = [], deletion }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const deleteAction = {
    label: deletion.label,
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  }

  return (
    <>
      <IconButton icon='pencil-outline' label={t('common.edit')} onPress={onEdit} />
      <IconButton icon='dots-vertical' label={t('common.moreActions')} onPress={() => setIsSheetVisible(true)} />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        actions={[...otherActions, deleteAction]}
        onDismiss={() => setIsSheetVisible(false)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={deletion.title}
        message={deletion.message}
        onConfirm={deletion.onConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}
