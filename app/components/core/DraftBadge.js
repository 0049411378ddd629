import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SPACING } from '../../style/tokens'
import { Text } from './Text'

export function DraftBadge() {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
      <Text variant='captionBold' color='primary'>
        {t('common.draft')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: SPACING.sm },
})
