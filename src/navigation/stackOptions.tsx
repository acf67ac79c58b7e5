import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { HeaderTextButton } from '@/components/HeaderButtons'
import { useServices } from '@/services'
import { typography, useColors } from '@/theme'

/** The header shares the screen's background, as in the system's grouped lists. */
export const useStackOptions = (): NativeStackNavigationOptions => {
  const colors = useColors()
  const { renderHeader } = useServices()
  const { fontSize, fontWeight } = typography.bodyStrong
  return {
    header: renderHeader,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.action,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: colors.text, fontSize, fontWeight },
  }
}

/**
 * For a screen that shows its title in its content. Its empty `headerTitle` cannot label a back
 * button, so each screen that opens above it sets `headerBackTitle`.
 */
export const getLargeTitleOptions = (title: string): NativeStackNavigationOptions => ({
  title,
  headerTitle: '',
})

export const getModalOptions = ({
  navigation,
}: {
  navigation: { goBack: () => void }
}): NativeStackNavigationOptions => ({
  presentation: 'modal',
  headerBackVisible: false,
  headerLeft: () => <HeaderTextButton label="Close" onPress={() => navigation.goBack()} />,
})
