import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

const ANDROID_BACKUP_STATEMENT = { key: 'androidBackup', icon: 'cloud-off-outline' }
const IOS_BACKUP_STATEMENT = { key: 'iosBackup', icon: 'cloud-outline' }

const STATEMENTS = [
  { key: 'storage', icon: 'lock-outline' },
  { key: 'photos', icon: 'image-outline' },
  Platform.OS === 'android' ? ANDROID_BACKUP_STATEMENT : IOS_BACKUP_STATEMENT,
  { key: 'export', icon: 'tray-arrow-up' },
]

export function PrivacyCard() {
  const { t } = useTranslation()

  return (
    <Card title={t('about.privacy.title')} style={styles.card}>
      {STATEMENTS.map(({ key, icon }) => (
        <View key={key} style={styles.statement}>
          <Icon name={icon} size={22} color='textMuted' />
          <Text style={styles.text}>{t(`about.privacy.${key}`)}</Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  statement: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
})
