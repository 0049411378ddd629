import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Touchable } from '../core/Touchable'
import { MissingPhoto } from './MissingPhoto'
import { PhotoImage } from './PhotoImage'

/** A pressable `photos[index]`. Its name is its position, whether its file is missing, and an optional `badgeText`. */
export function PhotoButton({ photos, index, badgeText, imageStyle, children, ...props }) {
  const { t } = useTranslation()
  const [missingFilePath, setMissingFilePath] = useState(null)
  const { filePath } = photos[index]
  const labelParts = [
    t('photo.position', { number: index + 1, count: photos.length }),
    missingFilePath === filePath && t('photo.missing'),
    badgeText,
  ]

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} {...props}>
      <PhotoImage
        filePath={filePath}
        fallback={<MissingPhoto style={imageStyle} />}
        onMissing={() => setMissingFilePath(filePath)}
        style={imageStyle}
      />
      {children}
    </Touchable>
  )
}
