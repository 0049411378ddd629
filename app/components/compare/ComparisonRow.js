import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatReviewName } from '../../domain/comparisonText'
import { isCriterionSet } from '../../domain/criteria'
import { formatAroma, formatCriterionValue } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { ScaleBar } from '../core/ScaleBar'
import { Text } from '../core/Text'
import { TableRow } from './TableRow'

function formatSpokenValue(t, row, review) {
  if (!isCriterionSet(review, row)) return t('vocabulary.notNoted')
  if (row.kind !== 'aromas') return formatCriterionValue(t, row.field, review[row.field])

  const formatCode = code =>
    row.differingAromaCodes.includes(code)
      ? t('compare.table.differingAroma', { aroma: formatAroma(t, code) })
      : formatAroma(t, code)
  return review.aromaCodes.map(formatCode).join(t('common.listSeparator'))
}

// Each name is its own Text, because a Japanese line would otherwise break inside a name.
function AromaList({ aromaCodes, differingAromaCodes, variant }) {
  const { t } = useTranslation()

  return (
    <View style={styles.aromas}>
      {aromaCodes.map((code, index) => {
        const isDiffering = differingAromaCodes.includes(code)
        return (
          <Text key={code} variant={variant} style={styles.aroma}>
            <Text variant={isDiffering ? `${variant}Bold` : variant} style={isDiffering && styles.differingAroma}>
              {formatAroma(t, code)}
            </Text>
            {index < aromaCodes.length - 1 && t('common.listSeparator')}
          </Text>
        )
      })}
    </View>
  )
}

function CellValue({ row, review, variant }) {
  const { t } = useTranslation()

  if (!isCriterionSet(review, row)) {
    return (
      <Text variant={variant} color='textMuted'>
        {t('vocabulary.notNoted')}
      </Text>
    )
  }
  if (row.kind === 'aromas') {
    return <AromaList aromaCodes={review.aromaCodes} differingAromaCodes={row.differingAromaCodes} variant={variant} />
  }
  return (
    <>
      {row.kind === 'scale' && <ScaleBar value={review[row.field]} style={styles.bar} />}
      <Text variant={variant}>{formatCriterionValue(t, row.field, review[row.field])}</Text>
    </>
  )
}

/** One of buildComparisonRows' rows. A screen reader reads it as a whole, with each value after its review. */
export function ComparisonRow({ row, reviews, layout }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const label = t(`vocabulary.criterion.${row.field}.label`)
  const spokenParts = [
    row.isDifferent ? t('compare.table.differingRow', { label }) : label,
    ...reviews.map(review =>
      t('compare.table.cell', { review: formatReviewName(t, review), value: formatSpokenValue(t, row, review) }),
    ),
  ]

  return (
    <TableRow
      accessible
      role='group'
      aria-label={spokenParts.join('. ')}
      layout={layout}
      style={row.isDifferent && { backgroundColor: colors.primaryContainer }}
      label={
        <View style={styles.label}>
          <Text variant={layout.labelWidth === null ? 'labelBold' : 'label'} color='textMuted' style={styles.labelText}>
            {label}
          </Text>
          {row.isDifferent && <Icon name='not-equal-variant' size={14} color='primary' />}
        </View>
      }
      reviews={reviews}
      renderCell={review => (
        <>
          {layout.isStacked && (
            <Text variant='captionBold' color='textMuted'>
              {formatReviewName(t, review)}
            </Text>
          )}
          <CellValue row={row} review={review} variant={layout.textVariant} />
        </>
      )}
    />
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  labelText: { flexShrink: 1 },
  bar: { marginTop: 6, marginRight: SPACING.sm, marginBottom: SPACING.xs },
  aromas: { flexDirection: 'row', flexWrap: 'wrap' },
  aroma: { maxWidth: '100%' },
  differingAroma: { textDecorationLine: 'underline' },
})
