import type { ComponentType } from 'react'
import { AppRegistry } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { name as appName } from '../../../app.json'
import type { Services } from '../types'
import { ActionMenuHost } from './ActionMenuHost'

/** Registers `App` as the root view, beside the views that the native services draw. */
export const registerApp = (App: ComponentType<{ services: Services }>, services: Services) => {
  const Root = () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
      <ActionMenuHost />
    </SafeAreaProvider>
  )
  AppRegistry.registerComponent(appName, () => Root)
}
