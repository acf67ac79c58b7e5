import { useNavigation } from '@react-navigation/native'
import { getErrorMessage } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { useResourceCache } from '@/api/useResourceCache'
import { getSourceItemKey } from '@/features/review/hooks/useSourceItem'
import { useServices } from '@/services'
import { useApiClient, useAppContext, useShowToast } from '@/store/AppContext'
import type { SourceItemDetail } from '@/types/api'
import { describeScanResult, filterOutcomes, getOnlyReviewId } from '../utils/describeScanResult'
import { waitUntilProcessed } from '../utils/scanRequests'
import { useScanVisibility } from './useScanVisibility'

interface SentScan {
  idempotencyKey: string
  sourceItemId: string
}

/** Returns a function that waits for a sent scan's result and tells the user, on any screen. */
export const useScanReporter = () => {
  const { haptics } = useServices()
  const { api } = useApiClient()
  const { scanStore } = useAppContext()
  const { updateActiveScan, closeActiveScan } = scanStore.getState()
  const cache = useResourceCache()
  const navigation = useNavigation()
  const isScanVisible = useScanVisibility()
  const showToast = useShowToast()

  const undoScan = useAction({
    perform: (client, { sourceItemId }: SentScan) =>
      client.POST('/source-items/{source_item_id}/undo', {
        params: { path: { source_item_id: sourceItemId } },
      }),
    invalidates: ['calendars', 'events', 'sourceItems'],
    onSuccess: (_, { idempotencyKey }) => {
      haptics.trigger('impact')
      updateActiveScan(idempotencyKey, { phase: 'undone' })
      showToast({ message: 'Removed from your calendar' })
    },
  })

  const showResult = (scan: SentScan, item: SourceItemDetail) => {
    const isOnScreen =
      scanStore.getState().activeScan?.idempotencyKey === scan.idempotencyKey && isScanVisible()
    const reviewId = getOnlyReviewId(item)
    if (isOnScreen && reviewId) {
      navigation.navigate('ReviewDetail', { reviewId })
      closeActiveScan(scan.idempotencyKey)
      return
    }

    const message = describeScanResult(item)
    const isError = item.status === 'failed'
    updateActiveScan(scan.idempotencyKey, { phase: 'finished' })
    haptics.trigger(isError ? 'warning' : 'success')
    if (filterOutcomes(item, 'added').length > 0) {
      showToast({ message, onUndo: () => undoScan.run(scan) })
    } else if (!isOnScreen) {
      showToast({ message: `Your scan: ${message}`, isError })
    }
  }

  return async (scan: SentScan, signal: AbortSignal) => {
    updateActiveScan(scan.idempotencyKey, { phase: 'reading', sourceItemId: scan.sourceItemId })
    try {
      const item = await waitUntilProcessed(api, scan.sourceItemId, signal)
      if (item) {
        cache.invalidate(['me', 'calendars', 'events', 'sourceItems'])
        // The result screen finds in this list which of the item's events are still pending.
        await cache.invalidate(['reviews'])
        cache.setData(getSourceItemKey(item.id), item)
        if (!signal.aborted) {
          showResult(scan, item)
        }
      }
    } catch (error) {
      closeActiveScan(scan.idempotencyKey)
      showToast({ message: getErrorMessage(error), isError: true })
    }
  }
}
