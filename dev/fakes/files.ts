import type { CaptureStorage, FilePicker, LocalFile } from '@/services'

export const createLocalFile = (overrides: Partial<LocalFile> = {}): LocalFile => ({
  uri: `file:///tmp/${overrides.name ?? 'flyer.jpg'}`,
  name: 'flyer.jpg',
  mimeType: 'image/jpeg',
  byteCount: 250_000,
  ...overrides,
})

/** Set `photo` or `document` to null to cancel the picker. */
export class FakeFilePicker implements FilePicker {
  photo: LocalFile | null = createLocalFile()
  document: LocalFile | null = createLocalFile({ name: 'letter.pdf', mimeType: 'application/pdf' })

  pickPhoto = async () => this.photo

  pickDocument = async () => this.document
}

export class FakeCaptureStorage implements CaptureStorage {
  files = new Map<string, LocalFile>()
  private savedCount = 0

  saveFile = async (file: LocalFile) => {
    this.savedCount += 1
    const storedName = `${this.savedCount}-${file.name}`
    this.files.set(storedName, { ...file, uri: `file:///documents/${storedName}` })
    return storedName
  }

  getFile = async (storedName: string) => this.files.get(storedName) ?? null

  deleteFile = async (storedName: string) => {
    this.files.delete(storedName)
  }
}
