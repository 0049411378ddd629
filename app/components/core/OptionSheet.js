import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { buildFieldSearchText, matchesTerm, parseSearchQuery } from '../../domain/search'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { OptionRow } from './OptionRow'
import { SearchBox } from './SearchBox'
import { Sheet } from './Sheet'
import { Text } from './Text'

function filterOptions(options, query) {
  const terms = parseSearchQuery(query)
  return options.filter(({ label, detail, keywords }) =>
    terms.every(term => matchesTerm(buildFieldSearchText([label, detail, keywords].join(' ')), term)),
  )
}

// The query lives here, inside the portal, so it resets when the sheet closes and typing does not re-render the screen.
function OptionList({ title, options, role, selectedValues, searchPlaceholder, onSelect }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const visibleOptions = filterOptions(options, query)
  const noMatchesMessage = visibleOptions.length === 0 && t('common.noMatches', { query })
  useAnnouncement(noMatchesMessage)

  return (
    <>
      {searchPlaceholder && (
        <View style={styles.search}>
          <SearchBox value={query} placeholder={searchPlaceholder} onChangeText={setQuery} />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps='handled'>
        <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={title}>
          {visibleOptions.map(({ value, keywords, ...option }) => (
            <OptionRow
              key={value}
              role={role}
              isSelected={selectedValues.includes(value)}
              onPress={() => onSelect(value)}
              {...option}
            />
          ))}
        </View>
        {noMatchesMessage && (
          <Text color='textMuted' style={styles.noMatches}>
            {noMatchesMessage}
          </Text>
        )}
      </ScrollView>
    </>
  )
}

/**
 * A sheet of `options`, each `{ value, label, description?, detail?, keywords? }`, as radios or checkboxes. A
 * `searchPlaceholder` adds a search box. The caller closes the sheet in `onSelect` where one choice ends it.
 */
export function OptionSheet({ isVisible, title, onDismiss, footer, role = 'radio', ...listProps }) {
  const isFullHeight = Boolean(listProps.searchPlaceholder)

  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss} footer={footer} isFullHeight={isFullHeight}>
      <OptionList title={title} role={role} {...listProps} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  noMatches: { padding: SPACING.xl, textAlign: 'center' },
})
