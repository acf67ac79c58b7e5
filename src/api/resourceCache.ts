import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { type Query, QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { milliseconds } from 'date-fns'
import { hasStatus } from './errors'

/** Increment it when a cached response changes shape: older caches are then discarded. */
const CACHE_VERSION = 1

const MAX_CACHE_AGE_MS = milliseconds({ days: 60 })

/** Components that mount within this time of a response share it instead of asking again. */
const STALE_TIME_MS = 1_000

export type ResourceName =
  | 'me'
  | 'config'
  | 'timezones'
  | 'cameraPermission'
  | 'notificationPermission'
  | 'calendars'
  | 'events'
  | 'invites'
  | 'members'
  | 'reviews'
  | 'sourceItems'

/** The name that actions invalidate, then everything that the request depends on. */
export type ResourceKey = readonly [ResourceName, ...unknown[]]

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // A failed request is how the app learns that it is offline, so none is paused or retried.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
  })

/** Reloads what is on screen. A response that was already on its way is discarded as outdated. */
export const invalidateResources = (queryClient: QueryClient, names: readonly ResourceName[]) =>
  Promise.all(
    names.map(async name => {
      await queryClient.cancelQueries({ queryKey: [name] })
      await queryClient.invalidateQueries({ queryKey: [name] })
    }),
  )

// Data stays persisted after a failed reload, which is exactly when it is needed.
const shouldPersistQuery = ({ state, meta }: Query) =>
  meta?.isPersisted !== false &&
  state.data !== undefined &&
  Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS &&
  !hasStatus(state.error, 404)

const getStorageKey = (accountId: string) => `accounts/${accountId}/resources`

export const createPersistOptions = (
  accountId: string,
  isSessionActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] => ({
  buster: String(CACHE_VERSION),
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  persister: createAsyncStoragePersister({
    key: getStorageKey(accountId),
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fall due after signing out has deleted the cache.
      setItem: async (key, value) => isSessionActive() && AsyncStorage.setItem(key, value),
    },
  }),
})

export const deletePersistedResources = (accountId: string) =>
  AsyncStorage.removeItem(getStorageKey(accountId))
