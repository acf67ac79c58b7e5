import { expect, type Page } from '@playwright/test'

import type { RootStackParamList } from '@/navigation/types'

import { TEST_PASSWORD } from '../../dev/logins'
import type {} from '../../dev/preview/controls'
import type { PhoneSettings } from '../../dev/preview/settings'
import type { UploadFile } from './documents'

/** A string must equal the whole accessible name or text. */
type Name = string | RegExp

/** Matches a row by the first part of its label, as in "Family, Owner, Active". */
const matchRowTitle = (title: string) =>
  new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `)

/** The app in the browser preview, operated as a user operates it. */
export class App {
  readonly page: Page

  constructor(page: Page) {
    this.page = page
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true })
  }

  getRow(title: string) {
    return this.getButton(matchRowTitle(title))
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true })
  }

  getTab(name: 'Calendars' | 'Review' | 'Scan' | 'Settings') {
    return this.page.getByRole('tab', { name })
  }

  /** Screens behind the current one stay in the document, so their text is left out. */
  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
  }

  /** The system's alert or action sheet. */
  getDialog() {
    return this.page.getByRole('alertdialog').or(this.page.getByRole('menu'))
  }

  async launch() {
    await this.page.goto('/?frameless')
    await this.page.waitForFunction(() => window.preview?.navigation.isReady())
  }

  async submitSignIn(email: string, password = TEST_PASSWORD) {
    await this.getField('Email').fill(email)
    await this.getField('Password').fill(password)
    await this.tap('Sign in')
  }

  async launchAs({ email }: { email: string }) {
    await this.launch()
    await this.submitSignIn(email)
    await expect(this.getTab('Calendars')).toBeVisible()
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  }

  configurePhone(changes: Partial<PhoneSettings>) {
    return this.page.evaluate(settings => window.preview.configure(settings), changes)
  }

  /** Waits until the app has written `text` to the phone's storage, which it does in batches. */
  async waitUntilStored(text: string) {
    await this.page.waitForFunction(
      expected => JSON.stringify(localStorage).includes(expected),
      text,
    )
  }

  returnToForeground() {
    return this.page.evaluate(() => window.preview.returnToForeground())
  }

  /** Opens a screen directly, for a state in which no control leads to it. */
  navigate<Screen extends keyof RootStackParamList>(
    name: Screen,
    params: RootStackParamList[Screen],
  ) {
    const action = { type: 'NAVIGATE', payload: { name, params } }
    return this.page.evaluate(
      json => window.preview.navigation.dispatch(JSON.parse(json)),
      JSON.stringify(action),
    )
  }

  /** The phone's back gesture. */
  goBack() {
    return this.page.evaluate(() => window.preview.navigation.goBack())
  }

  async getClipboardText() {
    return (await this.page.evaluate(() => window.preview.getClipboardText())) ?? ''
  }

  listPushes() {
    return this.page.evaluate(() => window.preview.listPushes())
  }

  tapPush(reviewId: string) {
    return this.page.evaluate(id => window.preview.tapPush(id), reviewId)
  }

  tap(name: Name) {
    return this.getButton(name).click()
  }

  /** Opens the first row with this title; a series has one for each occurrence. */
  openRow(title: string) {
    return this.getRow(title).first().click()
  }

  openTab(name: Parameters<App['getTab']>[0]) {
    return this.getTab(name).click()
  }

  chooseInDialog(name: string) {
    return this.getDialog().getByRole('button', { name, exact: true }).click()
  }

  async chooseInSheet(name: string) {
    const choice = this.page.getByRole('radio', { name })
    await choice.click()
    await expect(choice).toBeHidden()
  }

  async chooseCalendarOption(name: string) {
    await this.tap('Calendar options')
    await this.chooseInDialog(name)
  }

  async pickHour(label: 'Start time' | 'End time', hour: string) {
    await this.tap(label)
    const wheel = this.page.getByRole('listbox', { name: 'Hour' })
    await wheel.getByRole('option', { name: hour }).click()
    await this.closePicker()
  }

  closePicker() {
    return this.getButton('Close picker').click({ position: { x: 5, y: 5 } })
  }

  async pickFile(source: 'Photo library' | 'PDF or screenshot', file: UploadFile) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(source)])
    await chooser.setFiles(file)
  }

  /** Starts on Scan. The default scene is a flyer for "Lantern Parade". */
  async scanWithCamera(cameraScene: PhoneSettings['cameraScene'] = 'flyer') {
    await this.configurePhone({ cameraPermission: 'granted', cameraScene })
    await this.tap('Camera')
    await this.tap('Take photo')
    await this.tap('Use photo')
  }

  /** Leaves the phone in airplane mode, on Scan. */
  async queueCaptureOffline() {
    await this.openTab('Scan')
    await expect(this.getRow('Add to')).toBeVisible()
    await this.configurePhone({ isOffline: true })
    await this.scanWithCamera()
    await expect(this.getText('Not sent yet')).toBeVisible()
  }

  /** Accepts the prompt on Review, and waits until the server has the device's push token. */
  async allowNotifications() {
    await this.openTab('Review')
    await this.tap('Notify me')
    await Promise.all([
      this.page.waitForResponse(
        response => response.url().endsWith('/me/push-token') && response.ok(),
      ),
      this.chooseInDialog('Allow'),
    ])
  }
}
