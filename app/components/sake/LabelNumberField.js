import { useState } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { LABEL_NUMBER_RANGES } from '../../domain/limits'
import { appendLabelNote, getNumberErrorCode } from '../../domain/sakeForm'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { Field } from '../form/Field'
import { FieldAction } from '../form/FieldAction'
import { FieldError } from '../form/FieldError'
import { FieldTextBox } from '../form/FieldTextBox'
import { getFieldHeader } from './getFieldHeader'
import { SignControl } from './SignControl'

const EXAMPLES = { sakeMeterValue: '+3', acidity: '1.4', aminoAcidity: '1.2', alcoholPct: '15.5' }
const PERCENT_FIELDS = ['polishingRatio', 'alcoholPct']

export function LabelNumberField({ name }) {
  const { t } = useTranslation()
  const { getValues, setValue } = useFormContext()
  const { field, fieldState } = useController({ name })
  const { value, onChange } = field
  const [areNotesFull, setAreNotesFull] = useState(false)
  const header = getFieldHeader(t, name)
  const { min, max, step } = LABEL_NUMBER_RANGES[name]
  const errorCode = fieldState.error && getNumberErrorCode(name, fieldState.error)
  const errorMessage = errorCode && t(`sake.edit.errors.${errorCode}`, { min, max, example: EXAMPLES[name] })

  function keepAsLabelNote() {
    const note = t('sake.edit.labelNote', { label: header.title, text: value.trim() })
    const labelNotes = appendLabelNote(getValues('labelNotes'), note)
    setAreNotesFull(labelNotes === null)
    if (labelNotes === null) return
    setValue('labelNotes', labelNotes)
    setValue(name, '', { shouldValidate: true })
  }

  return (
    <Field {...header}>
      <FieldTextBox
        field={field}
        label={header.title}
        errorMessage={errorMessage}
        inputMode={step === 1 ? 'numeric' : 'decimal'}
        trailing={
          min < 0 ? (
            <SignControl text={value} onChangeText={onChange} />
          ) : (
            PERCENT_FIELDS.includes(name) && (
              <Text color='textMuted' aria-hidden style={styles.unit}>
                %
              </Text>
            )
          )
        }
      />
      {errorCode && (
        <>
          <FieldAction icon='note-plus-outline' label={t('sake.edit.keepAsLabelNote')} onPress={keepAsLabelNote} />
          <FieldError message={areNotesFull && t('sake.edit.labelNotesFull')} />
        </>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.lg },
})
