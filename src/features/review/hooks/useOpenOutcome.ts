import { useNavigation } from '@react-navigation/native'
import type { Outcome } from '@/types/api'

/** Returns a press handler that opens the outcome's review, else its event, else its original. */
export const useOpenOutcome = ({ reviewId, eventId, source }: Outcome) => {
  const navigation = useNavigation()
  return () => {
    if (reviewId) {
      navigation.navigate('ReviewDetail', { reviewId })
    } else if (eventId) {
      navigation.navigate('EventDetail', { eventId })
    } else {
      navigation.navigate('Original', { sourceItemId: source.id })
    }
  }
}
