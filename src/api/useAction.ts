import { useQueryClient } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useApiClient, useAppContext, useShowToast } from '@/store/AppContext'
import { selectIsOnline } from '@/store/connectionStore'
import type { Api } from './client'
import { getErrorMessage, OfflineError } from './errors'
import { invalidateResources, type ResourceName } from './resourceCache'

interface Options<Input, Result> {
  perform: (api: Api, input: Input) => Promise<Result>
  /** Reloaded afterwards. A refusal reloads them too, since it can mean that they are stale. */
  invalidates?: ResourceName[]
  /** Runs before the reload, so it is the place to close a sheet or go back. */
  onSuccess?: (result: Result, input: Input) => void
  onError?: (error: Error, input: Input) => void
  /** `inline` means that the caller shows the error. */
  errorDisplay?: 'toast' | 'inline'
  /** Tries the action even while the app is offline. */
  isAllowedOffline?: boolean
}

export interface Action<Input> {
  /** Resolves with whether the action succeeded, and never rejects. Ignored while one is pending. */
  run: (input: Input) => Promise<boolean>
  /** True until the action has finished and the lists that it changed have reloaded. */
  isPending: boolean
  /** The last failure, until the next run or `clearError`. */
  error: Error | null
  errorMessage: string | null
  clearError: () => void
}

/** Runs something that changes data on the server. */
export const useAction = <Input = void, Result = unknown>({
  perform,
  invalidates = [],
  onSuccess,
  onError,
  errorDisplay = 'toast',
  isAllowedOffline = false,
}: Options<Input, Result>): Action<Input> => {
  const { api } = useApiClient()
  const { connectionStore } = useAppContext()
  const queryClient = useQueryClient()
  const showToast = useShowToast()
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState<Error | null>(null)
  // State would not change between two taps within one frame.
  const isRunning = useRef(false)

  const reportFailure = (failure: Error, input: Input) => {
    setError(failure)
    if (errorDisplay === 'toast') {
      showToast({ message: getErrorMessage(failure), isError: true })
    }
    onError?.(failure, input)
  }

  const run = async (input: Input) => {
    if (isRunning.current) {
      return false
    }
    if (!isAllowedOffline && !selectIsOnline(connectionStore.getState())) {
      reportFailure(new OfflineError(), input)
      return false
    }
    isRunning.current = true
    setIsPending(true)
    setError(null)
    try {
      const result = await perform(api, input)
      onSuccess?.(result, input)
      await invalidateResources(queryClient, invalidates)
      return true
    } catch (failure) {
      reportFailure(failure instanceof Error ? failure : new Error(String(failure)), input)
      invalidateResources(queryClient, invalidates)
      return false
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return {
    run,
    isPending,
    error,
    errorMessage: error && getErrorMessage(error),
    clearError: () => setError(null),
  }
}
