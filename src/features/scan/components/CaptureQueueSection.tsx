import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { useCaptureQueue } from '@/store/AppContext'
import type { Calendar } from '@/types/api'
import { QueuedCaptureRow } from './QueuedCaptureRow'

/** The scans that the server does not have yet. Renders nothing without any. */
export const CaptureQueueSection = ({ calendars }: { calendars: Calendar[] }) => {
  const { captures } = useCaptureQueue()
  if (captures.length === 0) {
    return null
  }
  return (
    <Section title="Not sent yet">
      <Card>
        {captures.map(capture => (
          <QueuedCaptureRow key={capture.idempotencyKey} capture={capture} calendars={calendars} />
        ))}
      </Card>
    </Section>
  )
}
