import { useAction } from '@/api/useAction'
import { useServices } from '@/services'
import { Button } from './Button'

/** Opens the app's page in system settings, from a Banner about a denied permission. */
export const OpenSettingsButton = () => {
  const { links } = useServices()
  const openSettings = useAction({ perform: () => links.openSettings(), isAllowedOffline: true })
  return <Button label="Open Settings" variant="secondary" isCompact onPress={openSettings.run} />
}
