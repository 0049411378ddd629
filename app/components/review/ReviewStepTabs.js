import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { REVIEW_STEPS } from '../../domain/criteria'
import { hasStepInput } from '../../domain/reviewForm'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { TabList } from '../core/TabList'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

const MARKER_SIZE = 26
const TAB_PADDING = 2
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
  useAnnouncement(t(`review.steps.${REVIEW_STEPS[stepIndex]}`))

  return (
    <TabList style={styles.tabs}>
      {REVIEW_STEPS.map((step, index) => {
        const isCurrent = index === stepIndex
        const label = t(`review.steps.${step}`)
        return (
          <View key={step} style={styles.step}>
            <Touchable
              role='tab'
              aria-label={label}
              aria-selected={isCurrent}
              accessibilityHint={inputFlags[index] ? t('review.stepHasInput') : undefined}
              onPress={() => onSelect(index)}
              style={styles.tab}
            >
              <Text
                variant={isCurrent ? 'captionBold' : 'caption'}
                color={isCurrent ? 'primary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
            {/* Outside the tab, because the number is not part of the tab's name. */}
            <StepMarker stepNumber={index + 1} isCurrent={isCurrent} hasInput={inputFlags[index]} />
          </View>
        )
      })}
    </TabList>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  step: { flex: 1 },
  tab: {
    alignItems: 'center',
    paddingTop: TAB_PADDING + MARKER_SIZE + SPACING.xs,
    paddingBottom: TAB_PADDING,
    borderRadius: CORNER_RADIUS,
  },
  marker: {
    position: 'absolute',
    top: TAB_PADDING,
    alignSelf: 'center',
    pointerEvents: 'none',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
