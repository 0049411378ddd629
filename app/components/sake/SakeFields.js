import { memo } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useRepository } from '../../context/RepositoryContext'
import { getPrintedName } from '../../domain/labels'
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/limits'
import { LABEL_NUMBER_FIELDS } from '../../domain/sakeForm'
import { PREFECTURES, SAKE_TYPES } from '../../domain/vocabulary'
import { SPACING } from '../../style/tokens'
import { FieldHeader } from '../form/FieldHeader'
import { TextField } from '../form/TextField'
import { getFieldHeader } from './getFieldHeader'
import { LabelNumberField } from './LabelNumberField'
import { SakeSelectField } from './SakeSelectField'
import { StyleField } from './StyleField'

const PROPER_NAME_PROPS = { maxLength: MAX_SHORT_TEXT_LENGTH, autoCapitalize: 'words', autoCorrect: false }

function createOption(t, group, code) {
  return {
    value: code,
    label: t(`vocabulary.${group}.${code}`),
    detail: getPrintedName(t, group, code),
    keywords: code,
  }
}

/** The optional fields of Sake Edit. */
export const SakeFields = memo(function SakeFields() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const repository = useRepository()
  const { getValues, setValue } = useFormContext()

  async function fillPrefecture({ text: brewery }) {
    const prefecture = await repository.findBreweryPrefecture(brewery).catch(() => null)
    if (getValues('prefecture') === null) setValue('prefecture', prefecture)
  }

  return (
    <>
      <SakeSelectField
        name='type'
        options={SAKE_TYPES.map(code => ({
          ...createOption(t, 'type', code),
          description: t(`glossary.type.${code}.summary`),
        }))}
      />
      <TextField
        name='brewery'
        header={getFieldHeader(t, 'brewery')}
        suggestions={{ trigger: 'focus', onSelect: fillPrefecture }}
        {...PROPER_NAME_PROPS}
      />
      <SakeSelectField
        name='prefecture'
        options={PREFECTURES.map(code => createOption(t, 'prefecture', code))}
        searchPlaceholder={t('sake.edit.searchPrefecture')}
      />
      <TextField name='brandNameReading' header={getFieldHeader(t, 'brandNameReading')} {...PROPER_NAME_PROPS} />
      <StyleField />

      <View style={[styles.section, { borderColor: colors.outline }]}>
        <FieldHeader title={t('sake.edit.labelSection')} hint={t('sake.edit.labelSectionHint')} />
      </View>
      {LABEL_NUMBER_FIELDS.map(name => (
        <LabelNumberField key={name} name={name} />
      ))}
      <TextField
        name='riceVariety'
        header={getFieldHeader(t, 'riceVariety')}
        suggestions={{ trigger: 'focus' }}
        {...PROPER_NAME_PROPS}
      />
      <TextField
        name='labelNotes'
        header={getFieldHeader(t, 'labelNotes')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </>
  )
})

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xl, borderTopWidth: 1 },
})
