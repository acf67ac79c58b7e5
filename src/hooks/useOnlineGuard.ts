import { OFFLINE_MESSAGE } from '@/api/errors'
import { useIsOnline, useShowToast } from '@/store/AppContext'

/** Returns a function that wraps a press handler so that, offline, it says so instead of running. */
export const useOnlineGuard = () => {
  const isOnline = useIsOnline()
  const showToast = useShowToast()
  return (handler: () => void) => () =>
    isOnline ? handler() : showToast({ message: OFFLINE_MESSAGE, isError: true })
}
