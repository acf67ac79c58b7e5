import { useState } from 'react'
import { useStore } from 'zustand'
import { useCalendars, useMe } from '@/api/resources'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { ScanProgress } from '@/features/scan/components/ScanProgress'
import { ScanResult } from '@/features/scan/components/ScanResult'
import { ScanStart } from '@/features/scan/components/ScanStart'
import { useAppContext } from '@/store/AppContext'

export const ScanScreen = () => {
  const me = useMe()
  const calendars = useCalendars()
  const { scanStore } = useAppContext()
  const scan = useStore(scanStore, state => state.activeScan)
  const [chosenCalendarId, setChosenCalendarId] = useState<string | null>(null)
  const closeScan = () => scanStore.setState({ activeScan: null })

  if (!scan) {
    return (
      <Screen key="start" title="Scan" resource={calendars}>
        <ResourceView resource={me}>
          {account => (
            <ResourceView resource={calendars}>
              {calendarList => (
                <ScanStart
                  me={account}
                  calendars={calendarList}
                  chosenCalendarId={chosenCalendarId}
                  onChooseCalendar={setChosenCalendarId}
                />
              )}
            </ResourceView>
          )}
        </ResourceView>
      </Screen>
    )
  }

  // The keys make each of the two views start at the top.
  return (
    <Screen key="scan" title="Scan">
      {scan.sourceItemId && scan.phase !== 'reading' ? (
        <ScanResult
          sourceItemId={scan.sourceItemId}
          isUndone={scan.phase === 'undone'}
          calendarId={scan.calendarId}
          onClose={closeScan}
        />
      ) : (
        <ScanProgress scan={scan} onClose={closeScan} />
      )}
    </Screen>
  )
}
