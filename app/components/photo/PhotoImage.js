import { Image } from 'expo-image'
import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'

/** Shows the stored photo at `filePath`, or `fallback` if its file is missing or unreadable. */
export function PhotoImage({ filePath, label, fallback, onMissing, contentFit = 'cover', ...imageProps }) {
  const { fileSystem } = useServices()
  // A recycled list cell keeps its state, so the failure is recorded per path.
  const [failedFilePath, setFailedFilePath] = useState(null)
  if (failedFilePath === filePath) return fallback

  return (
    <Image
      source={{ uri: fileSystem.getImageUri(filePath) }}
      recyclingKey={filePath}
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy='memory'
      contentFit={contentFit}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      onError={() => {
        setFailedFilePath(filePath)
        onMissing?.()
      }}
      {...imageProps}
    />
  )
}
