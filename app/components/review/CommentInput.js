import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_LONG_TEXT_LENGTH } from '../../domain/limits'
import { describeSelections } from '../../domain/selectionDescription'
import { insertSentence, insertStarter, insertWord } from '../../domain/textInsertion'
import { listDescriptiveWords } from '../../domain/wordSuggestions'
import { useTextInsertion } from '../../hooks/useTextInsertion'
import { Banner } from '../core/Banner'
import { TextBox } from '../core/TextBox'
import { WordSuggestions } from './WordSuggestions'

/** The comment box, then `children`, then words that suit `selections`: the temperature and the tasting criteria. */
export function CommentInput({ label, value, onChange, hasError, selections, children }) {
  const { t } = useTranslation()
  const [notice, setNotice] = useState(null)
  const { inputProps, applyInsertion } = useTextInsertion({
    value,
    maxLength: MAX_LONG_TEXT_LENGTH,
    onChange(text) {
      setNotice(null)
      onChange(text)
    },
  })

  function insertOrNotify(insert) {
    if (!applyInsertion(insert)) setNotice(t('words.notices.tooLong', { maxLength: MAX_LONG_TEXT_LENGTH }))
  }

  function insertSuggestion(suggestion) {
    insertOrNotify((text, cursorIndex) =>
      suggestion.kind === 'starter'
        ? insertStarter(text, cursorIndex, suggestion.text)
        : insertWord(text, cursorIndex, suggestion.text, listDescriptiveWords(t)),
    )
  }

  function insertDescription() {
    const description = describeSelections(t, selections)
    if (description === '') setNotice(t('words.notices.noSelections'))
    else if (value.includes(description)) setNotice(t('words.notices.alreadyDescribed'))
    else insertOrNotify((text, cursorIndex) => insertSentence(text, cursorIndex, description))
  }

  return (
    <>
      <TextBox multiline label={label} hasError={hasError} {...inputProps} />
      {children}
      <Banner tone='notice' message={notice} />
      <WordSuggestions selections={selections} onSelect={insertSuggestion} onDescribe={insertDescription} />
    </>
  )
}
