import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatOrigin, formatType } from '../../domain/labels'
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { Text } from '../core/Text'
import { FactLink } from './FactLink'

export function SakeTitle({ sake }) {
  const { t } = useTranslation()
  const type = sake.type ? formatType(t, sake.type) : t('sake.detail.noType')
  const origin = formatOrigin(t, sake)
  const isStacked = useIsLargeText()

  return (
    <View>
      <Text variant='display' role='heading' selectable>
        {sake.brandName}
      </Text>
      {sake.brandNameReading && (
        <Text variant='label' color='textMuted'>
          {sake.brandNameReading}
        </Text>
      )}
      <View style={!isStacked && styles.facts}>
        <FactLink label={type} glossaryEntryId={sake.type ? `type.${sake.type}` : 'field.type'}>
          <Text variant={sake.type ? 'labelBold' : 'label'} color={sake.type ? 'primary' : 'textMuted'}>
            {type}
          </Text>
        </FactLink>
        {origin !== '' && (
          <FactLink
            label={origin}
            glossaryEntryId={sake.brewery ? 'field.brewery' : 'field.prefecture'}
            style={!isStacked && styles.origin}
          >
            <Text variant='label' color='textMuted'>
              {origin}
            </Text>
          </FactLink>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, marginVertical: -SPACING.sm },
  origin: { flex: 1, paddingVertical: (MIN_TOUCH_SIZE - TEXT_VARIANTS.label.lineHeight) / 2 },
})
