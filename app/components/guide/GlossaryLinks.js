import { useTranslation } from 'react-i18next'
import { getGlossaryEntry } from '../../domain/glossary'
import { Chip } from '../core/Chip'
import { ChipGroup } from '../core/ChipGroup'

export function GlossaryLinks({ entryIds, onOpenEntry }) {
  const { t } = useTranslation()
  const entries = entryIds.map(entryId => getGlossaryEntry(t, entryId))

  return (
    <ChipGroup>
      {entries.map(({ id, title }) => (
        <Chip
          key={id}
          icon='book-open-variant-outline'
          label={title}
          aria-label={t('glossary.explain', { term: title })}
          onPress={() => onOpenEntry(id)}
        />
      ))}
    </ChipGroup>
  )
}
