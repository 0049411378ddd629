import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { SPACING } from '../../style/tokens'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { OptionRow } from '../core/OptionRow'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'

function PermissionExplanation({ onOpenSettings, onPickFromLibrary }) {
  const { t } = useTranslation()

  return (
    <ScrollView contentContainerStyle={styles.explanation}>
      <Text color='textMuted' style={styles.message}>
        {t('photo.permission.message')}
      </Text>
      <Button icon='cog-outline' label={t('photo.permission.openSettings')} onPress={onOpenSettings} />
      <Button variant='outlined' label={t('photo.permission.useLibrary')} onPress={onPickFromLibrary} />
    </ScrollView>
  )
}

/** Offers the camera and the library, and turns into an explanation if the camera permission is denied. */
export function PhotoSourceSheet({ isVisible, photoPicker, onDismiss }) {
  const { t } = useTranslation()
  const { imagePicker } = useServices()
  const [isCameraDenied, setIsCameraDenied] = useState(false)

  function dismissSheet() {
    setIsCameraDenied(false)
    onDismiss()
  }

  function dismissAndRun(action) {
    dismissSheet()
    action()
  }

  const camera = useAsyncAction(async () => {
    if (await imagePicker.requestCameraPermission()) dismissAndRun(photoPicker.takePhoto)
    else setIsCameraDenied(true)
  })
  const pickFromLibrary = () => dismissAndRun(photoPicker.pickFromLibrary)

  return (
    <Sheet
      isVisible={isVisible}
      title={isCameraDenied ? t('photo.permission.title') : t('photo.add')}
      onDismiss={dismissSheet}
      footer={camera.error && <Banner message={t('photo.errors.camera')} />}
    >
      {isCameraDenied ? (
        <PermissionExplanation
          onOpenSettings={() => dismissAndRun(photoPicker.openSystemSettings)}
          onPickFromLibrary={pickFromLibrary}
        />
      ) : (
        <>
          <OptionRow icon='camera-outline' label={t('photo.camera')} onPress={camera.run} />
          <OptionRow icon='image-multiple-outline' label={t('photo.library')} onPress={pickFromLibrary} />
        </>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  message: { marginBottom: SPACING.sm },
})
