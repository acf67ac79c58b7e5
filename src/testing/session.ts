import { fireEvent, screen } from '@testing-library/react-native'
import { createCaptureQueueStore } from '@/store/captureQueueStore'
import type { Me } from '@/types/api'
import { SESSION_TOKEN, type TestApp } from './renderApp'

export const submitSignIn = (email = 'sam@example.com', password = 'correct horse') => {
  fireEvent.changeText(screen.getByLabelText('Email'), email)
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
}

/** Has the server refuse the saved token, until the user signs in again. */
export const expireSession = ({ server }: TestApp) => {
  server.expiredToken = SESSION_TOKEN
  server.on('POST /session', { token: 'renewed-token' })
}

/** Leaves a capture in the account's queue, and keeps the upload from finishing. */
export const queueCapture = async ({ services, me }: TestApp) => {
  services.uploader.respond = () => new Promise(() => {})
  const storedName = await services.captureStorage.saveFile(services.filePicker.photo!)
  const store = createCaptureQueueStore(me.id)
  await store.persist.rehydrate()
  store.getState().addCapture({
    idempotencyKey: 'capture-1',
    storedNames: [storedName],
    calendarId: 'calendar-1',
    capturedAt: new Date().toISOString(),
  })
}

/** Has the server accept a change to the account, and answer with `me` from then on. */
export const acceptAccountChange = ({ server }: TestApp, me: Me) => {
  server.on('PATCH /me', () => {
    server.on('GET /me', me)
    return me
  })
}
