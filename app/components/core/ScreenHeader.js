import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../style/tokens'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** `onBack` adds a back arrow and `onClose` a cross. `actions` sit at the right, and `children` below the title. */
export function ScreenHeader({ title, onBack, onClose, actions, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <View style={{ backgroundColor: colors.surface, paddingTop: insets.top }}>
      <View style={styles.row}>
        {onBack && <IconButton icon='arrow-left' label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon='close' label={t('common.close')} onPress={onClose} />}
        <View style={[styles.title, !onBack && !onClose && styles.leadingTitle]}>
          {title && (
            <Text variant='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  leadingTitle: { paddingLeft: SPACING.md },
})
