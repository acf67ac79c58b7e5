import { useMe } from '@/api/resources'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import { DeleteAccountSection } from '@/features/account/components/DeleteAccountSection'
import { ExportSection } from '@/features/account/components/ExportSection'
import { ResetAddressSection } from '@/features/account/components/ResetAddressSection'
import { useWebPage } from '@/features/account/hooks/useWebPage'

export const AccountScreen = () => {
  const meResource = useMe()
  const passwordReset = useWebPage('passwordResetUrl')
  return (
    <Screen resource={meResource}>
      <ResourceView resource={meResource}>
        {me => (
          <>
            <Section title="Sign-in">
              <Card>
                <ListRow title="Email" value={me.email} />
                <ListRow
                  title="Reset password"
                  onPress={passwordReset.run}
                  isPending={passwordReset.isPending}
                />
              </Card>
            </Section>
            <ResetAddressSection address={me.inboundAddress} />
            <ExportSection />
            <DeleteAccountSection />
          </>
        )}
      </ResourceView>
    </Screen>
  )
}
