import { StyleSheet } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Chip } from '../core/Chip'

/** A Chip under a field. The negative margin cancels the padding of its touch target. */
export function FieldAction(chipProps) {
  return <Chip style={styles.action} {...chipProps} />
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginVertical: -SPACING.xs },
})
