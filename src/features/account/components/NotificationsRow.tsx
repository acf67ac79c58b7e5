import BellOff from 'lucide-react-native/icons/bell-off'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Separator } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { OpenSettingsButton } from '@/components/OpenSettingsButton'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/theme'
import { useNotificationPermission } from '../hooks/useNotificationPermission'
import { useUpdateMe } from '../hooks/useUpdateMe'

/** The switch is the account's setting. What follows it says when this phone still blocks them. */
export const NotificationsRow = ({ isOn }: { isOn: boolean }) => {
  const { permission, requestPermission } = useNotificationPermission()
  const updateMe = useUpdateMe()
  const [requestedValue, setRequestedValue] = useState(isOn)

  const changeSetting = async (notificationsOn: boolean) => {
    setRequestedValue(notificationsOn)
    const isSaved = await updateMe.run({ notificationsOn })
    if (isSaved && notificationsOn) {
      await requestPermission()
    }
  }

  return (
    <View>
      <SwitchRow
        label="Notifications"
        value={updateMe.isPending ? requestedValue : isOn}
        onValueChange={changeSetting}
        disabled={updateMe.isPending}
      />
      {isOn && permission === 'undetermined' && (
        <>
          <Separator />
          <ListRow title="Allow on this phone" color="action" onPress={requestPermission} />
        </>
      )}
      {isOn && permission === 'denied' && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            icon={BellOff}
            message="Notifications are turned off in your phone’s settings.">
            <OpenSettingsButton />
          </Banner>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
})
