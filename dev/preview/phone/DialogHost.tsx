import './DialogHost.css'

import { useStore } from 'zustand'

import type { DialogButton, FakeDialogs } from '../../fakes/FakeDialogs'

interface Props {
  dialogs: FakeDialogs
}

/** Draws the current dialog as iOS draws an alert or an action sheet. */
export const DialogHost = ({ dialogs }: Props) => {
  const dialog = useStore(dialogs.queue, state => state.dialogs[0])
  if (!dialog) {
    return null
  }

  const { kind, title, message, buttons, close } = dialog
  const isMenu = kind === 'menu'
  const detachedButton = isMenu ? buttons.find(button => button.isCancel) : undefined

  const renderButton = (button: DialogButton) => (
    <button
      key={button.label}
      data-cancel={button.isCancel}
      data-destructive={button.isDestructive}
      disabled={button.isDisabled}
      onClick={() => close(button)}>
      {button.label}
    </button>
  )

  return (
    <div className={`dialog-layer ${kind}`}>
      {detachedButton && <div className="backdrop" onClick={() => close(detachedButton)} />}
      <div className="dialog" role={isMenu ? 'menu' : 'alertdialog'} aria-label={title}>
        <section>
          {(title || message) && (
            <header>
              {title && <strong>{title}</strong>}
              {message && <p>{message}</p>}
            </header>
          )}
          <div className="dialog-buttons">
            {buttons.filter(button => button !== detachedButton).map(renderButton)}
          </div>
        </section>
        {detachedButton && <section>{renderButton(detachedButton)}</section>}
      </div>
    </div>
  )
}
