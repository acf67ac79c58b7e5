import type { evidenceColors } from '@/theme'
import type { EventFields } from '@/types/api'
import type { EventForm } from '../../hooks/useEventForm'

export interface GroupProps {
  form: EventForm
  /** The fields that are marked in an original. Each gets a bar in the same colour. */
  evidence?: Partial<Record<keyof typeof evidenceColors, boolean>>
  /** The event that the form would replace. Values that differ from it are highlighted. */
  previous?: EventFields | null
}
