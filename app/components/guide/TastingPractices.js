import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

const ICON_BY_PRACTICE = { sip: 'silverware-spoon', spit: 'pail-outline', water: 'cup-water' }

export function TastingPractices() {
  const { t } = useTranslation()

  return (
    <Card title={t('guide.preparation.title')} backgroundColor='primaryContainer'>
      {Object.entries(ICON_BY_PRACTICE).map(([practice, icon]) => (
        <View key={practice} style={styles.row}>
          <Icon name={icon} size={20} color='primary' />
          <Text variant='label' style={styles.text}>
            {t(`guide.preparation.${practice}`)}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
})
