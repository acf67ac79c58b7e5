import { randomBytes } from 'node:crypto'

import { expect } from '@playwright/test'
import createClient from 'openapi-fetch'

import type { paths } from '@/api/schema'
import type { Calendar, Me, Schemas } from '@/types/api'

import { TEST_PASSWORD } from '../../dev/logins'
import { type Email, sendEmail } from './mail'
import { LOCALE, settings, TIME_ZONE } from './settings'

const fetchOrThrow = async (request: Request) => {
  const response = await fetch(request)
  if (!response.ok) {
    const body = await response.text()
    throw new Error(`${request.method} ${request.url} returned status=${response.status}: ${body}`)
  }
  return response
}

const post = (path: string, body: object, headers = {}) =>
  fetchOrThrow(
    new Request(settings.publicUrl + path, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  )

/** A failed request has thrown already, so `data` is present. */
const getData = async <Data>(request: Promise<{ data?: Data }>) => (await request).data!

const getCalendarParams = ({ id }: Calendar) => ({ path: { calendar_id: id } })

export const createEmailAddress = (name = 'sam') =>
  `${name}.${randomBytes(4).toString('hex')}@example.com`

interface AccountOptions {
  tier: Me['tier']
  email?: string
  emailsProcessed?: number
}

/** An account's own API session, which arranges data and reads results beside the app's. */
export class Account {
  readonly email: string
  readonly api
  private readonly headers

  private constructor(email: string, token: string) {
    this.email = email
    this.headers = { Authorization: `Bearer ${token}` }
    this.api = createClient<paths>({
      baseUrl: settings.publicUrl,
      headers: this.headers,
      fetch: fetchOrThrow,
    })
  }

  static async create({ email = createEmailAddress(), ...options }: AccountOptions) {
    const body = { email, password: TEST_PASSWORD, timezone: TIME_ZONE, locale: LOCALE, ...options }
    const { token } = await (await post('/dev/accounts', body)).json()
    return new Account(email, token)
  }

  static async signIn(email: string) {
    const { token } = await (await post('/session', { email, password: TEST_PASSWORD })).json()
    return new Account(email, token)
  }

  createCalendar(name: string, color = '#00ADF5') {
    return getData(this.api.POST('/calendars', { body: { name, color } }))
  }

  createEvent(calendar: Calendar, body: Schemas['NewEvent']) {
    const params = getCalendarParams(calendar)
    return getData(this.api.POST('/calendars/{calendar_id}/events', { params, body }))
  }

  inviteCoOwner(calendar: Calendar, email: string) {
    const params = getCalendarParams(calendar)
    return getData(this.api.POST('/calendars/{calendar_id}/members', { params, body: { email } }))
  }

  async addCoOwner(calendar: Calendar, coOwner: Account) {
    const { id } = await this.inviteCoOwner(calendar, coOwner.email)
    await coOwner.api.POST('/invites/{invite_id}/accept', { params: { path: { invite_id: id } } })
  }

  async listCalendars() {
    return (await getData(this.api.GET('/calendars'))).items
  }

  async listEvents(calendar: Calendar) {
    const params = getCalendarParams(calendar)
    return (await getData(this.api.GET('/calendars/{calendar_id}/events', { params }))).items
  }

  async listReviews() {
    return (await getData(this.api.GET('/reviews'))).items
  }

  getReview(id: string) {
    return getData(this.api.GET('/reviews/{review_id}', { params: { path: { review_id: id } } }))
  }

  async listSourceItems() {
    return (await getData(this.api.GET('/source-items'))).items
  }

  /** Sends `email` to the inbound address over SMTP, and waits until the worker has read it. */
  async forwardEmail(email: Email) {
    const { inboundAddress } = await getData(this.api.GET('/me'))
    await sendEmail(inboundAddress, email)
    await expect
      .poll(async () => (await this.listSourceItems()).map(({ status }) => status))
      .not.toContain('processing')
  }

  /** Forwards an email that needs review, and returns its only review item. */
  async forwardForReview(email: Email) {
    await this.forwardEmail(email)
    const reviews = (await this.listReviews()).filter(
      ({ source }) => source?.subject === email.subject,
    )
    expect(reviews, `the review items of subject=${email.subject}`).toHaveLength(1)
    return reviews[0]!
  }

  async expirePlus() {
    await post('/dev/expire-plus', {}, this.headers)
  }

  async expireAppSessions() {
    await post('/dev/expire-other-sessions', {}, this.headers)
  }
}
