import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchBox } from '../core/SearchBox'

const SEARCH_DEBOUNCE_MS = 80

/** Holds the typed text itself, so that a keystroke re-renders only the box. `onSearch` must be stable. */
export function SakeSearchBox({ initialText, onSearch }) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const debouncedSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch])
  useEffect(() => debouncedSearch.cancel, [debouncedSearch])

  function changeText(nextText) {
    setText(nextText)
    debouncedSearch(nextText.trim())
  }

  return <SearchBox value={text} placeholder={t('sake.list.searchPlaceholder')} onChangeText={changeText} />
}
