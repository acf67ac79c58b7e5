import { type Api, getData } from '@/api/client'
import type { ResourceKey } from '@/api/resourceCache'
import { useResource } from '@/api/useResource'

export const getSourceItemKey = (sourceItemId: string): ResourceKey => ['sourceItems', sourceItemId]

export const loadSourceItem = (api: Api, sourceItemId: string) =>
  getData(
    api.GET('/source-items/{source_item_id}', {
      params: { path: { source_item_id: sourceItemId } },
    }),
  )

export const useSourceItem = (sourceItemId: string) =>
  useResource({
    key: getSourceItemKey(sourceItemId),
    load: api => loadSourceItem(api, sourceItemId),
    isPersisted: false,
  })
