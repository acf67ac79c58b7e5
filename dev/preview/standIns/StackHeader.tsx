import './StackHeader.css'

import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'

/** iOS shows "Back" in place of a back title that does not fit. */
const MAX_BACK_TITLE_LENGTH = 10

const BackButton = ({ title, onClick }: { title: string; onClick: () => void }) => (
  <button className="stack-header-back" aria-label={`${title}, back`} onClick={onClick}>
    <ChevronLeft size={28} strokeWidth={2} />
    {title.length <= MAX_BACK_TITLE_LENGTH ? title : 'Back'}
  </button>
)

/** Stands in for the navigation bar of iOS. */
export const StackHeader = ({ back, navigation, options, route }: NativeStackHeaderProps) => {
  const { headerBackTitle, headerLeft, headerRight, headerTitle } = options
  const title = typeof headerTitle === 'string' ? headerTitle : (options.title ?? route.name)
  const backButton = back && (
    <BackButton
      title={headerBackTitle ?? (back.title || 'Back')}
      onClick={() => navigation.goBack()}
    />
  )
  return (
    <div className="stack-header">
      <div>{headerLeft ? headerLeft({}) : backButton}</div>
      {title ? <h1>{title}</h1> : <span />}
      <div>{headerRight?.({})}</div>
    </div>
  )
}
