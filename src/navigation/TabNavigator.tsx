import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Inbox from 'lucide-react-native/icons/inbox'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme'
import { SessionTasks } from './SessionTasks'
import { CalendarsStack, ReviewStack, ScanStack, SettingsStack } from './tabStacks'
import type { TabParamList } from './types'
import { useReviewTabOptions } from './useReviewTabOptions'

const Tabs = createBottomTabNavigator<TabParamList>()

const getTabOptions = (title: string, Icon: LucideIcon): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
})

export const TabNavigator = () => {
  const colors = useColors()
  const reviewTabOptions = useReviewTabOptions()
  return (
    <>
      <SessionTasks />
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          // The bar has a fixed height, which larger labels would overflow.
          tabBarAllowFontScaling: false,
          tabBarIconStyle: styles.icon,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarActiveTintColor: colors.action,
          tabBarInactiveTintColor: colors.textSecondary,
        }}>
        <Tabs.Screen
          name="CalendarsTab"
          component={CalendarsStack}
          options={getTabOptions('Calendars', CalendarDays)}
        />
        <Tabs.Screen
          name="ReviewTab"
          component={ReviewStack}
          options={{ ...getTabOptions('Review', Inbox), ...reviewTabOptions }}
        />
        <Tabs.Screen
          name="ScanTab"
          component={ScanStack}
          options={getTabOptions('Scan', ScanLine)}
        />
        <Tabs.Screen
          name="SettingsTab"
          component={SettingsStack}
          options={getTabOptions('Settings', Settings)}
        />
      </Tabs.Navigator>
    </>
  )
}

const styles = StyleSheet.create({
  icon: { height: 25 },
  label: { flexShrink: 0, fontSize: 11, lineHeight: 14 },
})
