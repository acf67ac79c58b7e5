// Each factory returns a valid API object. A test overrides only what it is about.
import { addDays, addHours, formatISO, setHours, startOfDay } from 'date-fns'
import type {
  Calendar,
  CalendarEvent,
  ClientConfig,
  EventDetail,
  EventFields,
  Invite,
  Me,
  Member,
  Outcome,
  Review,
  ReviewDetail,
  Schemas,
  SourceItem,
  SourceItemDetail,
  SourceSummary,
} from '@/types/api'

const formatNow = () => new Date().toISOString()

export const createPage = <Item>(items: Item[] = []) => ({ items, nextCursor: null })

export const createMe = (overrides: Partial<Me> = {}): Me => ({
  id: 'user-1',
  email: 'sam@example.com',
  displayName: null,
  tier: 'plus',
  plusExpiresAt: null,
  inboundAddress: 'k7m2xq9p4t@in.example.com',
  defaultCalendarId: 'calendar-1',
  notificationsOn: true,
  timezone: 'Europe/London',
  locale: 'en-GB',
  dateOrder: 'day_first',
  emailsProcessed: 12,
  emailLimit: null,
  usageResetsOn: '2027-02-01',
  canCreateCalendar: true,
  canScan: true,
  canInvite: true,
  hasReceivedItem: true,
  createdAt: formatNow(),
  ...overrides,
})

export const createFreeMe = (overrides: Partial<Me> = {}): Me =>
  createMe({
    tier: 'free',
    emailLimit: 25,
    canCreateCalendar: false,
    canScan: false,
    canInvite: false,
    ...overrides,
  })

export const createClientConfig = (overrides: Partial<ClientConfig> = {}): ClientConfig => ({
  signUpUrl: 'https://calendar.example.com/sign-up',
  passwordResetUrl: 'https://calendar.example.com/password-reset',
  checkoutUrl: null,
  providerName: null,
  providerUrl: null,
  ...overrides,
})

export const createCalendar = (overrides: Partial<Calendar> = {}): Calendar => ({
  id: 'calendar-1',
  name: 'Family',
  color: '#00ADF5',
  status: 'active',
  holdReason: null,
  role: 'owner',
  canEdit: true,
  readOnlyReason: null,
  isDefault: true,
  ownerEmail: 'sam@example.com',
  memberId: null,
  feedUrl: 'https://calendar.example.com/feed/kT9xQ2v.ics',
  upcomingEvents: [],
  createdAt: formatNow(),
  ...overrides,
})

/** From 11:00 to 12:00, three days from now. */
export const createEventFields = (overrides: Partial<EventFields> = {}): EventFields => {
  const start = setHours(startOfDay(addDays(new Date(), 3)), 11)
  return {
    title: 'Winter Fair',
    start: formatISO(start),
    end: formatISO(addHours(start, 1)),
    allDay: false,
    timezone: 'Europe/London',
    location: 'Oakfield Village Hall',
    notes: null,
    rrule: null,
    alertMinutes: null,
    ...overrides,
  }
}

export const createEvent = (overrides: Partial<CalendarEvent> = {}): CalendarEvent => ({
  ...createEventFields(),
  id: 'event-1',
  calendarId: 'calendar-1',
  occurrenceDate: null,
  sequence: 0,
  sourceKind: null,
  canEdit: true,
  updatedAt: formatNow(),
  ...overrides,
})

export const createEventDetail = (overrides: Partial<EventDetail> = {}): EventDetail => ({
  ...createEvent(),
  source: null,
  ...overrides,
})

export const createSourceSummary = (overrides: Partial<SourceSummary> = {}): SourceSummary => ({
  id: 'source-1',
  kind: 'email',
  subject: 'Fwd: Winter Fair',
  sender: 'Friends of Oakfield',
  receivedAt: formatNow(),
  thumbnailPath: null,
  ...overrides,
})

export const createSourceItem = (overrides: Partial<SourceItem> = {}): SourceItem => ({
  ...createSourceSummary(),
  status: 'done',
  error: null,
  errorCode: null,
  link: null,
  ...overrides,
})

export const createReview = (overrides: Partial<Review> = {}): Review => ({
  id: 'review-1',
  sourceItemId: 'source-1',
  calendarId: 'calendar-1',
  kind: 'new',
  isCancellation: false,
  targetEventId: null,
  occurrenceDate: null,
  proposed: createEventFields(),
  current: null,
  changedFields: [],
  confidence: 0.6,
  reasons: [],
  state: 'pending',
  eventId: null,
  canApprove: true,
  canReject: true,
  canQuickApprove: false,
  source: createSourceSummary(),
  createdAt: formatNow(),
  expiresAt: addDays(new Date(), 30).toISOString(),
  ...overrides,
})

export const createReviewDetail = (overrides: Partial<ReviewDetail> = {}): ReviewDetail => ({
  ...createReview(),
  extracted: overrides.proposed ?? createEventFields(),
  original: { bodyText: 'Come to the Winter Fair at Oakfield Village Hall.', pages: [] },
  evidence: [],
  overlappingEvents: [],
  ...overrides,
})

export const createReviewPage = (
  reviews: Review[] = [],
  overrides: Partial<Schemas['ReviewPage']> = {},
): Schemas['ReviewPage'] => ({
  ...createPage(reviews),
  pendingCount: reviews.length,
  cardCount: 0,
  processingCount: 0,
  ...overrides,
})

export const createMember = (overrides: Partial<Member> = {}): Member => ({
  id: 'member-1',
  inviteEmail: 'partner@example.com',
  state: 'accepted',
  canEdit: true,
  invitedAt: formatNow(),
  ...overrides,
})

export const createInvite = (overrides: Partial<Invite> = {}): Invite => ({
  id: 'invite-1',
  calendarName: 'Under-10s football',
  calendarColor: '#8E7CF0',
  ownerEmail: 'coach@example.com',
  invitedAt: formatNow(),
  ...overrides,
})

export const createOutcome = (overrides: Partial<Outcome> = {}): Outcome => ({
  id: 'outcome-1',
  kind: 'added',
  message: 'Added to Family',
  fields: createEventFields(),
  calendarId: 'calendar-1',
  eventId: 'event-1',
  reviewId: null,
  source: createSourceSummary(),
  createdAt: formatNow(),
  ...overrides,
})

export const createScanResult = (
  overrides: Partial<Schemas['ScanResult']> = {},
): Schemas['ScanResult'] => ({
  status: 'added',
  sourceItemId: 'source-1',
  eventId: 'event-1',
  reviewId: null,
  eventIds: ['event-1'],
  reviewIds: [],
  error: null,
  ...overrides,
})

/** A scan that added one event. */
export const createSourceItemDetail = (
  overrides: Partial<SourceItemDetail> = {},
): SourceItemDetail => ({
  ...createSourceItem({ kind: 'camera', subject: null, sender: null }),
  original: { bodyText: null, pages: [] },
  result: createScanResult(),
  outcomes: [createOutcome()],
  ...overrides,
})
