import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider, List, useTheme } from 'react-native-paper'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Text } from '../core/Text'

/** SettingsRows on one card, under an optional `title`. */
export function SettingsSection({ title, children }) {
  const { colors } = useTheme()

  return (
    <List.Section style={styles.section}>
      {title && (
        <Text variant='heading' role='heading'>
          {title}
        </Text>
      )}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
      </View>
    </List.Section>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginVertical: SPACING.xs },
  rows: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
})
