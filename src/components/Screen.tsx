import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { Resource } from '@/api/useResource'
import { spacing } from '@/theme'
import { LargeTitle } from './LargeTitle'
import { OfflineBanner } from './OfflineBanner'
import { ScreenFrame } from './ScreenFrame'
import { useScrollProps } from './useScrollProps'

interface Props {
  /** A large title above the content. Without it, the screen keeps its header's title. */
  title?: string
  titleBarColor?: string
  /** What the screen shows: pulling refreshes it, and the offline banner gives its age. */
  resource?: Pick<Resource<unknown>, 'refresh' | 'updatedAt'>
  footer?: ReactNode
  children: ReactNode
}

/** A scrolling screen that spaces its children evenly. */
export const Screen = ({ title, titleBarColor, resource, footer, children }: Props) => {
  const scrollProps = useScrollProps({ title, onRefresh: resource?.refresh })
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}>
        {title ? <LargeTitle title={title} barColor={titleBarColor} /> : null}
        <OfflineBanner updatedAt={resource?.updatedAt} />
        {children}
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
})
