import type { Services } from '@/services'

export interface SampleEmail {
  name: string
  label: string
}

export interface SentPush {
  reviewId: string
  title: string
  body: string
}

/** The dev server's extra routes, called as the account that is signed in to the app. */
export const createDevApi = ({
  apiBaseUrl,
  tokenStorage,
}: Pick<Services, 'apiBaseUrl' | 'tokenStorage'>) => {
  const send = async (method: 'GET' | 'POST', path: string, body?: object) => {
    const token = await tokenStorage.getToken()
    if (!token) {
      throw new Error(`${method} ${path} requires a signed-in account`)
    }
    const response = await fetch(apiBaseUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    })
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status}`)
    }
    return response
  }

  const listItems = async <Item>(path: string) => {
    const page = (await (await send('GET', path)).json()) as { items: Item[] }
    return page.items
  }

  return {
    listSamples: () => listItems<SampleEmail>('/dev/samples'),
    listPushes: () => listItems<SentPush>('/dev/pushes'),
    async sendSample(name: string) {
      await send('POST', `/dev/samples/${encodeURIComponent(name)}`)
    },
    async refreshEntitlement(receipt: string) {
      await send('POST', '/entitlement/refresh', { receipt })
    },
  }
}
