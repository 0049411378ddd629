import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { listGlossaryEntries } from '../../domain/glossary'
import { Text } from '../core/Text'
import { GlossaryRow } from './GlossaryRow'

export function GlossarySection({ section, onOpenEntry }) {
  const { t } = useTranslation()

  return (
    <View>
      <Text variant='heading' role='heading'>
        {t(`glossary.sections.${section}`)}
      </Text>
      {listGlossaryEntries(t, section).map(entry => (
        <GlossaryRow key={entry.id} entry={entry} onPress={() => onOpenEntry(entry.id)} />
      ))}
    </View>
  )
}
