import { useStore } from 'zustand'

import type { PreviewControls } from '../controls'
import { type PhoneSettings, phoneSettings } from '../settings'

type ChoiceName = Exclude<keyof PhoneSettings, 'isOffline'>

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' }

const CHOICES: {
  [Name in ChoiceName]: { label: string; options: Record<PhoneSettings[Name], string> }
} = {
  cameraPermission: { label: 'Camera permission', options: PERMISSION_LABELS },
  notificationPermission: { label: 'Notification permission', options: PERMISSION_LABELS },
  cameraScene: {
    label: 'The camera sees',
    options: {
      flyer: 'A flyer',
      letterWithoutTime: 'A letter with no time',
      letterWithoutDate: 'A letter with no date',
    },
  },
  billingOutcome: {
    label: 'A purchase',
    options: {
      completed: 'Succeeds',
      cancelled: 'Is cancelled',
      failed: 'Fails',
      unavailable: 'Is unavailable',
    },
  },
}

interface Props {
  getControls: () => PreviewControls | undefined
}

export const PhonePanel = ({ getControls }: Props) => {
  const settings = useStore(phoneSettings)

  const configure = (changes: Partial<PhoneSettings>) => {
    phoneSettings.setState(changes)
    getControls()?.configure(changes)
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={settings.isOffline}
          onChange={event => configure({ isOffline: event.target.checked })}
        />
      </label>
      {Object.entries(CHOICES).map(([name, { label, options }]) => (
        <label key={name}>
          {label}
          <select
            value={settings[name as ChoiceName]}
            onChange={event => configure({ [name]: event.target.value })}>
            {Object.entries(options).map(([value, optionLabel]) => (
              <option key={value} value={value}>
                {optionLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  )
}
