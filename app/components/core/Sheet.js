import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SPACING } from '../../style/tokens'
import { IconButton } from './IconButton'
import { ModalSurface } from './ModalSurface'
import { Text } from './Text'

/**
 * A modal at the bottom edge, with a title and an optional `footer`. `children` bring their own scroll view. It is as
 * high as its content, or with `isFullHeight` as high as the screen allows, which a virtualized or searched list needs.
 */
export function Sheet({ isVisible, title, onDismiss, isFullHeight = false, footer, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <ModalSurface
      isVisible={isVisible}
      title={title}
      onDismiss={onDismiss}
      isBottomAligned
      style={[styles.surface, isFullHeight && styles.fullHeight]}
    >
      <View style={styles.header}>
        <Text variant='title' role='heading' numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon='close' label={t('common.close')} onPress={onDismiss} />
      </View>
      {children}
      <View style={[styles.footer, footer && [styles.divider, { borderColor: colors.outline }]]}>{footer}</View>
    </ModalSurface>
  )
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: SPACING.xl, borderTopRightRadius: SPACING.xl },
  fullHeight: { height: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  divider: { marginTop: SPACING.xs, borderTopWidth: 1 },
  title: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
})
