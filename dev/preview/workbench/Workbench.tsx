import './Workbench.css'

import { useCallback, useRef } from 'react'

import { AccountPanel } from './AccountPanel'
import { PhonePanel } from './PhonePanel'

export const Workbench = () => {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const getControls = useCallback(() => frameRef.current?.contentWindow?.preview, [])

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Letter Calendar" src="/" allow="clipboard-write" />
      <aside>
        <h1>Letter Calendar preview</h1>
        <PhonePanel getControls={getControls} />
        <AccountPanel getControls={getControls} />
      </aside>
    </main>
  )
}
