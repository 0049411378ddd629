import { StyleSheet } from 'react-native'
import { SPACING } from '../../style/tokens'
import { PhotoImage } from '../photo/PhotoImage'
import { LABEL_ASPECT_RATIO, LabelTile } from './LabelTile'

/** The cover photo of `sake`, which has `id`, `brandName` and `coverFilePath`, or its label tile. */
export function SakeThumbnail({ sake, width }) {
  const labelTile = <LabelTile sake={sake} width={width} />
  if (!sake.coverFilePath) return labelTile

  const size = { width, height: width / LABEL_ASPECT_RATIO }
  return <PhotoImage filePath={sake.coverFilePath} fallback={labelTile} style={[styles.photo, size]} />
}

const styles = StyleSheet.create({
  photo: { borderRadius: SPACING.sm },
})
