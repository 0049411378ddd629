import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChipGroup } from '../components/core/ChipGroup'
import { QueryFallback } from '../components/core/QueryFallback'
import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'
import { EmptyNotebook } from '../components/sake/EmptyNotebook'
import { NoSearchResults } from '../components/sake/NoSearchResults'
import { SakeCardList } from '../components/sake/SakeCardList'
import { SakeFilterChip } from '../components/sake/SakeFilterChip'
import { SakeSearchBox } from '../components/sake/SakeSearchBox'
import { SakeSortButton } from '../components/sake/SakeSortButton'
import { useSakeList } from '../hooks/useSakeList'
import { SPACING, TAB_BAR_CLEARANCE } from '../style/tokens'

function SakeListContent({ sakeList }) {
  if (!sakeList.data) return <QueryFallback query={sakeList} bottomClearance={TAB_BAR_CLEARANCE} />

  const { sakes, filterOptions, listOptions } = sakeList.data
  if (filterOptions.type.length === 0) return <EmptyNotebook />

  const { query, types, prefectures, sortOrder } = sakeList.listOptions
  return (
    <>
      <View style={styles.controls}>
        <SakeSearchBox initialText={query} onSearch={sakeList.setQuery} />
        <ChipGroup>
          <SakeFilterChip
            field='type'
            codeCounts={filterOptions.type}
            selectedCodes={types}
            onChange={codes => sakeList.setFilter('types', codes)}
          />
          <SakeFilterChip
            field='prefecture'
            codeCounts={filterOptions.prefecture}
            selectedCodes={prefectures}
            onChange={codes => sakeList.setFilter('prefectures', codes)}
          />
          <SakeSortButton
            sortOrder={sortOrder}
            isCompact={types.length + prefectures.length > 0}
            onChange={sakeList.setSortOrder}
          />
        </ChipGroup>
      </View>
      {sakes.length > 0 ? (
        <SakeCardList sakes={sakes} listOptions={listOptions} onEndReached={sakeList.loadMore} />
      ) : (
        <NoSearchResults
          query={listOptions.query}
          hasFilters={listOptions.types.length + listOptions.prefectures.length > 0}
          onClearFilters={sakeList.clearFilters}
        />
      )}
    </>
  )
}

export function SakeListScreen() {
  const { t } = useTranslation()
  const sakeList = useSakeList()

  return (
    <Screen>
      <TabScreenHeader title={t('common.tabs.SakeList')} />
      <SakeListContent sakeList={sakeList} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
})
