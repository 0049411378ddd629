import { ScrollView, StyleSheet } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Sheet } from '../core/Sheet'
import { TagList } from '../core/TagList'
import { Text } from '../core/Text'

// Each paragraph is its own element, so that a screen reader can step through them.
function LicenseText({ license, notice, terms }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <TagList labels={[license]} backgroundColor='surface' />
      {notice !== '' && <Text variant='labelBold'>{notice}</Text>}
      {terms.split('\n\n').map((paragraph, index) => (
        <Text key={index} variant='label'>
          {paragraph}
        </Text>
      ))}
    </ScrollView>
  )
}

/** Shows the license of `entry` in full. `entry` is null until one is selected. */
export function LicenseSheet({ isVisible, entry, onDismiss }) {
  return (
    <Sheet isVisible={isVisible} title={entry?.name} onDismiss={onDismiss}>
      {entry && <LicenseText {...entry} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
