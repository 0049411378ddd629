import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SCALE_VALUES } from '../../domain/criteria'
import { formatCriterionValue } from '../../domain/labels'
import { useSelectionField } from '../../hooks/useSelectionField'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CriterionField } from './CriterionField'

const END_VALUES = [SCALE_VALUES[0], SCALE_VALUES.at(-1)]

/** Five tap targets rather than a slider, so that scrolling cannot change the value. */
export function ScaleInput({ criterion: { field } }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { value, select } = useSelectionField(field)
  const title = t(`vocabulary.criterion.${field}.title`)
  const getWord = scaleValue => formatCriterionValue(t, field, scaleValue)

  return (
    <CriterionField field={field} valueText={value && getWord(value)}>
      <View role='radiogroup' aria-label={title} style={styles.points}>
        {SCALE_VALUES.map(scaleValue => {
          const isSelected = scaleValue === value
          const dotSize = 5 + scaleValue * 3
          const dotStyle = isSelected
            ? { backgroundColor: colors.onPrimary }
            : { backgroundColor: colors.textMuted, opacity: 0.75 }
          return (
            <Touchable
              key={scaleValue}
              role='radio'
              aria-label={t('review.scalePoint', { title, value: scaleValue, word: getWord(scaleValue) })}
              aria-checked={isSelected}
              onPress={() => select(scaleValue)}
              style={[styles.point, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
            >
              <View style={[{ width: dotSize, height: dotSize, borderRadius: dotSize / 2 }, dotStyle]} />
            </Touchable>
          )
        })}
      </View>
      <View aria-hidden style={styles.endLabels}>
        {END_VALUES.map(endValue => (
          <Text key={endValue} variant='caption' color='textMuted'>
            {getWord(endValue)}
          </Text>
        ))}
      </View>
    </CriterionField>
  )
}

const styles = StyleSheet.create({
  points: { flexDirection: 'row', gap: 6 },
  point: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  endLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.xs },
})
