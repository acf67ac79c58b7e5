import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { AccountScreen } from '@/screens/AccountScreen'
import { CalendarDetailScreen } from '@/screens/CalendarDetailScreen'
import { CalendarsScreen } from '@/screens/CalendarsScreen'
import { ReviewScreen } from '@/screens/ReviewScreen'
import { ScanScreen } from '@/screens/ScanScreen'
import { SearchScreen } from '@/screens/SearchScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { ShareScreen } from '@/screens/ShareScreen'
import { getLargeTitleOptions, useStackOptions } from './stackOptions'
import type {
  CalendarsStackParamList,
  ReviewStackParamList,
  ScanStackParamList,
  SettingsStackParamList,
} from './types'

const Calendars = createNativeStackNavigator<CalendarsStackParamList>()
const Review = createNativeStackNavigator<ReviewStackParamList>()
const Scan = createNativeStackNavigator<ScanStackParamList>()
const Settings = createNativeStackNavigator<SettingsStackParamList>()

export const CalendarsStack = () => (
  <Calendars.Navigator screenOptions={useStackOptions()}>
    <Calendars.Screen
      name="Calendars"
      component={CalendarsScreen}
      options={getLargeTitleOptions('Calendars')}
    />
    <Calendars.Screen
      name="CalendarDetail"
      component={CalendarDetailScreen}
      options={{ ...getLargeTitleOptions('Calendar'), headerBackTitle: 'Calendars' }}
    />
    <Calendars.Screen name="Share" component={ShareScreen} />
    <Calendars.Screen
      name="Search"
      component={SearchScreen}
      options={{ headerBackTitle: 'Calendars' }}
    />
  </Calendars.Navigator>
)

export const ReviewStack = () => (
  <Review.Navigator screenOptions={useStackOptions()}>
    <Review.Screen
      name="Review"
      component={ReviewScreen}
      options={getLargeTitleOptions('Review')}
    />
  </Review.Navigator>
)

export const ScanStack = () => (
  <Scan.Navigator screenOptions={useStackOptions()}>
    <Scan.Screen name="Scan" component={ScanScreen} options={getLargeTitleOptions('Scan')} />
  </Scan.Navigator>
)

export const SettingsStack = () => (
  <Settings.Navigator screenOptions={useStackOptions()}>
    <Settings.Screen
      name="Settings"
      component={SettingsScreen}
      options={getLargeTitleOptions('Settings')}
    />
    <Settings.Screen
      name="Account"
      component={AccountScreen}
      options={{ headerBackTitle: 'Settings' }}
    />
  </Settings.Navigator>
)
