import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { LaunchPrompts } from '../components/launch/LaunchPrompts'
import { InsightsScreen } from '../screens/InsightsScreen'
import { SakeListScreen } from '../screens/SakeListScreen'
import { FloatingTabBar } from './FloatingTabBar'

const Tab = createBottomTabNavigator()

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <FloatingTabBar {...props} />}>
        <Tab.Screen name='SakeList' component={SakeListScreen} />
        <Tab.Screen name='Insights' component={InsightsScreen} />
      </Tab.Navigator>
      <LaunchPrompts />
    </>
  )
}
