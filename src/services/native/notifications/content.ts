import { Platform } from 'react-native'
import notifee, { AndroidImportance, type Notification } from 'react-native-notify-kit'

import { lightColors } from '@/theme'

const CHANNELS = {
  reviews: { name: 'Items to review', importance: AndroidImportance.DEFAULT },
  alerts: { name: 'Event alerts', importance: AndroidImportance.HIGH },
}

type ChannelId = keyof typeof CHANNELS

/** Android shows nothing on a channel that does not exist. Does nothing on iOS. */
export const createChannel = (id: ChannelId) =>
  notifee.createChannel({ id, sound: 'default', ...CHANNELS[id] })

/** On Android the library parses the title and body as HTML, and they come from emails. */
const escapeText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text

interface Content {
  id: string
  title: string
  body: string
  data: Record<string, string>
}

export const createNotification = (channelId: ChannelId, content: Content): Notification => ({
  ...content,
  title: escapeText(content.title),
  body: escapeText(content.body),
  android: { channelId, smallIcon: 'ic_notification', color: lightColors.action },
  ios: { sound: 'default' },
})
