import type { LocalFile } from '@/services'

const MEGABYTE = 1024 * 1024
const MAX_IMAGE_MEGABYTES = 15
const MAX_PDF_MEGABYTES = 20

export const MAX_PAGE_COUNT = 10

export const isPdf = (file: LocalFile) => file.mimeType === 'application/pdf'

export const isImage = (file: LocalFile) => file.mimeType.startsWith('image/')

/**
 * Returns the message for a file that is too large to be worth uploading, or null. The server
 * checks the type, since a picker takes `mimeType` from the file's name.
 */
export const getFileSizeError = (file: LocalFile): string | null => {
  const [noun, maxMegabytes] = isImage(file)
    ? ['Images', MAX_IMAGE_MEGABYTES]
    : ['PDFs', MAX_PDF_MEGABYTES]
  return (file.byteCount ?? 0) > maxMegabytes * MEGABYTE
    ? `Unsupported or too large file. ${noun} can be up to ${maxMegabytes} MB.`
    : null
}
