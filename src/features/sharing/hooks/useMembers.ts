import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'

export const useMembers = (calendarId: string) =>
  useResource({
    key: ['members', calendarId],
    load: async api => {
      const params = { path: { calendar_id: calendarId } }
      return (await getData(api.GET('/calendars/{calendar_id}/members', { params }))).items
    },
  })
