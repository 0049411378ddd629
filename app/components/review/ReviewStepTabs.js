import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { REVIEW_STEPS } from '../../domain/criteria'
import { hasStepInput } from '../../domain/reviewForm'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

const MARKER_SIZE = 26
// Five labels share the width of a small phone.
const MAX_LABEL_FONT_SCALE = 1.2

function StepMarker({ stepNumber, isCurrent, hasInput }) {
  const { colors } = useTheme()
  const isChecked = hasInput && !isCurrent
  const idleColor = isChecked ? colors.textMuted : colors.outline

  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: isCurrent ? colors.primary : idleColor }]}>
      {isChecked ? (
        <Icon name='check' size={16} color='background' />
      ) : (
        <Text variant='labelBold' color={isCurrent ? 'onPrimary' : 'text'} allowFontScaling={false}>
          {stepNumber}
        </Text>
      )}
    </View>
  )
}

/** A step that has input shows a check mark in place of its number. */
export function ReviewStepTabs({ stepIndex, onSelect }) {
  const { t } = useTranslation()
  const inputFlags = useWatch({ compute: values => REVIEW_STEPS.map(step => hasStepInput(values, step)) })

  return (
    <View role='tablist' style={styles.tabs}>
      {REVIEW_STEPS.map((step, index) => {
        const isCurrent = index === stepIndex
        const label = t(`review.steps.${step}`)
        return (
          <Touchable
            key={step}
            role='tab'
            aria-label={label}
            aria-selected={isCurrent}
            accessibilityHint={inputFlags[index] ? t('review.stepHasInput') : undefined}
            onPress={() => onSelect(index)}
            style={styles.tab}
          >
            <StepMarker stepNumber={index + 1} isCurrent={isCurrent} hasInput={inputFlags[index]} />
            <Text
              variant={isCurrent ? 'captionBold' : 'caption'}
              color={isCurrent ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: 2, borderRadius: CORNER_RADIUS },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
