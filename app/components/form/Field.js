import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { FieldHeader } from './FieldHeader'

/** A FieldHeader, which takes all other props, above the field's controls. */
export function Field({ children, ...headerProps }) {
  return (
    <View style={styles.field}>
      <FieldHeader {...headerProps} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
})
