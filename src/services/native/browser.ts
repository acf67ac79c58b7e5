import { closeBrowser, openBrowser } from '@swan-io/react-native-browser'
import { Linking } from 'react-native'

import type { Browser } from '../types'

const APP_URL_PREFIX = 'lettercalendar://'

export const browser: Browser = {
  async openPage(url) {
    let redirectUrl: string | null = null
    // On both platforms the redirect arrives before `onClose`. Only iOS needs `closeBrowser`.
    const subscription = Linking.addEventListener('url', event => {
      if (event.url.startsWith(APP_URL_PREFIX)) {
        redirectUrl = event.url
        closeBrowser()
      }
    })
    try {
      await new Promise<void>((onClose, reject) => openBrowser(url, { onClose }).catch(reject))
      return redirectUrl
    } finally {
      subscription.remove()
    }
  },
}
