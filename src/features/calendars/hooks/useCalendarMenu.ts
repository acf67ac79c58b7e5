import { useNavigation } from '@react-navigation/native'
import { useAction } from '@/api/useAction'
import { useUpdateMe } from '@/features/account/hooks/useUpdateMe'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { CalendarsScreenProps } from '@/navigation/types'
import { type MenuAction, useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { Calendar } from '@/types/api'

type MenuKey = 'rename' | 'setDefault' | 'share' | 'remove'

const listActions = ({ role, isDefault, canEdit }: Calendar): MenuAction<MenuKey>[] => {
  const setDefault = {
    key: 'setDefault',
    label: 'Set as default',
    isDisabled: isDefault || !canEdit,
  } as const
  return role === 'owner'
    ? [
        { key: 'rename', label: 'Rename' },
        setDefault,
        { key: 'share', label: 'Share' },
        { key: 'remove', label: 'Delete', isDestructive: true },
      ]
    : [setDefault, { key: 'remove', label: 'Leave', isDestructive: true }]
}

const describeRemoval = ({ role, name, ownerEmail }: Calendar) =>
  role === 'owner'
    ? {
        title: `Delete “${name}”?`,
        message:
          'Its events and pending reviews will be deleted, and co-owners and subscribers will lose it. This can’t be undone.',
        confirmLabel: 'Delete',
      }
    : {
        title: `Leave “${name}”?`,
        message: `You won’t see its events again unless ${ownerEmail} invites you back.`,
        confirmLabel: 'Leave',
      }

export const useCalendarMenu = (calendar: Calendar, onRename: () => void) => {
  const navigation = useNavigation<CalendarsScreenProps<'CalendarDetail'>['navigation']>()
  const { dialogs, haptics } = useServices()
  const showToast = useShowToast()
  const guardOnline = useOnlineGuard()
  const updateMe = useUpdateMe()
  const { id, name, memberId } = calendar

  const remove = useAction({
    perform: api =>
      memberId
        ? api.DELETE('/calendars/{calendar_id}/members/{member_id}', {
            params: { path: { calendar_id: id, member_id: memberId } },
          })
        : api.DELETE('/calendars/{calendar_id}', { params: { path: { calendar_id: id } } }),
    invalidates: ['calendars', 'events', 'me', 'reviews', 'sourceItems'],
    onSuccess: () => {
      haptics.trigger('success')
      showToast({ message: memberId ? `You left ${name}` : `${name} deleted` })
      navigation.popTo('Calendars')
    },
  })

  const setDefault = async () => {
    const isConfirmed =
      calendar.role === 'owner' ||
      (await dialogs.confirm({
        title: `Send your emails to “${name}”?`,
        message: 'Everyone who shares it will see their events, and any email that needs review.',
        confirmLabel: 'Set as default',
      }))
    if (isConfirmed && (await updateMe.run({ defaultCalendarId: id }))) {
      showToast({ message: `Forwarded emails now go to ${name}` })
    }
  }

  const handlers: Record<MenuKey, () => void> = {
    rename: guardOnline(onRename),
    setDefault: guardOnline(setDefault),
    share: () => navigation.navigate('Share', { calendarId: id }),
    remove: useConfirmedAction(remove, describeRemoval(calendar)),
  }

  return {
    isPending: remove.isPending || updateMe.isPending,
    showMenu: async () => {
      const key = await dialogs.showMenu({ title: name, actions: listActions(calendar) })
      if (key) {
        handlers[key]()
      }
    },
  }
}
