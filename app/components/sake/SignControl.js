import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { getTextSign, replaceTextSign } from '../../domain/labelNumber'
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'

const SIGNS = [
  { sign: '+', icon: 'plus', labelKey: 'sake.edit.positiveSign' },
  { sign: '-', icon: 'minus', labelKey: 'sake.edit.negativeSign' },
]

/** Sets the sign of the number in `text`, because the decimal keypad has no minus key. */
export function SignControl({ text, onChangeText }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View role='radiogroup' aria-label={t('sake.edit.sign')} style={styles.control}>
      {SIGNS.map(({ sign, icon, labelKey }) => {
        const isSelected = getTextSign(text) === sign
        return (
          <Touchable
            key={sign}
            role='radio'
            aria-label={t(labelKey)}
            aria-checked={isSelected}
            onPress={() => onChangeText(replaceTextSign(text, sign))}
            style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.outline }]}
          >
            <Icon name={icon} size={20} color={isSelected ? 'onPrimary' : 'text'} />
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignSelf: 'stretch', gap: 1, borderRadius: CORNER_RADIUS - 1, overflow: 'hidden' },
  option: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
})
