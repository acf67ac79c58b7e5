import type { CaptureStorage, FilePicker, ImageLoader, LocalFile, Uploader } from '@/services'
import { fetchOrThrow } from '@/services/fetchOrThrow'
import { sendMultipart } from '@/services/sendMultipart'

export const toLocalFile = (blob: Blob, name: string): LocalFile => ({
  uri: URL.createObjectURL(blob),
  name,
  mimeType: blob.type || 'application/octet-stream',
  byteCount: blob.size,
})

const readBlob = async (file: LocalFile) => (await fetch(file.uri)).blob()

const pickFile = (accept: string) =>
  new Promise<LocalFile | null>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept })
    input.oncancel = () => resolve(null)
    input.onchange = () => {
      const file = input.files?.[0]
      resolve(file ? toLocalFile(file, file.name) : null)
    }
    input.click()
  })

export const filePicker: FilePicker = {
  pickPhoto: () => pickFile('image/*,.heic'),
  pickDocument: () => pickFile('application/pdf,image/*,.heic'),
}

// The Cache API stands in for the documents directory: it keeps blobs across reloads.
const openCaptures = () => caches.open('captures')

export const captureStorage: CaptureStorage = {
  async saveFile(file) {
    const storedName = `${crypto.randomUUID()}.${file.name.split('.').pop()}`
    await (await openCaptures()).put(`/${storedName}`, new Response(await readBlob(file)))
    return storedName
  },
  async getFile(storedName) {
    const response = await (await openCaptures()).match(`/${storedName}`)
    return response ? toLocalFile(await response.blob(), storedName) : null
  },
  async deleteFile(storedName) {
    await (await openCaptures()).delete(`/${storedName}`)
  },
}

export const upload: Uploader['upload'] = async request => {
  const body = new FormData()
  for (const file of request.files) {
    body.append('file', await readBlob(file), file.name)
  }
  return sendMultipart(request, body)
}

export const loadImage: ImageLoader['loadImage'] = async (url, headers) => {
  const response = await fetchOrThrow(fetch, url, headers)
  const uri = URL.createObjectURL(await response.blob())
  return { uri, release: () => URL.revokeObjectURL(uri) }
}
