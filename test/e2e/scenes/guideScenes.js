import { getGlossaryEntry } from '../../../app/domain/glossary'
import { MAX_LONG_TEXT_LENGTH } from '../../../app/domain/limits'
import { clickButton, clickControl, launchApp } from '../previewActions'
import { clickScalePoint, getTextBox, openNewReview } from '../screenActions'

async function openGuide({ page, t }) {
  await launchApp(page)
  await clickButton(page, t('sake.list.openGuide'))
  await page.getByText(t('guide.intro')).waitFor()
}

async function openGlossary({ page, t }, query = '') {
  await openGuide({ page, t })
  await clickButton(page, t('guide.closing.openGlossary'))
  await page.getByPlaceholder(t('glossary.searchPlaceholder')).fill(query)
}

async function openEntry({ page, t }, entryId) {
  const { japanese, summary, body } = getGlossaryEntry(t, entryId)
  await openGlossary({ page, t }, japanese)
  await page.getByRole('button', { name: summary }).click()
  await page.getByText(body).waitFor()
}

export const GUIDE_SCENES = [
  { name: 'guide', hasLongContent: true, open: openGuide },
  { name: 'glossary', hasLongContent: true, open: context => openGlossary(context) },
  { name: 'glossary-search', open: context => openGlossary(context, 'ginjo') },
  { name: 'glossary-no-results', open: context => openGlossary(context, 'tequila') },
  { name: 'glossary-entry-values', hasLongContent: true, open: context => openEntry(context, 'field.type') },
  { name: 'glossary-entry-choice', open: context => openEntry(context, 'criterion.hue') },
  { name: 'glossary-entry-scale', open: context => openEntry(context, 'criterion.umami') },
  {
    name: 'glossary-entry-related',
    async open({ page, t }) {
      await openEntry({ page, t }, 'style.kimoto')
      await clickButton(page, t('glossary.explain', { term: t('glossary.term.yeastStarter.title') }))
    },
  },
  {
    name: 'words-from-selections',
    async open(context) {
      const { page, t } = context
      await openNewReview(context, 'taste')
      await clickScalePoint(context, 'sweetness', 2)
      await clickScalePoint(context, 'umami', 4)
      await clickScalePoint(context, 'aftertaste', 5)
      await clickControl(page, 'tab', t('review.steps.comment'))
      await clickButton(page, t('words.describe'))
    },
  },
  {
    name: 'words-too-long',
    async open(context) {
      const { page, t } = context
      await openNewReview(context, 'comment')
      await getTextBox(page, t('review.field.comment.label')).fill(
        t('guide.intro').repeat(50).slice(0, MAX_LONG_TEXT_LENGTH),
      )
      await clickButton(page, t('words.groups.general.word.0'))
      await page.getByRole('alert').waitFor()
    },
  },
]
