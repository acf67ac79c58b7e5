import { useNavigation } from '@react-navigation/native'
import { getData } from '@/api/client'
import { hasStatus } from '@/api/errors'
import { useCalendars } from '@/api/resources'
import { useAction } from '@/api/useAction'
import { Sheet } from '@/components/Sheet'
import { useServices } from '@/services'
import type { Calendar } from '@/types/api'
import { suggestColor } from '../utils/calendarColors'
import { CalendarForm, type CalendarValues } from './CalendarForm'

interface Props {
  isVisible: boolean
  onClose: () => void
  onCreated?: (calendar: Calendar) => void
}

export const NewCalendarSheet = ({ isVisible, onClose, onCreated }: Props) => {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const calendars = useCalendars().data
  const create = useAction({
    perform: (api, body: CalendarValues) => getData(api.POST('/calendars', { body })),
    invalidates: ['calendars', 'me'],
    errorDisplay: 'inline',
    onSuccess: calendar => {
      haptics.trigger('success')
      onCreated?.(calendar)
      onClose()
    },
    onError: error => hasStatus(error, 402) && onClose(),
  })

  const handleClosed = () => {
    if (hasStatus(create.error, 402)) {
      navigation.navigate('Upgrade', { reason: 'calendars' })
    }
    create.clearError()
  }

  return (
    <Sheet isVisible={isVisible} title="New calendar" onClose={onClose} onClosed={handleClosed}>
      <CalendarForm
        initialValues={{ name: '', color: suggestColor(calendars) }}
        submitLabel="Create calendar"
        save={create}
      />
    </Sheet>
  )
}
