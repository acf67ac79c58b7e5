import { sendMultipart } from '../../sendMultipart'
import type { Uploader } from '../../types'

export const uploader: Uploader = {
  upload(request) {
    // React Native reads each part from its URI, so the bytes never enter JavaScript.
    const body = new FormData()
    request.files.forEach(({ uri, name, mimeType }) =>
      body.append('file', { uri, name, type: mimeType }),
    )
    return sendMultipart(request, body)
  },
}
