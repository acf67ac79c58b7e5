import { useState } from 'react'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import { useUpdateMe } from './useUpdateMe'

/** The state of a settings row that opens a sheet and saves the choice made in it. */
export const usePreferenceSheet = () => {
  const [isVisible, setIsVisible] = useState(false)
  const guardOnline = useOnlineGuard()
  const updateMe = useUpdateMe()
  return {
    rowProps: { onPress: guardOnline(() => setIsVisible(true)), isPending: updateMe.isPending },
    sheetProps: { isVisible, onClose: () => setIsVisible(false) },
    saveChanges: updateMe.run,
  }
}
