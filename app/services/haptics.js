import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics'
import { Platform } from 'react-native'

export const haptics = {
  /** Android's view haptics follow the system setting and, unlike selectionAsync, need no VIBRATE permission. */
  playSelection() {
    const feedback =
      Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync()
    feedback.catch(error => console.warn('Haptic feedback failed', error))
  },
}
