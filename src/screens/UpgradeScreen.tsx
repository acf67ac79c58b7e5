import { useMe } from '@/api/resources'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { BrandHeader } from '@/features/account/components/BrandHeader'
import { PlusBenefits } from '@/features/account/components/PlusBenefits'
import { PurchaseControls } from '@/features/account/components/PurchaseControls'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { RootScreenProps, UpgradeReason } from '@/navigation/types'

const REASON_MESSAGES: Record<UpgradeReason, string> = {
  calendars: 'Free includes one calendar.\nPlus has room for all of them.',
  hold: 'Free includes one calendar.\nPlus makes them all active again.',
  emails: 'You’ve used this month’s emails.\nPlus has no limit.',
  scan: 'Scanning is part of Plus.\nTurn paper into events in a snap.',
  attachments: 'Free reads the text of an email.\nPlus reads its attachments too.',
  coOwners: 'Co-owners are part of Plus.\nRun a calendar together.',
}
const DEFAULT_MESSAGE = 'Every letter, every email,\nand as many calendars as you need.'
const SUCCESS_TITLE = 'You have Plus'

export const UpgradeScreen = ({ navigation, route }: RootScreenProps<'Upgrade'>) => {
  const hasPlus = useMe().data?.tier === 'plus'
  const reason = route.params?.reason
  useAnnouncement(hasPlus ? SUCCESS_TITLE : null)

  if (hasPlus) {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <BrandHeader
          title={SUCCESS_TITLE}
          message={'All of this is ready to use,\nand all your calendars are active.'}
        />
        <PlusBenefits />
      </Screen>
    )
  }
  return (
    <Screen footer={<PurchaseControls />}>
      <BrandHeader
        title="Letter Calendar Plus"
        message={reason ? REASON_MESSAGES[reason] : DEFAULT_MESSAGE}
      />
      <PlusBenefits />
    </Screen>
  )
}
