import { trigger } from 'react-native-haptic-feedback'

import type { Haptics } from '../types'

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
}
