import { expect } from '@playwright/test'
import { createTransport } from 'nodemailer'

import { settings } from './settings'

export interface Email {
  from?: string
  subject: string
  text: string
}

export const sendEmail = async (recipient: string, email: Email) => {
  const transport = createTransport({ host: settings.host, port: settings.smtpPort })
  await transport.sendMail({
    from: 'Oakfield Primary School <office@oakfield.example>',
    to: recipient,
    ...email,
  })
}

/** Waits for the server to mail `recipient` a link to `path`, and returns that link. */
export const waitForMailedLink = async (recipient: string, path: string) => {
  const findLink = async () => {
    const response = await fetch(`${settings.publicUrl}/dev/mails/${recipient}`)
    const { items }: { items: { body: string }[] } = await response.json()
    const words = items.flatMap(({ body }) => body.split(/\s+/))
    return words.find(word => word.startsWith(`${settings.publicUrl}${path}?`))
  }
  await expect.poll(findLink, `a link to path=${path} for recipient=${recipient}`).toBeDefined()
  return (await findLink())!
}
