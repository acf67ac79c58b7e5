import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { getErrorMessage, hasStatus, OFFLINE_MESSAGE, OfflineError } from '@/api/errors'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface Props {
  error: Error
  onRetry: () => void
  isRetrying?: boolean
}

export const ErrorState = ({ error, onRetry, isRetrying }: Props) => {
  const retryButton = <Button label="Retry" onPress={onRetry} isPending={isRetrying} />
  if (hasStatus(error, 404)) {
    return (
      <EmptyState
        icon={SearchX}
        title={error.message}
        message="It was deleted, or it isn’t shared with you any more."
      />
    )
  }
  if (error instanceof OfflineError) {
    return (
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        message="This will load as soon as you’re connected again.">
        {retryButton}
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title="Couldn’t load this"
      message={getErrorMessage(error)}>
      {retryButton}
    </EmptyState>
  )
}
