import { useState } from 'react'
import { type Api, getData } from '@/api/client'
import { OfflineError } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { useServices } from '@/services'
import { useSession } from '@/store/AppContext'
import { authorizeWithProvider } from '../utils/authorizeWithProvider'

const UNREACHABLE_MESSAGE = 'Can’t reach the server. Check your connection and try again.'

const ACTION_OPTIONS = { errorDisplay: 'inline', isAllowedOffline: true } as const

export const useSignIn = () => {
  const services = useServices()
  const { account: expiredAccount, startSession } = useSession()
  const [email, setEmail] = useState(expiredAccount?.email ?? '')
  const [password, setPassword] = useState('')
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const region = { timezone: services.device.getTimeZone(), locale: services.device.getLocale() }

  const completeSignIn = async (api: Api, token: string) => {
    const me = await getData(api.GET('/me', { headers: { Authorization: `Bearer ${token}` } }))
    await startSession({ id: me.id, email: me.email }, token)
  }

  const passwordSignIn = useAction({
    ...ACTION_OPTIONS,
    perform: async api => {
      const body = { email: email.trim(), password, ...region }
      await completeSignIn(api, (await getData(api.POST('/session', { body }))).token)
    },
    onError: () => services.haptics.trigger('error'),
  })

  const providerSignIn = useAction({
    ...ACTION_OPTIONS,
    perform: async (api, providerUrl: string) => {
      const authorization = await authorizeWithProvider(providerUrl, services)
      if (authorization) {
        const body = { ...authorization, ...region }
        await completeSignIn(api, (await getData(api.POST('/session/provider', { body }))).token)
      }
    },
  })

  const failedAction = providerSignIn.error ? providerSignIn : passwordSignIn

  return {
    email,
    setEmail,
    password,
    setPassword,
    emailError: wasSubmitted && !email.trim() ? 'Enter your email' : null,
    passwordError: wasSubmitted && !password ? 'Enter your password' : null,
    errorMessage:
      failedAction.error instanceof OfflineError ? UNREACHABLE_MESSAGE : failedAction.errorMessage,
    isPasswordPending: passwordSignIn.isPending,
    isProviderPending: providerSignIn.isPending,
    submitPassword: () => {
      setWasSubmitted(true)
      providerSignIn.clearError()
      if (email.trim() && password) {
        passwordSignIn.run()
      }
    },
    submitProvider: (providerUrl: string) => {
      setWasSubmitted(false)
      passwordSignIn.clearError()
      providerSignIn.run(providerUrl)
    },
  }
}
