import Clock from 'lucide-react-native/icons/clock'
import { Banner } from '@/components/Banner'
import { useCaptureQueue } from '@/store/AppContext'
import { describeWaitingCaptures } from '../utils/describeWaitingCaptures'

export const SessionExpiredBanner = () => {
  const { captures } = useCaptureQueue()
  return (
    <Banner
      icon={Clock}
      title="Your session has expired."
      message={describeWaitingCaptures(captures) ?? 'Sign in again to pick up where you left off.'}
    />
  )
}
