import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that the system covers at the bottom of the screen: 0 above the tab bar. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  return hasTabBar ? 0 : bottom
}
