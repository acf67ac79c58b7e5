import { useMe } from '@/api/resources'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import { Skeleton } from '@/components/Skeleton'
import { InboundAddressRow } from '@/features/account/components/InboundAddressRow'
import { PlanSection } from '@/features/account/components/PlanSection'
import { PreferencesSection } from '@/features/account/components/PreferencesSection'
import { useSignOut } from '@/features/account/hooks/useSignOut'
import type { SettingsScreenProps } from '@/navigation/types'
import { useSession } from '@/store/AppContext'

export const SettingsScreen = ({ navigation }: SettingsScreenProps<'Settings'>) => {
  const meResource = useMe()
  const { account } = useSession()
  const signOut = useSignOut()
  return (
    <Screen title="Settings" resource={meResource}>
      <ResourceView resource={meResource} skeleton={<Skeleton rowCounts={[1, 2, 3]} />}>
        {me => (
          <>
            <Section title="Forward emails to">
              <Card>
                <InboundAddressRow address={me.inboundAddress} />
              </Card>
            </Section>
            <PlanSection me={me} />
            <PreferencesSection me={me} />
          </>
        )}
      </ResourceView>
      <Card>
        <ListRow
          title="Account"
          value={account?.email}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow title="Sign out" color="danger" onPress={signOut} />
      </Card>
    </Screen>
  )
}
