import { createContext, useContext, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { type Colors, darkColors, elevatedDarkColors, lightColors } from './colors'

/** True inside a sheet. */
export const ElevationContext = createContext(false)

export const useColors = (): Colors => {
  const isElevated = useContext(ElevationContext)
  const isDark = useColorScheme() === 'dark'
  if (!isDark) {
    return lightColors
  }
  return isElevated ? elevatedDarkColors : darkColors
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export const createStyleHook = <Styles>(createStyles: (colors: Colors) => Styles) =>
  function useStyles(): Styles {
    const colors = useColors()
    return useMemo(() => createStyles(colors), [colors])
  }
