import CirclePause from 'lucide-react-native/icons/circle-pause'
import FileX from 'lucide-react-native/icons/file-x'
import { useStore } from 'zustand'
import { Banner } from '@/components/Banner'
import { getDefaultCalendar } from '@/features/calendars/utils/getDefaultCalendar'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppContext } from '@/store/AppContext'
import type { Calendar, Me } from '@/types/api'
import { CaptureQueueSection } from './CaptureQueueSection'
import { ScanChoices } from './ScanChoices'
import { ScanTargetRow } from './ScanTargetRow'
import { ScanUpgradeCard } from './ScanUpgradeCard'

interface Props {
  me: Me
  calendars: Calendar[]
  /** Null until the user picks a calendar. */
  chosenCalendarId: string | null
  onChooseCalendar: (calendarId: string) => void
}

export const ScanStart = ({ me, calendars, chosenCalendarId, onChooseCalendar }: Props) => {
  const fileError = useStore(useAppContext().scanStore, state => state.fileError)
  const target =
    calendars.find(({ id }) => id === chosenCalendarId) ?? getDefaultCalendar(calendars)
  const refusal = target && !target.canEdit ? (target.holdReason ?? target.readOnlyReason) : null
  const hasHeldCalendar = calendars.some(({ status }) => status === 'on_hold')
  useAnnouncement(refusal ?? fileError)

  return (
    <>
      {fileError ? <Banner tone="danger" icon={FileX} message={fileError} /> : null}
      <CaptureQueueSection calendars={calendars} />
      {me.canScan ? (
        <ScanChoices calendarId={target?.id ?? null} disabled={target?.canEdit === false} />
      ) : (
        <ScanUpgradeCard />
      )}
      {target && refusal ? (
        <Banner
          tone="warning"
          icon={CirclePause}
          title={`Can’t scan into ${target.name}.`}
          message={refusal}
        />
      ) : null}
      {(me.canScan || hasHeldCalendar) && (
        <ScanTargetRow calendars={calendars} target={target} onSelect={onChooseCalendar} />
      )}
    </>
  )
}
