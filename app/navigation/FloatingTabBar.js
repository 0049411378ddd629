import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Icon } from '../components/core/Icon'
import { IconButton } from '../components/core/IconButton'
import { TabList } from '../components/core/TabList'
import { Text } from '../components/core/Text'
import { Touchable } from '../components/core/Touchable'
import { CORNER_RADIUS, FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, SPACING, TAB_BAR_HEIGHT } from '../style/tokens'

const TAB_ICONS = {
  SakeList: { selected: 'notebook', unselected: 'notebook-outline' },
  Insights: { selected: 'chart-scatter-plot', unselected: 'chart-scatter-plot' },
}

export function FloatingTabBar({ state, navigation, insets }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.md }]}>
      <View style={[styles.shadow, { backgroundColor: colors.surfaceRaised }]}>
        <TabList style={styles.tabs}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index
            const color = isSelected ? 'primary' : 'textMuted'
            const label = t(`common.tabs.${route.name}`)
            return (
              <Touchable
                key={route.key}
                role='tab'
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
              >
                <Icon name={TAB_ICONS[route.name][isSelected ? 'selected' : 'unselected']} size={22} color={color} />
                <Text
                  variant={isSelected ? 'captionBold' : 'caption'}
                  color={color}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {label}
                </Text>
              </Touchable>
            )
          })}
        </TabList>
      </View>
      <View style={[styles.addButtonShadow, { backgroundColor: colors.primary }]}>
        <IconButton
          icon='plus'
          size={28}
          color='onPrimary'
          label={t('sake.add')}
          onPress={() => navigation.navigate('SakeEdit')}
          style={styles.addButton}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  shadow: { flex: 1, maxWidth: 360, borderRadius: CORNER_RADIUS, boxShadow: FLOATING_SHADOW },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  addButtonShadow: { borderRadius: TAB_BAR_HEIGHT / 2, boxShadow: FLOATING_SHADOW },
  addButton: { width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT, borderRadius: TAB_BAR_HEIGHT / 2 },
})
