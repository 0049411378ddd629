import { getTableLayout } from '../../app/components/compare/tableLayout'

test.each([
  [2, 1, { labelWidth: 88, isStacked: false, textVariant: 'label' }],
  [3, 1, { labelWidth: null, isStacked: false, textVariant: 'label' }],
  [4, 1, { labelWidth: null, isStacked: false, textVariant: 'caption' }],
  [2, 2, { labelWidth: null, isStacked: false, textVariant: 'caption' }],
  [4, 2, { labelWidth: null, isStacked: true, textVariant: 'label' }],
])('fits %i columns at font scale %i on a 360 dp phone', (columnCount, fontScale, expectedLayout) => {
  expect(getTableLayout({ tableWidth: 328, columnCount, fontScale })).toEqual(expectedLayout)
})
