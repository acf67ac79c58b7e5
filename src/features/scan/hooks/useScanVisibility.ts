import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext } from 'react'

/** Returns a function that tells whether the Scan screen is the current one when it is called. */
export const useScanVisibility = () => {
  const navigationContainer = useContext(NavigationContainerRefContext)
  return () => navigationContainer?.getCurrentRoute()?.name === 'Scan'
}
