export interface SubscriptionLink {
  label: string
  note?: string
  url: string
}

/** Links that open each calendar app's "subscribe" page for a feed. */
export const getSubscriptionLinks = (feedUrl: string, calendarName: string) => {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:')
  return {
    apple: { label: 'Add to Apple Calendar', url: webcalUrl },
    // Google accepts only the webcal scheme in `cid`.
    google: {
      label: 'Add to Google Calendar',
      note: 'Can take up to a day to refresh',
      url: `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`,
    },
    outlook: {
      label: 'Add to Outlook',
      url:
        'https://outlook.live.com/calendar/0/addfromweb' +
        `?url=${encodeURIComponent(feedUrl)}&name=${encodeURIComponent(calendarName)}`,
    },
  } satisfies Record<string, SubscriptionLink>
}
