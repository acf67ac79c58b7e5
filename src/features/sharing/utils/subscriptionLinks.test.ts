import { getSubscriptionLinks } from './subscriptionLinks'

const links = getSubscriptionLinks('https://cal.example.com/feed/abc.ics', 'Mum & Dad #1')

test('Apple Calendar gets the feed with the webcal scheme', () => {
  expect(links.apple.url).toBe('webcal://cal.example.com/feed/abc.ics')
})

test('Google Calendar gets the webcal URL as cid', () => {
  expect(new URL(links.google.url).searchParams.get('cid')).toBe(links.apple.url)
})

test("Outlook gets the feed and the calendar's name intact", () => {
  expect(Object.fromEntries(new URL(links.outlook.url).searchParams)).toEqual({
    url: 'https://cal.example.com/feed/abc.ics',
    name: 'Mum & Dad #1',
  })
})
