import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'

export const useInvites = () =>
  useResource({ key: ['invites'], load: async api => (await getData(api.GET('/invites'))).items })
