import { createStore } from 'zustand'

import type { ConfirmOptions, Dialogs, MenuOptions, MessageOptions } from '@/services'

export interface DialogButton {
  label: string
  isCancel?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
}

export interface OpenDialog extends MessageOptions {
  kind: 'alert' | 'menu'
  buttons: DialogButton[]
  close(button: DialogButton): void
}

/** Keeps each dialog open until `choose` is called. Dialogs are shown one at a time, in order. */
export class FakeDialogs implements Dialogs {
  readonly queue = createStore<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }))

  get current(): OpenDialog | undefined {
    return this.queue.getState().dialogs[0]
  }

  confirm = async ({ confirmLabel, cancelLabel, isDestructive, ...text }: ConfirmOptions) => {
    const button = await this.open('alert', text, [
      { label: cancelLabel ?? 'Cancel', isCancel: true },
      { label: confirmLabel, isDestructive },
    ])
    return !button.isCancel
  }

  showMessage = async (text: MessageOptions) => {
    await this.open('alert', text, [{ label: 'OK', isCancel: true }])
  }

  showMenu = async <Key extends string>({ title = '', message, actions }: MenuOptions<Key>) => {
    const cancelButton = { label: 'Cancel', isCancel: true }
    const button = await this.open('menu', { title, message }, [...actions, cancelButton])
    return actions.find(action => action === button)?.key ?? null
  }

  /** Presses the current dialog's button with this label. */
  choose(label: string) {
    const dialog = this.current
    const button = dialog?.buttons.find(item => item.label === label && !item.isDisabled)
    if (!dialog || !button) {
      const labels = dialog?.buttons.map(item => item.label) ?? []
      throw new Error(`No enabled dialog button has label=${label}; buttons=[${labels.join(', ')}]`)
    }
    dialog.close(button)
  }

  private open(kind: OpenDialog['kind'], text: MessageOptions, buttons: DialogButton[]) {
    return new Promise<DialogButton>(resolve => {
      const close = (button: DialogButton) => {
        this.queue.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }))
        resolve(button)
      }
      this.queue.setState(({ dialogs }) => ({
        dialogs: [...dialogs, { ...text, kind, buttons, close }],
      }))
    })
  }
}
