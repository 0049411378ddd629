import { useCallback, useMemo, useState } from 'react'
import { usePreferences } from '../context/PreferencesContext'
import { SAKE_PAGE_SIZE } from '../domain/limits'
import { usePageLimit } from './usePageLimit'
import { useRepositoryQuery } from './useRepositoryQuery'

const NO_FILTERS = { types: [], prefectures: [] }

const loadFilterOptions = repository => repository.listFilterOptions()

/** The Sake List's search, filters, sort order and rows. */
export function useSakeList() {
  const { preferences, setPreference } = usePreferences()
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const { sortOrder } = preferences
  const listOptions = useMemo(() => ({ query, ...filters, sortOrder }), [filters, query, sortOrder])
  const { limit, extendLimit } = usePageLimit(SAKE_PAGE_SIZE, listOptions)

  const listQuery = useRepositoryQuery(
    useCallback(
      async repository => ({ sakes: await repository.listSakes({ ...listOptions, limit }), listOptions }),
      [limit, listOptions],
    ),
  )
  const filterOptionsQuery = useRepositoryQuery(loadFilterOptions)

  function reload() {
    listQuery.reload()
    filterOptionsQuery.reload()
  }

  return {
    // `data.listOptions` are those that produced `data.sakes`, which lag behind the controls during a query.
    data: listQuery.data && filterOptionsQuery.data && { ...listQuery.data, filterOptions: filterOptionsQuery.data },
    error: listQuery.error ?? filterOptionsQuery.error,
    isLoading: listQuery.isLoading || filterOptionsQuery.isLoading,
    reload,
    listOptions,
    setQuery,
    setFilter: (name, codes) => setFilters({ ...filters, [name]: codes }),
    clearFilters: () => setFilters(NO_FILTERS),
    setSortOrder: value => setPreference('sortOrder', value),
    loadMore: () => extendLimit(listQuery.data.sakes.length),
  }
}
