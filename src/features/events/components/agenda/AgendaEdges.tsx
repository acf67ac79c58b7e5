// What an agenda shows before its first row and after its last.
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { getErrorMessage, OfflineError } from '@/api/errors'
import { Button } from '@/components/Button'
import { ErrorState } from '@/components/ErrorState'
import { Skeleton } from '@/components/Skeleton'
import { TextButton } from '@/components/TextButton'
import type { Agenda } from '../../hooks/useAgenda'
import { AgendaNote } from './AgendaNote'

const RetryNote = ({ error, pages }: { error: Error; pages: Agenda['pages'] }) => (
  <AgendaNote
    text={error instanceof OfflineError ? 'Connect to see more events.' : getErrorMessage(error)}>
    <TextButton
      label="Retry"
      variant="subheadStrong"
      isPending={pages.isLoading}
      onPress={pages.hasMore ? pages.loadMore : pages.refresh}
    />
  </AgendaNote>
)

export const PastEdge = ({ pastPages }: Pick<Agenda, 'pastPages'>) => {
  const { data, error, hasMore, isLoadingMore, loadMore } = pastPages
  if (error && (!data || hasMore)) {
    return <RetryNote error={error} pages={pastPages} />
  }
  if (!data) {
    return <Skeleton rowCounts={[1]} />
  }
  if (hasMore) {
    return (
      <Button
        label="Show earlier"
        variant="tinted"
        isCompact
        icon={ChevronUp}
        isPending={isLoadingMore}
        onPress={loadMore}
      />
    )
  }
  return data.length === 0 ? <AgendaNote text="No past events" /> : null
}

interface Props {
  agenda: Agenda
  /** Shown when there are no events from today on. */
  emptyState: ReactNode
}

export const UpcomingEdge = ({ agenda, emptyState }: Props) => {
  const { pages, rows, hasUpcomingRows, isDateSelected } = agenda
  if (pages.data && !pages.hasMore) {
    return hasUpcomingRows || isDateSelected ? null : emptyState
  }
  if (!pages.error) {
    return <Skeleton rowCounts={rows.length > 0 ? [1] : [2, 1]} />
  }
  return rows.length > 0 ? (
    <RetryNote error={pages.error} pages={pages} />
  ) : (
    <ErrorState error={pages.error} onRetry={pages.refresh} isRetrying={pages.isLoading} />
  )
}
