import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import { useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { PaperProvider } from 'react-native-paper'
import { CommentInput } from '../../app/components/review/CommentInput'
import { MAX_LONG_TEXT_LENGTH } from '../../app/domain/limits'
import { createI18n } from '../../app/i18n/createI18n'
import { PAPER_THEMES } from '../../app/style/themes'
import { pressButton } from '../support/renderApp'
import { createSelections } from '../support/selections'

const TOO_LONG_NOTICE = 'That would take the comment over 2,000 characters. Shorten it first.'

function CommentForm({ initialValue, selections }) {
  const [value, setValue] = useState(initialValue)
  return <CommentInput label='Comment' value={value} onChange={setValue} selections={selections} />
}

function renderCommentInput({ value = '', selections, locale = 'en-GB' } = {}) {
  return render(
    <I18nextProvider i18n={createI18n(locale)}>
      <PaperProvider theme={PAPER_THEMES.light}>
        <CommentForm initialValue={value} selections={createSelections(selections)} />
      </PaperProvider>
    </I18nextProvider>,
  )
}

function getInput() {
  return screen.getByLabelText('Comment')
}

function selectRange(start, end = start) {
  return fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } })
}

describe('suggestions', () => {
  test('are appended to a comment that has not been focused', async () => {
    await renderCommentInput({ value: 'Very' })

    await pressButton('crisp')

    expect(getInput()).toHaveDisplayValue('Very crisp')
  })

  test('are inserted one after another at the cursor', async () => {
    await renderCommentInput({ value: 'A finish.' })
    await selectRange(1)

    await pressButton('crisp')
    await pressButton('delicate')

    expect(getInput()).toHaveDisplayValue('A crisp, delicate finish.')
  })

  test('do not replace selected text', async () => {
    await renderCommentInput({ value: 'Very dry' })
    await selectRange(0, 4)

    await pressButton('crisp')

    expect(getInput()).toHaveDisplayValue('Very crisp dry')
  })

  test('combine a starter and a comparison', async () => {
    await renderCommentInput()

    await pressButton('It reminds me of…')
    await pressButton('like spring water')

    expect(getInput()).toHaveDisplayValue('It reminds me of spring water')
  })

  test('are written without spaces in Japanese', async () => {
    await renderCommentInput({ locale: 'ja-JP' })

    await pressButton('たとえるなら…')
    await pressButton('湧き水のよう')

    expect(getInput()).toHaveDisplayValue('たとえるなら、湧き水のよう')
  })

  test('change with "Other words"', async () => {
    await renderCommentInput()

    await pressButton('Other words')

    expect(screen.getByRole('button', { name: 'silky' })).toBeOnTheScreen()
  })
})

describe('selection', () => {
  test('moves to the end of an insertion', async () => {
    await renderCommentInput({ value: 'A finish.' })
    await selectRange(1)

    await pressButton('crisp')

    expect(getInput()).toHaveProp('selection', { start: 7, end: 7 })
  })

  test('is uncontrolled while typing', async () => {
    await renderCommentInput()
    await pressButton('crisp')

    await fireEvent.changeText(getInput(), 'Crispか')

    expect(getInput()).not.toHaveProp('selection', expect.anything())
  })
})

describe('"Start from my selections"', () => {
  test('adds a sentence after the existing text', async () => {
    await renderCommentInput({ selections: { sweetness: 2 } })
    await userEvent.type(getInput(), 'A surprise')

    await pressButton('Start from my selections')

    expect(getInput()).toHaveDisplayValue('A surprise. It tasted dry.')
  })

  test('does not add the same sentence twice', async () => {
    await renderCommentInput({ value: 'It tasted dry.', selections: { sweetness: 2 } })

    await pressButton('Start from my selections')

    expect(getInput()).toHaveDisplayValue('It tasted dry.')
    expect(screen.getByRole('alert')).toHaveTextContent('Your selections are already in the comment.')
  })

  test('says what to do when nothing is selected', async () => {
    await renderCommentInput()

    await pressButton('Start from my selections')

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a color, an aroma or a taste first/)
  })
})

describe('length limit', () => {
  test('allows an insertion that reaches it exactly, counted in code points', async () => {
    const value = '🍈'.repeat(MAX_LONG_TEXT_LENGTH - ' crisp'.length)
    await renderCommentInput({ value })

    await pressButton('crisp')

    expect(getInput()).toHaveDisplayValue(`${value} crisp`)
  })

  test.each(['crisp', 'Start from my selections'])('refuses "%s" and says why', async name => {
    const value = 'a'.repeat(MAX_LONG_TEXT_LENGTH - 'crisp'.length)
    await renderCommentInput({ value, selections: { sweetness: 2 } })

    await pressButton(name)

    expect(getInput()).toHaveDisplayValue(value)
    expect(screen.getByRole('alert')).toHaveTextContent(TOO_LONG_NOTICE)
  })

  test('removes its notice when the comment changes', async () => {
    await renderCommentInput({ value: 'a'.repeat(MAX_LONG_TEXT_LENGTH) })
    await pressButton('crisp')

    await userEvent.clear(getInput())

    expect(screen.queryByText(TOO_LONG_NOTICE)).not.toBeOnTheScreen()
  })
})
