import type { Page } from '@playwright/test'

export interface UploadFile {
  name: string
  mimeType: string
  buffer: Buffer
}

const STYLE = `
  body { margin: 80px; font: 34px/1.6 sans-serif; color: #1c1c1e; background: #fffdf5 }
  h1 { font-size: 76px; line-height: 1.2; color: #16406b }
  section + section { break-before: page }`

/** A heading, then one paragraph for each further string. */
type DocumentPage = [heading: string, ...paragraphs: string[]]

const renderDocument = async (
  appPage: Page,
  pages: DocumentPage[],
  print: (page: Page) => Promise<Buffer>,
) => {
  const page = await appPage
    .context()
    .browser()!
    .newPage({ viewport: { width: 900, height: 1200 } })
  const sections = pages.map(
    ([heading, ...paragraphs]) =>
      `<section><h1>${heading}</h1><p>${paragraphs.join('<p>')}</section>`,
  )
  await page.setContent(`<style>${STYLE}</style>${sections.join('')}`)
  const buffer = await print(page)
  await page.close()
  return buffer
}

export const renderPhoto = async (appPage: Page, content: DocumentPage): Promise<UploadFile> => ({
  name: 'flyer.jpg',
  mimeType: 'image/jpeg',
  buffer: await renderDocument(appPage, [content], page => page.screenshot({ type: 'jpeg' })),
})

export const renderPdf = async (appPage: Page, pages: DocumentPage[]): Promise<UploadFile> => ({
  name: 'letter.pdf',
  mimeType: 'application/pdf',
  buffer: await renderDocument(appPage, pages, page => page.pdf({ format: 'A4', scale: 0.6 })),
})
