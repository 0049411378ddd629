import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { getRiceCandidates, selectSuggestions } from '../domain/suggestions'
import { useRepositoryQuery } from './useRepositoryQuery'

/** Returns the user's earlier values of `field` that match `typedText`. A failed query only means no suggestions. */
export function useSuggestions(field, typedText, tastedOn) {
  const language = useTranslation().i18n.resolvedLanguage

  const loadSuggestions = useCallback(
    async repository => {
      const candidates = await repository.listSuggestionCandidates(field, { typedText, tastedOn })
      const catalogCandidates = field === 'riceVariety' ? getRiceCandidates(language) : []
      return selectSuggestions([...candidates, ...catalogCandidates], typedText)
    },
    [field, language, tastedOn, typedText],
  )

  return useRepositoryQuery(loadSuggestions, { isLive: false }).data ?? []
}
