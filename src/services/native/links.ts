import { Linking, Platform } from 'react-native'

import type { Links } from '../types'

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q='

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openMap: location => Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(location)),
  openSettings: () => Linking.openSettings(),
}
