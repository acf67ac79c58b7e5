import type { UploadRequest } from './types'

const createNamedError = (name: string, message: string) =>
  Object.assign(new Error(message), { name })

/**
 * POSTs `body`, which already has the file parts, with the request's text fields added. Uses
 * `XMLHttpRequest` because `fetch` reports no upload progress.
 */
export const sendMultipart = (request: UploadRequest, body: FormData): Promise<Response> =>
  new Promise((resolve, reject) => {
    const { url, headers, fields, timeoutMs, onProgress, signal } = request
    const rejectAsAborted = () => reject(createNamedError('AbortError', `POST ${url} was aborted`))
    if (signal?.aborted) {
      rejectAsAborted()
      return
    }

    const xhr = new XMLHttpRequest()
    xhr.open('POST', url)
    xhr.timeout = timeoutMs
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value))
    Object.entries(fields).forEach(([name, value]) => body.append(name, value))

    xhr.upload.onprogress = ({ lengthComputable, loaded, total }) => {
      if (lengthComputable && total > 0) {
        onProgress?.(Math.min(loaded / total, 1))
      }
    }
    xhr.onload = () =>
      resolve(
        new Response(xhr.responseText || null, {
          status: xhr.status,
          headers: { 'Content-Type': xhr.getResponseHeader('Content-Type') ?? '' },
        }),
      )
    xhr.onerror = () => reject(new TypeError(`POST ${url} failed: no response`))
    xhr.ontimeout = () =>
      reject(createNamedError('TimeoutError', `POST ${url} exceeded timeoutMs=${timeoutMs}`))
    xhr.onabort = rejectAsAborted
    signal?.addEventListener('abort', () => xhr.abort())

    xhr.send(body)
  })
