import { Linking, Platform } from 'react-native'

import { links } from './links'

test("a location is encoded as one query for the platform's maps app", async () => {
  await links.openMap('Rose & Crown #2')

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Rose%20%26%20Crown%20%232',
      android: 'geo:0,0?q=Rose%20%26%20Crown%20%232',
    }),
  )
})
