import { getData } from '@/api/client'
import { useAction } from '@/api/useAction'
import { useResourceCache } from '@/api/useResourceCache'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useShowToast } from '@/store/AppContext'
import { InboundAddressRow } from './InboundAddressRow'

export const ResetAddressSection = ({ address }: { address: string }) => {
  const { setData } = useResourceCache()
  const showToast = useShowToast()
  const reset = useAction({
    perform: api => getData(api.POST('/me/inbound-address')),
    onSuccess: me => {
      setData(['me'], me)
      showToast({ message: 'Your new address is ready' })
    },
  })
  const confirmReset = useConfirmedAction(reset, {
    title: 'Reset your address?',
    message: 'Emails sent to the old address will bounce. Update any forwarding rules that use it.',
    confirmLabel: 'Reset address',
  })

  return (
    <Section
      title="Forwarding address"
      footnote="Anyone who knows this address can send you events. Reset it if it gets unwanted mail.">
      <Card>
        <InboundAddressRow address={address} />
        <ListRow
          title="Reset address"
          color="danger"
          onPress={confirmReset}
          isPending={reset.isPending}
        />
      </Card>
    </Section>
  )
}
