import { Platform, View } from 'react-native'

// React Native maps neither 'tab' nor 'tablist' to an iOS trait. VoiceOver finds tabs by their parent's tab bar trait.
const ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }

/** The parent of Touchables whose role is 'tab'. */
export function TabList(props) {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />
}
