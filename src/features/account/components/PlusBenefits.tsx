import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Mail from 'lucide-react-native/icons/mail'
import Users from 'lucide-react-native/icons/users'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'

const BENEFITS = [
  { icon: Camera, title: 'Scan letters and flyers', subtitle: 'From the camera or your photos' },
  { icon: FileText, title: 'PDFs and screenshots', subtitle: 'Newsletters, bookings and chats' },
  {
    icon: CalendarDays,
    title: 'Unlimited calendars',
    subtitle: 'For school, clubs and family',
  },
  { icon: Mail, title: 'Unlimited emails', subtitle: 'No monthly limit' },
  { icon: Users, title: 'Invite co-owners', subtitle: 'Keep a calendar up to date together' },
]

export const PlusBenefits = () => (
  <Card>
    {BENEFITS.map(benefit => (
      <ListRow key={benefit.title} {...benefit} />
    ))}
  </Card>
)
