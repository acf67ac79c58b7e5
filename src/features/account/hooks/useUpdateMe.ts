import { getData } from '@/api/client'
import { useAction } from '@/api/useAction'
import { useResourceCache } from '@/api/useResourceCache'
import type { Schemas } from '@/types/api'

export const useUpdateMe = () => {
  const { setData } = useResourceCache()
  return useAction({
    perform: (api, changes: Schemas['MeChanges']) => getData(api.PATCH('/me', { body: changes })),
    onSuccess: me => setData(['me'], me),
    // Each calendar says whether it is the default.
    invalidates: ['calendars'],
  })
}
