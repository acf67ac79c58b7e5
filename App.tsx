import type { ComponentProps } from 'react'
import { StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { AppNavigator } from '@/navigation/AppNavigator'
import type { Services } from '@/services'
import { AppProvider } from '@/store/AppProvider'
import { createStyleHook } from '@/theme'

interface Props {
  services: Services
  /** Lets the entry point navigate. */
  navigationRef?: ComponentProps<typeof AppNavigator>['ref']
}

export const App = ({ services, navigationRef }: Props) => {
  const styles = useStyles()
  const isDark = useColorScheme() === 'dark'
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <AppProvider services={services}>
          <AppNavigator ref={navigationRef} />
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
  }),
)
