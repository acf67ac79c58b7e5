import Share from 'react-native-share'

import type { ShareSheet } from '../../types'
import { downloadToCache } from './downloads'

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
  },

  async shareDownload({ url, headers, fileName, mimeType }) {
    // Not released here: on Android the receiving app reads the file after the sheet has closed.
    const { uri } = await downloadToCache(url, headers, fileName)
    await Share.open({ url: uri, type: mimeType, failOnCancel: false })
  },
}
