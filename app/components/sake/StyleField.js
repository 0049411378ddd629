import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { toggleItem } from '../../domain/arrays'
import { getPrintedName } from '../../domain/labels'
import { STYLE_CODES } from '../../domain/vocabulary'
import { Chip } from '../core/Chip'
import { ChipGroup } from '../core/ChipGroup'
import { Field } from '../form/Field'
import { getFieldHeader } from './getFieldHeader'

export function StyleField() {
  const { t } = useTranslation()
  const { value, onChange } = useController({ name: 'styleCodes' }).field

  return (
    <Field {...getFieldHeader(t, 'styleCodes')}>
      <ChipGroup>
        {STYLE_CODES.map(code => (
          <Chip
            key={code}
            role='checkbox'
            label={[t(`vocabulary.style.${code}`), getPrintedName(t, 'style', code)].filter(Boolean).join(' ')}
            isSelected={value.includes(code)}
            onPress={() => onChange(toggleItem(value, code))}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}
