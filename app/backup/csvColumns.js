import { TASTING_CRITERIA } from '../domain/criteria'
import { formatAroma, formatCriterionValue, formatPrefecture, formatTemperature, formatType } from '../domain/labels'
import { LABEL_NUMBER_RANGES } from '../domain/limits'

/** A translation takes far longer than a lookup, and a column repeats a few codes over thousands of rows. */
function cacheLabels(formatCode) {
  const labelsByCode = new Map()
  return code => {
    if (!labelsByCode.has(code)) labelsByCode.set(code, formatCode(code))
    return labelsByCode.get(code)
  }
}

/**
 * Returns `{ header, getValue({ sake, review }) }` for each column. An unset value is null, which leaves the cell
 * empty, and a number stays a number. A scale has one column for its word and one for its number.
 */
export function buildCsvColumns(t) {
  const listSeparator = t('common.listSeparator')

  function createColumn(header, recordType, field, formatCode) {
    const getLabel = formatCode ? cacheLabels(formatCode) : value => value

    function getValue(records) {
      const value = records[recordType][field]
      if (value === null) return null
      return Array.isArray(value) ? value.map(getLabel).join(listSeparator) : getLabel(value)
    }
    return { header, getValue }
  }

  const createSakeColumn = (field, formatCode) =>
    createColumn(t(`sake.field.${field}.label`), 'sake', field, formatCode)
  const createReviewColumn = (field, formatCode) => createColumn(t(`backup.csv.${field}`), 'review', field, formatCode)

  function createCriterionColumns({ field, kind }) {
    const label = t(`backup.csv.${field}`, { defaultValue: t(`vocabulary.criterion.${field}.label`) })
    if (kind === 'aromas') return [createColumn(label, 'review', field, code => formatAroma(t, code))]

    const wordColumn = createColumn(label, 'review', field, value => formatCriterionValue(t, field, value))
    if (kind === 'choice') return [wordColumn]
    return [wordColumn, createColumn(t('backup.csv.scaleNumber', { label }), 'review', field)]
  }

  return [
    createReviewColumn('tastedOn'),
    createSakeColumn('brandName'),
    createSakeColumn('type', type => formatType(t, type)),
    createSakeColumn('brewery'),
    createSakeColumn('prefecture', prefecture => formatPrefecture(t, prefecture)),
    createReviewColumn('temperature', temperature => formatTemperature(t, temperature)),
    ...['place', 'foodPairing', 'condition'].map(field => createReviewColumn(field)),
    ...TASTING_CRITERIA.flatMap(createCriterionColumns),
    createReviewColumn('comment'),
    createReviewColumn('status', status => t(`backup.csv.statusValue.${status}`)),
    createSakeColumn('brandNameReading'),
    createSakeColumn('styleCodes', code => t(`vocabulary.style.${code}`)),
    ...[...Object.keys(LABEL_NUMBER_RANGES), 'riceVariety', 'labelNotes'].map(field => createSakeColumn(field)),
  ]
}
