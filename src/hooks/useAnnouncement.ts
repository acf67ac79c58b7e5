import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `message` whenever it appears or changes. */
export const useAnnouncement = (message: string | null | undefined) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])
}
