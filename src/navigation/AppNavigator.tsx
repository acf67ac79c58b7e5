import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationContainerRef,
  type RouteProp,
  type Theme,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { Ref } from 'react'
import { useColorScheme } from 'react-native'
import { CameraScreen } from '@/screens/CameraScreen'
import { EventDetailScreen } from '@/screens/EventDetailScreen'
import { EventEditorScreen } from '@/screens/EventEditorScreen'
import { OriginalScreen } from '@/screens/OriginalScreen'
import { ReviewDetailScreen } from '@/screens/ReviewDetailScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { UpgradeScreen } from '@/screens/UpgradeScreen'
import { useSession } from '@/store/AppContext'
import { useColors } from '@/theme'
import { getLargeTitleOptions, getModalOptions, useStackOptions } from './stackOptions'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

const useNavigationTheme = (): Theme => {
  const colors = useColors()
  return {
    ...(useColorScheme() === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.badge,
    },
  }
}

/** The focused tab's title, which labels the back button of a screen above the tabs. */
const getTabTitle = (route: RouteProp<RootStackParamList, 'Tabs'>) =>
  (getFocusedRouteNameFromRoute(route) ?? 'CalendarsTab').replace(/Tab$/, '')

interface Props {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>
}

export const AppNavigator = ({ ref }: Props) => {
  const isSignedIn = useSession().token !== null
  const theme = useNavigationTheme()
  const stackOptions = useStackOptions()
  return (
    <NavigationContainer ref={ref} theme={theme}>
      <Stack.Navigator screenOptions={stackOptions}>
        {isSignedIn ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={({ route }) => ({
                headerShown: false,
                title: getTabTitle(route),
                // Android mounts a centred title as a heading even when the header is hidden.
                headerTitleAlign: 'left',
              })}
            />
            <Stack.Screen
              name="ReviewDetail"
              component={ReviewDetailScreen}
              options={{ title: 'Review' }}
            />
            <Stack.Screen
              name="Camera"
              component={CameraScreen}
              options={{ presentation: 'fullScreenModal', headerShown: false }}
            />
            <Stack.Group screenOptions={getModalOptions}>
              <Stack.Screen
                name="EventDetail"
                component={EventDetailScreen}
                options={getLargeTitleOptions('Event')}
              />
              <Stack.Screen
                name="EventEditor"
                component={EventEditorScreen}
                options={{ title: 'Event' }}
              />
              <Stack.Screen name="Original" component={OriginalScreen} />
              <Stack.Screen
                name="Upgrade"
                component={UpgradeScreen}
                options={getLargeTitleOptions('Upgrade')}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: 'Sign in', headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
