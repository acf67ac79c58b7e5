import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { hasStatus } from '@/api/errors'
import { useServices } from '@/services'
import { useApiClient, useAppContext } from '@/store/AppContext'

/** Opens Review Detail for a tapped notification, even if the user first has to sign in again. */
export const useNotificationTap = () => {
  const { push } = useServices()
  const { api } = useApiClient()
  const { sessionStore } = useAppContext()
  const navigation = useNavigation()

  useEffect(() => {
    const openReview = async (reviewId: string) => {
      sessionStore.setState({ tappedReviewId: reviewId })
      navigation.dispatch(StackActions.push('ReviewDetail', { reviewId }))
      const isSessionExpired = await api.GET('/me').then(
        () => false,
        error => hasStatus(error, 401),
      )
      if (!isSessionExpired) {
        sessionStore.setState({ tappedReviewId: null })
      }
    }

    const { tappedReviewId } = sessionStore.getState()
    if (tappedReviewId) {
      openReview(tappedReviewId)
    }
    return push.onOpen(openReview)
  }, [api, navigation, push, sessionStore])
}
