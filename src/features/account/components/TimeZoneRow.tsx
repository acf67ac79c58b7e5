import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { usePreferenceSheet } from '../hooks/usePreferenceSheet'
import { getZoneCity } from '../utils/timeZones'
import { TimeZoneList } from './TimeZoneList'

export const TimeZoneRow = ({ zone }: { zone: string }) => {
  const { rowProps, sheetProps, saveChanges } = usePreferenceSheet()

  const selectZone = (timezone: string) => {
    saveChanges({ timezone })
    sheetProps.onClose()
  }

  return (
    <>
      <ListRow {...rowProps} title="Time zone" value={getZoneCity(zone)} />
      <Sheet {...sheetProps} title="Time zone" isScrollable={false}>
        <TimeZoneList selectedZone={zone} onSelect={selectZone} />
      </Sheet>
    </>
  )
}
