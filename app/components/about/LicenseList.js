import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { LicenseRow } from './LicenseRow'
import licenses from './licenses.json'

const ITEMS = ['fonts', 'software'].flatMap(section => [
  { type: 'heading', name: section },
  ...licenses[section].map(entry => ({ type: 'entry', ...entry, terms: licenses.terms[entry.termsIndex] })),
])

const getItemName = item => item.name
const getItemType = item => item.type

/** Lists the output of scripts/generateLicenses.js. `onSelect` receives `{ name, license, notice, terms }`. */
export function LicenseList({ onSelect }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return (
        <Text variant='heading' role='heading' style={styles.heading}>
          {t(`about.licenses.${item.name}`)}
        </Text>
      )
    }
    return <LicenseRow entry={item} onSelect={onSelect} />
  }

  return (
    <FlashList
      data={ITEMS}
      keyExtractor={getItemName}
      getItemType={getItemType}
      renderItem={renderItem}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
})
