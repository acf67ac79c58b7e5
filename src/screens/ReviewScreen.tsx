import { ScreenFrame } from '@/components/ScreenFrame'
import { ReviewList } from '@/features/review/components/ReviewList'

export const ReviewScreen = () => (
  <ScreenFrame>
    <ReviewList />
  </ScreenFrame>
)
