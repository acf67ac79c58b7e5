import { useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'
import { invalidateResources, type ResourceKey, type ResourceName } from './resourceCache'

/** For changes that `useAction`'s `invalidates` does not cover. The functions are stable. */
export const useResourceCache = () => {
  const queryClient = useQueryClient()
  return useMemo(
    () => ({
      invalidate: (names: ResourceName[]) => invalidateResources(queryClient, names),
      /** Stores a response, and discards any older one that is still on its way. */
      setData: <Data>(key: ResourceKey, data: Data) => {
        queryClient.cancelQueries({ queryKey: key, exact: true })
        queryClient.setQueryData(key, data)
      },
    }),
    [queryClient],
  )
}
