import type { Clipboard, Dialogs, Links, Services, ShareSheet } from '@/services'
import { fetchOrThrow } from '@/services/fetchOrThrow'

import type { FakeDialogs } from '../../fakes/FakeDialogs'
import { FakeClipboard } from '../../fakes/recorders'

export const createClipboard = () => {
  const clipboard = new FakeClipboard()
  const recordText = clipboard.copyText
  clipboard.copyText = text => {
    recordText(text)
    navigator.clipboard.writeText(text).catch(console.warn)
  }
  return clipboard
}

export const createShareSheet = (
  dialogs: Dialogs,
  clipboard: Clipboard,
  fetch: Services['fetch'],
): ShareSheet => {
  const offerAction = (message: string, label: string) =>
    dialogs.showMenu({ title: 'Share', message, actions: [{ key: 'action', label }] })

  return {
    async shareText(text) {
      if (await offerAction(text, 'Copy')) {
        clipboard.copyText(text)
      }
    },
    async shareDownload({ url, headers, fileName }) {
      const blob = await (await fetchOrThrow(fetch, url, headers)).blob()
      if (await offerAction(fileName, 'Save to Files')) {
        const href = URL.createObjectURL(blob)
        Object.assign(document.createElement('a'), { href, download: fileName }).click()
      }
    },
  }
}

export const createLinks = (dialogs: Dialogs): Links => ({
  openUrl: url => dialogs.showMessage({ title: 'A phone opens this link', message: url }),
  openMap: location => dialogs.showMessage({ title: 'A phone opens Maps', message: location }),
  openSettings: () =>
    dialogs.showMessage({
      title: 'A phone opens Settings',
      message: 'Here, change permissions in the panel beside the phone.',
    }),
})

/** A page cannot observe another tab's lettercalendar:// redirect, so `redirect` supplies it. */
export const createBrowser = (dialogs: FakeDialogs) => {
  let redirectUrl: string | null = null

  return {
    async openPage(url: string) {
      redirectUrl = null
      const tab = window.open(url)
      await dialogs.showMessage({ title: 'The page is open in another tab' })
      tab?.close()
      return redirectUrl
    },
    redirect(url: string) {
      redirectUrl = url
      dialogs.choose('OK')
    },
  }
}
