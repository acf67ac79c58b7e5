import CheckCheck from 'lucide-react-native/icons/check-check'
import type { usePendingReviews } from '@/api/resources'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { Footnote } from '@/components/Section'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import { groupReviews } from '../utils/groupReviews'
import { AnimatedItem } from './AnimatedItem'
import { ReviewGroupSection } from './ReviewGroupSection'

const EMPTY_TITLE = 'Nothing to review.'

interface Props {
  resource: ReturnType<typeof usePendingReviews>
  /** Other lists share the screen, so the empty state is only a row. */
  hasOtherContent: boolean
}

export const PendingReviews = ({ resource, hasOtherContent }: Props) => {
  const guardOnline = useOnlineGuard()
  const groups = groupReviews(resource.data ?? [])

  if (groups.length === 0) {
    return hasOtherContent ? (
      <Card>
        <ListRow icon={CheckCheck} title={EMPTY_TITLE} />
      </Card>
    ) : (
      <EmptyState
        icon={CheckCheck}
        title={EMPTY_TITLE}
        message="When we're not sure about an email or a scan, it waits here for you to check."
      />
    )
  }
  return (
    <>
      {groups.map((group, index) => {
        const isLast = index === groups.length - 1
        return (
          <AnimatedItem key={group.key}>
            <ReviewGroupSection group={group} isPartial={isLast && resource.hasMore} />
            {isLast && !resource.hasMore && <Footnote>Items wait here for 30 days.</Footnote>}
          </AnimatedItem>
        )
      })}
      {resource.hasMore && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          isPending={resource.isLoadingMore}
          onPress={guardOnline(resource.loadMore)}
        />
      )}
    </>
  )
}
