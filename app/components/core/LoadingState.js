import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

// Most loads finish within a frame or two, and a spinner would only flash.
const SPINNER_DELAY_MS = 250

export function LoadingState() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator size='large' color={colors.primary} aria-label={t('common.loading')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
