import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deletePersistedResources } from '@/api/resourceCache'
import type { Services } from '@/services'
import type { Me } from '@/types/api'

export type Account = Pick<Me, 'id' | 'email'>

interface SessionState {
  isRestored: boolean
  /** An account without a token means that its session has expired. */
  account: Account | null
  token: string | null
  /** The item of a tapped notification, kept in case the session turns out to have expired. */
  tappedReviewId: string | null
  restoreSession: () => Promise<void>
  startSession: (account: Account, token: string) => Promise<void>
  /** Does nothing if `token` belongs to an earlier session. */
  expireSession: (token: string) => Promise<void>
  endSession: () => Promise<void>
}

/** The token is kept in the keychain, and the account that it belongs to in AsyncStorage. */
export const createSessionStore = ({ tokenStorage, eventAlerts, push }: Services) => {
  // A token that stays in the keychain is ignored without an account, and refused once expired.
  const clearToken = () => tokenStorage.clearToken().catch(() => {})

  const deleteAccountData = (account: Account | null) =>
    Promise.allSettled([
      account && deletePersistedResources(account.id),
      eventAlerts.replaceAll([]),
      // After an offline sign-out, the server keeps sending to this device.
      push.unregister(),
    ])

  return createStore<SessionState>()(
    persist(
      (set, get, store) => ({
        isRestored: false,
        account: null,
        token: null,
        tappedReviewId: null,

        restoreSession: async () => {
          await store.persist.rehydrate()
          // An unreadable keychain leads to Sign-in, where the user can recover.
          const token = await tokenStorage.getToken().catch(() => null)
          // iOS keeps the keychain when the app is deleted, so a token can outlive its account.
          set({ isRestored: true, token: get().account ? token : null })
        },

        startSession: async (account, token) => {
          const expiredAccount = get().account
          if (expiredAccount && expiredAccount.id !== account.id) {
            // Forgotten first, so that a crash cannot leave the new token with the old account.
            set({ account: null, tappedReviewId: null })
            await deleteAccountData(expiredAccount)
          }
          await tokenStorage.setToken(token)
          set({ account, token })
        },

        expireSession: async token => {
          if (get().token === token) {
            set({ token: null })
            await clearToken()
          }
        },

        endSession: async () => {
          const { account } = get()
          set({ account: null, token: null, tappedReviewId: null })
          await Promise.all([clearToken(), deleteAccountData(account)])
        },
      }),
      {
        name: 'session',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ account }) => ({ account }),
        skipHydration: true,
      },
    ),
  )
}

export type SessionStore = ReturnType<typeof createSessionStore>
