import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { TAB_BAR_CLEARANCE } from '../../style/tokens'
import { Button } from '../core/Button'
import { MessageState } from '../core/MessageState'

export function NoSearchResults({ query, hasFilters, onClearFilters }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const message = hasFilters ? t('sake.list.noResultsForFilters') : t('sake.list.noResultsForQuery', { query })
  useAnnouncement(t('sake.list.noResultsTitle'))

  return (
    <MessageState
      icon='magnify'
      title={t('sake.list.noResultsTitle')}
      message={message}
      bottomClearance={TAB_BAR_CLEARANCE}
    >
      {query !== '' && (
        <Button
          icon='plus'
          label={t('sake.list.addQuery', { query })}
          onPress={() => navigation.navigate('SakeEdit', { initialValues: { brandName: query } })}
        />
      )}
      {hasFilters && <Button variant='text' label={t('sake.list.clearFilters')} onPress={onClearFilters} />}
    </MessageState>
  )
}
