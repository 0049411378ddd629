import about from './about.json'
import backup from './backup.json'
import common from './common.json'
import compare from './compare.json'
import glossary from './glossary.json'
import guide from './guide.json'
import insights from './insights.json'
import photo from './photo.json'
import review from './review.json'
import sake from './sake.json'
import settings from './settings.json'
import vocabulary from './vocabulary.json'
import words from './words.json'

export const englishTranslation = {
  about,
  backup,
  common,
  compare,
  glossary,
  guide,
  insights,
  photo,
  review,
  sake,
  settings,
  vocabulary,
  words,
}
