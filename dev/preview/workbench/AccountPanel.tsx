import { useEffect, useState } from 'react'

import type { SampleEmail, SentPush } from '../../devApi'
import { TEST_EMAILS, TEST_PASSWORD } from '../../logins'
import type { PreviewControls } from '../controls'

const POLL_INTERVAL_MS = 2000

interface AccountData {
  samples: SampleEmail[]
  pushes: SentPush[]
}

interface Props {
  getControls: () => PreviewControls | undefined
}

const loadAccountData = async (controls?: PreviewControls): Promise<AccountData | null> =>
  controls && (await controls.isSignedIn())
    ? { samples: await controls.listSamples(), pushes: await controls.listPushes() }
    : null

export const AccountPanel = ({ getControls }: Props) => {
  const [account, setAccount] = useState<AccountData | null>(null)
  const [status, setStatus] = useState('')

  useEffect(() => {
    const poll = () =>
      loadAccountData(getControls()).then(setAccount, error => setStatus(`${error}`))
    const timer = setInterval(poll, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [getControls])

  const runAction = (action: Promise<void> | undefined, successMessage: string) =>
    action?.then(
      () => setStatus(successMessage),
      error => setStatus(`${error}`),
    )

  if (!account) {
    return (
      <section>
        <h2>Test logins</h2>
        {TEST_EMAILS.map(email => (
          <p key={email}>{email}</p>
        ))}
        <p>Password: {TEST_PASSWORD}</p>
      </section>
    )
  }

  return (
    <>
      <section>
        <h2>Tier</h2>
        <button onClick={() => runAction(getControls()?.setTier('plus'), 'The account has Plus.')}>
          Give Plus
        </button>
        <button onClick={() => runAction(getControls()?.setTier('free'), 'Plus has lapsed.')}>
          Let Plus lapse
        </button>
      </section>
      <section>
        <h2>Forward a sample email</h2>
        {account.samples.map(({ name, label }) => (
          <button
            key={name}
            onClick={() => runAction(getControls()?.forwardSample(name), `Sent: ${label}`)}>
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>Tap a push notification</h2>
        {account.pushes.length === 0 && (
          <p>None yet. Allow notifications above, then forward an email that needs review.</p>
        )}
        {account.pushes.map(({ reviewId, title, body }) => (
          <button key={reviewId} onClick={() => getControls()?.tapPush(reviewId)}>
            {title}: {body}
          </button>
        ))}
      </section>
      <p role="status">{status}</p>
    </>
  )
}
