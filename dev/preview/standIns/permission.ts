import type { Dialogs, Permission } from '@/services'

import { phoneSettings } from '../settings'

const PROMPTS = {
  cameraPermission: {
    title: '“Letter Calendar” Would Like to Access the Camera',
    message: 'Photograph a letter or flyer to turn it into calendar events.',
  },
  notificationPermission: {
    title: '“Letter Calendar” Would Like to Send You Notifications',
    message: 'Notifications may include alerts, sounds and icon badges.',
  },
}

export const createPermission = (name: keyof typeof PROMPTS, dialogs: Dialogs): Permission => {
  const getPermission = async () => phoneSettings.getState()[name]

  const requestPermission = async () => {
    if ((await getPermission()) === 'undetermined') {
      const buttons = { confirmLabel: 'Allow', cancelLabel: 'Don’t Allow' }
      const isAllowed = await dialogs.confirm({ ...PROMPTS[name], ...buttons })
      phoneSettings.setState({ [name]: isAllowed ? 'granted' : 'denied' })
    }
    return getPermission()
  }

  return { getPermission, requestPermission }
}
