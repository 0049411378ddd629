import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextBox } from './TextBox'

export function SearchBox({ value, placeholder, onChangeText }) {
  const { t } = useTranslation()

  return (
    <TextBox
      label={t('common.search')}
      role='searchbox'
      value={value}
      placeholder={placeholder}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      leading={
        <View style={styles.icon}>
          <Icon name='magnify' size={22} color='textMuted' />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon='close'
            size={20}
            color='textMuted'
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
})
