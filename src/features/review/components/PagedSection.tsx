import type { ReactNode } from 'react'
import type { PagedResource } from '@/api/useResource'
import { AnimatedItem } from '@/components/AnimatedItem'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { TextButton } from '@/components/TextButton'
import { useIsOnline } from '@/store/AppContext'

interface Props<Item> {
  title: string
  resource: PagedResource<{ items: Item[]; nextCursor: string | null }>
  renderItem: (item: Item) => ReactNode
}

/** A secondary list of the Review screen. Renders nothing while it is empty. */
export const PagedSection = <Item extends { id: string }>(props: Props<Item>) => {
  const { title, resource, renderItem } = props
  const items = resource.data ?? []
  const hasFailed = useIsOnline() && resource.error !== null
  if (items.length === 0 && !hasFailed) {
    return null
  }
  return (
    <AnimatedItem>
      <Section title={title}>
        <Card>
          {items.map(item => (
            <AnimatedItem key={item.id}>{renderItem(item)}</AnimatedItem>
          ))}
          {hasFailed && (
            <ListRow
              title="Couldn’t load this list. Retry"
              color="action"
              isPending={resource.isLoading}
              onPress={resource.refresh}
            />
          )}
          {resource.hasMore && (
            <TextButton
              label="Show more"
              accessibilityLabel={`Show more: ${title}`}
              variant="subheadStrong"
              isPending={resource.isLoadingMore}
              onPress={resource.loadMore}
            />
          )}
        </Card>
      </Section>
    </AnimatedItem>
  )
}
