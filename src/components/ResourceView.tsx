import type { ReactNode } from 'react'
import type { Resource } from '@/api/useResource'
import { ErrorState } from './ErrorState'
import { Skeleton } from './Skeleton'

interface Props<Data> {
  resource: Resource<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders a resource's data, or its loading, error or offline state while it has none. */
export const ResourceView = <Data,>({
  resource,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) => {
  if (resource.data !== undefined) {
    return children(resource.data)
  }
  if (resource.error) {
    return (
      <ErrorState
        error={resource.error}
        onRetry={resource.refresh}
        isRetrying={resource.isLoading}
      />
    )
  }
  return skeleton
}
