import CheckCheck from 'lucide-react-native/icons/check-check'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'

const TITLE = 'Nothing to review.'

/** `isCompact` makes it one row, for when other lists share the screen. */
export const NothingToReview = ({ isCompact }: { isCompact: boolean }) =>
  isCompact ? (
    <Card>
      <ListRow icon={CheckCheck} title={TITLE} />
    </Card>
  ) : (
    <EmptyState
      icon={CheckCheck}
      title={TITLE}
      message="When we’re not sure about an email or a scan, it waits here for you to check."
    />
  )
