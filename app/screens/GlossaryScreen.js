import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { SearchBox } from '../components/core/SearchBox'
import { GlossarySearchResults } from '../components/guide/GlossarySearchResults'
import { GlossarySection } from '../components/guide/GlossarySection'
import { useOpenGlossaryEntry } from '../context/GlossaryContext'
import { GLOSSARY_SECTIONS } from '../domain/glossary'
import { SPACING } from '../style/tokens'

export function GlossaryScreen({ navigation }) {
  const { t } = useTranslation()
  const openGlossaryEntry = useOpenGlossaryEntry()
  const [query, setQuery] = useState('')
  const trimmedQuery = query.trim()

  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} onBack={navigation.goBack} />
      <View style={styles.search}>
        <SearchBox value={query} placeholder={t('glossary.searchPlaceholder')} onChangeText={setQuery} />
      </View>
      {trimmedQuery ? (
        <GlossarySearchResults query={trimmedQuery} onOpenEntry={openGlossaryEntry} onClearQuery={() => setQuery('')} />
      ) : (
        <ScreenScrollView keyboardDismissMode='on-drag' contentContainerStyle={styles.sections}>
          {GLOSSARY_SECTIONS.map(section => (
            <GlossarySection key={section} section={section} onOpenEntry={openGlossaryEntry} />
          ))}
        </ScreenScrollView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  sections: { gap: SPACING.xxl },
})
