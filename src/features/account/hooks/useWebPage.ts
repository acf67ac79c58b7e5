import { getData } from '@/api/client'
import { useAction } from '@/api/useAction'
import { useServices } from '@/services'

/** Opens one of the server's account pages in the system's browser sheet. */
export const useWebPage = (page: 'signUpUrl' | 'passwordResetUrl') => {
  const { browser } = useServices()
  return useAction({
    perform: async api => browser.openPage((await getData(api.GET('/config')))[page]),
    isAllowedOffline: true,
  })
}
