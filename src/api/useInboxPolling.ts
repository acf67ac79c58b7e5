import { useEffect, useRef } from 'react'
import { useMe, usePendingReviews } from './resources'
import { useResourceCache } from './useResourceCache'

export const POLL_INTERVAL_MS = 10_000

/** Polls the account's counts, and reloads the lists when they show that an item has arrived. */
export const useInboxPolling = () => {
  const { invalidate } = useResourceCache()
  const me = useMe(POLL_INTERVAL_MS).data
  const page = usePendingReviews(POLL_INTERVAL_MS).firstPage
  const counts =
    me &&
    page &&
    [me.emailsProcessed, page.pendingCount, page.cardCount, page.processingCount].join()
  const previousCounts = useRef(counts)

  useEffect(() => {
    if (previousCounts.current !== undefined && previousCounts.current !== counts) {
      // Reviews reload too: an email counted after their poll may still be being read.
      invalidate(['calendars', 'events', 'sourceItems', 'reviews'])
    }
    previousCounts.current = counts
  }, [counts, invalidate])
}
