import type { Calendar } from '@/types/api'

/** A short label for a calendar that accepts no events, and undefined for any other. */
export const describeRestriction = ({ status, canEdit }: Calendar): string | undefined => {
  if (canEdit) {
    return undefined
  }
  return status === 'on_hold' ? 'On hold' : 'Read-only'
}
