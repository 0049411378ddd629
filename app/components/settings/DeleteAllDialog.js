import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { deleteAllData } from '../../backup/deleteAllData'
import { usePreferences } from '../../context/PreferencesContext'
import { useRepository } from '../../context/RepositoryContext'
import { useServices } from '../../context/ServicesContext'
import { isStorageFullError } from '../../domain/errors'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { Dialog } from '../core/Dialog'
import { Text } from '../core/Text'
import { TextBox } from '../core/TextBox'

const CONFIRMATION_WORD = 'DELETE'

/** A Japanese keyboard may type full-width letters, and a suggestion appends a space. */
function isConfirmationWord(text) {
  return text.normalize('NFKC').trim() === CONFIRMATION_WORD
}

export function DeleteAllDialog({ isVisible, onDeleted, onDismiss }) {
  const { t } = useTranslation()
  const repository = useRepository()
  const { fileSystem } = useServices()
  const { setPreference } = usePreferences()
  const [isConfirmed, setIsConfirmed] = useState(false)
  // Above the keyboard, a small phone has room for the field or for the message, not both.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const prompt = t('settings.deleteAll.prompt', { word: CONFIRMATION_WORD })

  const deletion = useAsyncAction(async () => {
    await deleteAllData({ repository, fileSystem })
    setPreference('lastExportedAt', null)
    setIsConfirmed(false)
    onDeleted()
  })

  function dismissDialog() {
    deletion.clearError()
    setIsConfirmed(false)
    onDismiss()
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t('settings.deleteAll.title')}
      message={!isKeyboardVisible && t('settings.deleteAll.message')}
      onDismiss={deletion.isPending ? undefined : dismissDialog}
      actions={
        <>
          {deletion.error && (
            <Banner
              message={t(`settings.deleteAll.${isStorageFullError(deletion.error) ? 'storageFull' : 'failed'}`)}
            />
          )}
          <Button
            variant='destructive'
            label={t('settings.deleteAll.confirm')}
            disabled={!isConfirmed}
            loading={deletion.isPending}
            onPress={deletion.run}
          />
          <Button variant='outlined' label={t('common.cancel')} disabled={deletion.isPending} onPress={dismissDialog} />
        </>
      }
    >
      <Text variant='labelBold'>{prompt}</Text>
      {/* Uncontrolled: state outside the portal reaches the input a render late, which would drop keystrokes. */}
      <TextBox
        label={prompt}
        autoCapitalize='characters'
        autoCorrect={false}
        onChangeText={text => setIsConfirmed(isConfirmationWord(text))}
      />
    </Dialog>
  )
}
