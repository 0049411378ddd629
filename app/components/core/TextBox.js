import { useState } from 'react'
import { Platform, StyleSheet, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '../../style/tokens'

/** A filled text input with optional `leading` and `trailing` elements. Other props go to the TextInput. */
export function TextBox({ label, hasError = false, leading, trailing, onBlur, onFocus, ...inputProps }) {
  const { colors, dark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const idleBorderColor = isFocused ? colors.primary : colors.surface

  return (
    <View
      style={[styles.box, { backgroundColor: colors.surface, borderColor: hasError ? colors.error : idleBorderColor }]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        // Android paints the highlight as given. iOS also uses this color for the cursor, and lightens it itself.
        selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoComplete='off'
        onFocus={() => {
          setIsFocused(true)
          onFocus?.()
        }}
        onBlur={() => {
          setIsFocused(false)
          onBlur?.()
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: CORNER_RADIUS },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    textAlignVertical: 'top',
  },
})
