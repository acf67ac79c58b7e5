import Clock from 'lucide-react-native/icons/clock'
import { Banner } from '@/components/Banner'
import { useCaptureQueue } from '@/store/AppContext'
import { describeWaitingCaptures } from '../utils/describeWaitingCaptures'

export const SessionExpiredBanner = () => {
  const captureCount = useCaptureQueue().captures.length
  return (
    <Banner
      icon={Clock}
      title="Your session has expired."
      message={
        captureCount > 0
          ? describeWaitingCaptures(captureCount)
          : 'Sign in again to pick up where you left off.'
      }
    />
  )
}
