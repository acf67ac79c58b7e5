import { NavigationContext } from '@react-navigation/native'
import {
  keepPreviousData,
  useInfiniteQuery,
  useIsRestoring,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useContext, useEffect, useMemo } from 'react'
import { useApiClient } from '@/store/AppContext'
import type { Api } from './client'
import { hasStatus } from './errors'
import type { ResourceKey } from './resourceCache'

export interface Resource<Data> {
  /** The last response, possibly from an earlier launch. Dropped once the server answers 404. */
  data: Data | undefined
  /** Why the last request failed. */
  error: Error | null
  /** True while a request is running, including a reload behind cached data. */
  isLoading: boolean
  /** When `data` was loaded, in milliseconds since the epoch. */
  updatedAt: number | undefined
  /** Reloads. It never rejects: a failure appears in `error`. */
  refresh: () => Promise<unknown>
}

interface Options {
  key: ResourceKey
  /** Nothing is requested while this is false. */
  isEnabled?: boolean
  /** Set to false for what is large or short-lived, such as search results. */
  isPersisted?: boolean
  /** Keeps showing the previous key's data while a new key loads. */
  keepsPreviousData?: boolean
  /** Reloads at this interval while the app is in the foreground. */
  pollIntervalMs?: number
}

const getQueryOptions = (options: Options) => ({
  queryKey: options.key,
  enabled: options.isEnabled ?? true,
  meta: { isPersisted: options.isPersisted ?? true },
  placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  refetchInterval: options.pollIntervalMs,
})

type QueryResult<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  isEnabled: boolean
  isFetching: boolean
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>
}

const useQueryAsResource = <Data>(query: QueryResult<Data>): Resource<Data> => {
  const { data, error, dataUpdatedAt, isEnabled, isFetching, refetch } = query
  const navigation = useContext(NavigationContext)
  const isRestoring = useIsRestoring()

  useEffect(() => {
    if (isEnabled && !isRestoring) {
      return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }))
    }
  }, [navigation, isEnabled, isRestoring, refetch])

  return {
    data: hasStatus(error, 404) ? undefined : data,
    // An error restored from storage belongs to an earlier launch, and is a plain object.
    error: error instanceof Error ? error : null,
    isLoading: isFetching,
    updatedAt: dataUpdatedAt || undefined,
    refresh: () => refetch(),
  }
}

/**
 * Reads a cached resource. It reloads when its screen gains focus, when the app returns to the
 * foreground, when the connection returns and when an action invalidates it.
 */
export const useResource = <Data>(
  options: Options & { load: (api: Api) => Promise<Data> },
): Resource<Data> => {
  const { api } = useApiClient()
  const query = useQuery<Data>({ ...getQueryOptions(options), queryFn: () => options.load(api) })
  return useQueryAsResource(query)
}

interface CursorPage {
  items: unknown[]
  nextCursor: string | null
}

/** `data` has the items of every loaded page. */
export interface PagedResource<Page extends CursorPage> extends Resource<Page['items']> {
  /** For the fields that a page has besides its items. */
  firstPage: Page | undefined
  hasMore: boolean
  isLoadingMore: boolean
  /** Loads the next page, if there is one and it is not already loading. */
  loadMore: () => void
}

/** As `useResource`, for a list that the server sends in cursor pages. */
export const usePagedResource = <Page extends CursorPage>(
  options: Options & { loadPage: (api: Api, cursor: string | undefined) => Promise<Page> },
): PagedResource<Page> => {
  const { api } = useApiClient()
  const query = useInfiniteQuery({
    ...getQueryOptions(options),
    queryFn: ({ pageParam }) => options.loadPage(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page) => page.nextCursor,
  })
  const resource = useQueryAsResource(query)
  const pages = resource.data?.pages
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages])

  // Waits for a running reload, which would otherwise be cancelled and leave stale pages.
  const loadMore = async () => {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false })
    }
    await query.fetchNextPage({ cancelRefetch: false })
  }

  return {
    ...resource,
    data: items,
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && loadMore(),
  }
}
