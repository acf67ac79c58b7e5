import { useNavigation } from '@react-navigation/native'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useShowToast } from '@/store/AppContext'
import type { Me } from '@/types/api'
import { usePurchase } from '../hooks/usePurchase'
import { isAtEmailLimit } from '../utils/isAtEmailLimit'
import { UsageMeter } from './UsageMeter'

export const PlanSection = ({ me }: { me: Me }) => {
  const navigation = useNavigation()
  const showToast = useShowToast()
  const restore = usePurchase({
    kind: 'restore',
    onOutcome: ({ hasPlus, message }) => showToast({ message, isError: !hasPlus }),
  })
  const openUpgrade = () =>
    navigation.navigate('Upgrade', isAtEmailLimit(me) ? { reason: 'emails' } : undefined)

  return (
    <Section title="Plan">
      <Card>
        <UsageMeter me={me} />
        {me.tier === 'free' && (
          <ListRow
            title="Upgrade to Plus"
            color="action"
            isStrong
            hasChevron
            onPress={openUpgrade}
          />
        )}
        <ListRow
          title="Restore purchases"
          color="action"
          onPress={restore.run}
          isPending={restore.isPending}
        />
      </Card>
    </Section>
  )
}
