import { useTranslation } from 'react-i18next'
import { formatTemperature } from '../../domain/labels'
import { CELSIUS_BY_TEMPERATURE, getTemperatureGroup, TEMPERATURES } from '../../domain/vocabulary'
import { useSelectionField } from '../../hooks/useSelectionField'
import { Text } from '../core/Text'
import { Field } from '../form/Field'
import { ChoiceTiles } from './ChoiceTiles'

const FIGURE_COLORS = { chilled: 'chart', warmed: 'primary' }

export function TemperatureInput() {
  const { t } = useTranslation()
  const { value, select } = useSelectionField('temperature', 'unknown')
  const title = t('review.field.temperature.label')

  const tiles = TEMPERATURES.map(temperature => {
    const celsius = CELSIUS_BY_TEMPERATURE[temperature]
    return {
      value: temperature,
      label: t(`vocabulary.temperature.${temperature}`),
      accessibleLabel: formatTemperature(t, temperature),
      art: (
        <Text variant='heading' color={FIGURE_COLORS[getTemperatureGroup(temperature)] ?? 'textMuted'}>
          {celsius ? `${celsius}°C` : '?'}
        </Text>
      ),
    }
  })

  return (
    <Field title={title} hint={t('review.field.temperature.hint')} glossaryEntryId='field.temperature'>
      <ChoiceTiles title={title} options={tiles} selectedValue={value} onSelect={select} />
    </Field>
  )
}
