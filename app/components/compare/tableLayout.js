import { SPACING } from '../../style/tokens'

const LABEL_COLUMN_WIDTH = 88
export const COLUMN_GAP = SPACING.sm
export const ROW_PADDING = SPACING.sm

// The width that the longest scale word, "Pronounced", needs in each text variant at the default text size.
const MIN_COLUMN_WIDTHS = { label: 84, caption: 66 }

/**
 * Returns the roomiest layout in which `columnCount` columns stay readable in `tableWidth` at `fontScale`, so that the
 * table never scrolls sideways: labels in their own column, labels above the cells, or the cells stacked.
 */
export function getTableLayout({ tableWidth, columnCount, fontScale }) {
  const labelWidth = LABEL_COLUMN_WIDTH * fontScale
  const cellsWidth = tableWidth - 2 * ROW_PADDING - (columnCount - 1) * COLUMN_GAP
  const canFit = (width, variant) => width / columnCount >= MIN_COLUMN_WIDTHS[variant] * fontScale

  if (canFit(cellsWidth - labelWidth - COLUMN_GAP, 'label'))
    return { labelWidth, isStacked: false, textVariant: 'label' }
  if (canFit(cellsWidth, 'label')) return { labelWidth: null, isStacked: false, textVariant: 'label' }
  if (canFit(cellsWidth, 'caption')) return { labelWidth: null, isStacked: false, textVariant: 'caption' }
  return { labelWidth: null, isStacked: true, textVariant: 'label' }
}
