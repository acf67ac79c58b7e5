import { millisecondsInMinute } from 'date-fns/constants'
import { useEffect, useState } from 'react'
import { useOnForeground } from './useOnForeground'

/** The current time, updated each minute and on each return to the foreground. */
export const useCurrentTime = (): Date => {
  const [now, setNow] = useState(() => new Date())
  useOnForeground(() => setNow(new Date()))
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute)
    return () => clearInterval(timer)
  }, [])
  return now
}
