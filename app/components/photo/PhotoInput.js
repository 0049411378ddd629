import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { moveItem } from '../../domain/arrays'
import { MAX_PHOTO_COUNT } from '../../domain/limits'
import { ActionSheet } from '../core/ActionSheet'
import { Banner } from '../core/Banner'
import { Text } from '../core/Text'
import { AddPhotoTile } from './AddPhotoTile'
import { PhotoGrid } from './PhotoGrid'

/** The `photos` value of a form. `photoPicker` is from usePhotoPicker. With `hasCover`, the first photo is the cover. */
export function PhotoInput({ photoPicker, hasCover = false, onAdd }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { value: photos, onChange } = useController({ name: 'photos' }).field
  const [selectedIndex, setSelectedIndex] = useState(null)
  const { progress, errorCode } = photoPicker

  function getActions(index) {
    const moveTo = toIndex => () => onChange(moveItem(photos, index, toIndex))
    return [
      {
        label: t('photo.actions.view'),
        icon: 'magnify-plus-outline',
        onPress: () => navigation.navigate('PhotoViewer', { photos, initialIndex: index }),
      },
      hasCover && index > 0 && { label: t('photo.actions.makeCover'), icon: 'star-outline', onPress: moveTo(0) },
      index > 0 && { label: t('photo.actions.moveEarlier'), icon: 'arrow-left', onPress: moveTo(index - 1) },
      index < photos.length - 1 && {
        label: t('photo.actions.moveLater'),
        icon: 'arrow-right',
        onPress: moveTo(index + 1),
      },
      {
        label: t('photo.actions.remove'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => onChange(photos.filter(photo => photo !== photos[index])),
      },
    ].filter(Boolean)
  }

  return (
    <>
      <PhotoGrid photos={photos} hasCover={hasCover} onPressPhoto={setSelectedIndex}>
        {photos.length < MAX_PHOTO_COUNT && <AddPhotoTile progress={progress} onPress={onAdd} />}
      </PhotoGrid>
      {photos.length === MAX_PHOTO_COUNT && errorCode !== 'limit' && (
        <Text variant='label' color='textMuted'>
          {t('photo.full', { maxCount: MAX_PHOTO_COUNT })}
        </Text>
      )}
      <Banner message={errorCode && t(`photo.errors.${errorCode}`, { maxCount: MAX_PHOTO_COUNT })} />
      {selectedIndex !== null && (
        <ActionSheet
          isVisible
          title={t('photo.position', { number: selectedIndex + 1, count: photos.length })}
          actions={getActions(selectedIndex)}
          onDismiss={() => setSelectedIndex(null)}
        />
      )}
    </>
  )
}
