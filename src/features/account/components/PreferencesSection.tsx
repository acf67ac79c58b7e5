import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import type { Me } from '@/types/api'
import { DateOrderRow } from './DateOrderRow'
import { DefaultCalendarRow } from './DefaultCalendarRow'
import { NotificationsRow } from './NotificationsRow'
import { TimeZoneRow } from './TimeZoneRow'

export const PreferencesSection = ({ me }: { me: Me }) => (
  <Section title="Preferences">
    <Card>
      <DefaultCalendarRow calendarId={me.defaultCalendarId} />
      <TimeZoneRow zone={me.timezone} />
      <DateOrderRow dateOrder={me.dateOrder} />
      <NotificationsRow isOn={me.notificationsOn} />
    </Card>
  </Section>
)
