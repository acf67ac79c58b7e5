import CirclePause from 'lucide-react-native/icons/circle-pause'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import type { Calendar } from '@/types/api'

// "On hold:" in "On hold: Free includes one calendar."
const LEAD_IN_PATTERN = /^([^:]+:) (.+)$/

interface Props {
  calendar: Calendar
  children?: ReactNode
}

/** Says why a calendar's events cannot be changed. Renders nothing if they can. */
export const ReadOnlyBanner = ({ calendar, children }: Props) => {
  const reason = calendar.readOnlyReason
  if (!reason) {
    return null
  }
  const [, title, message = reason] = LEAD_IN_PATTERN.exec(reason) ?? []
  const icon = calendar.role === 'owner' ? CirclePause : Lock
  return (
    <Banner tone="warning" icon={icon} title={title} message={message}>
      {children}
    </Banner>
  )
}
