import { AppText } from '@/components/AppText'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { Outcome } from '@/types/api'
import { useOpenOutcome } from '../hooks/useOpenOutcome'
import { formatStart } from '../utils/describeReview'
import { SOURCE_KINDS } from '../utils/sourceKinds'
import { ItemRow } from './ItemRow'

/** An event that needed no review: it was added, or was there already. */
export const OutcomeRow = ({ outcome }: { outcome: Outcome }) => {
  const { fields, kind, message, source, createdAt } = outcome
  const start = formatStart(fields, useDateFormat())
  const isAdded = kind === 'added'
  return (
    <ItemRow
      icon={SOURCE_KINDS[source.kind].icon}
      tone={isAdded ? 'success' : 'neutral'}
      title={fields.title}
      subtitle={start}
      note={
        <AppText variant="caption" color={isAdded ? 'success' : 'textSecondary'} numberOfLines={2}>
          {message}
        </AppText>
      }
      receivedAt={createdAt}
      aria-label={`${fields.title}, ${start}, ${message}`}
      onPress={useOpenOutcome(outcome)}
    />
  )
}
