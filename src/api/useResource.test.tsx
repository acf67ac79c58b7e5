import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { HEALTH_CHECK_INTERVAL_MS } from '@/store/monitorConnection'
import {
  createCalendar,
  createDeferred,
  createErrorResponse,
  createPage,
  createReview,
  createReviewPage,
  createTestApp,
  returnToForeground,
} from '@/testing'
import { useCalendar, usePendingReviews } from './resources'
import { useResourceCache } from './useResourceCache'

const CalendarName = () => {
  const calendar = useCalendar('calendar-1')
  const { invalidate } = useResourceCache()
  return (
    <Screen resource={calendar}>
      <ResourceView resource={calendar}>{({ name }) => <AppText>{name}</AppText>}</ResourceView>
      <Button label="Invalidate" onPress={() => invalidate(['calendars'])} />
    </Screen>
  )
}

const createList = (name: string) => createPage([createCalendar({ name })])

const renderLoadedCalendar = async () => {
  const app = createTestApp()
  await app.renderScreen(<CalendarName />)
  await screen.findByText('Family')
  return app
}

const waitUntilPersisted = (text: RegExp) =>
  waitFor(async () => expect(await AsyncStorage.getItem('accounts/user-1/resources')).toMatch(text))

test('a skeleton shows until the first response', async () => {
  const app = createTestApp()
  const reply = createDeferred<ReturnType<typeof createList>>()
  app.server.on('GET /calendars', () => reply.promise)

  await app.renderScreen(<CalendarName />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
  reply.resolve(createList('Family'))
  await screen.findByText('Family')
})

test('Retry loads again after an error', async () => {
  const app = createTestApp()
  app.server.on('GET /calendars', createErrorResponse(500))
  await app.renderScreen(<CalendarName />)
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  app.server.on('GET /calendars', createList('Family'))

  fireEvent.press(retryButton)

  expect(await screen.findByText('Family')).toBeOnTheScreen()
})

test('an offline launch shows the persisted data with the banner', async () => {
  const app = await renderLoadedCalendar()
  await waitUntilPersisted(/Family/)
  screen.unmount()
  app.services.network.isConnected = false

  await app.renderScreen(<CalendarName />)

  expect(await screen.findByText('Family')).toBeOnTheScreen()
  expect(screen.getByRole('alert')).toHaveTextContent(/Offline.*Last updated/)
})

test('data stays persisted after a reload fails', async () => {
  const app = await renderLoadedCalendar()
  app.server.isReachable = false

  await returnToForeground()

  await waitUntilPersisted(/Family.*"status":"error"/)
})

test('reconnecting reloads and removes the banner', async () => {
  const app = await renderLoadedCalendar()
  await app.setConnected(false)
  app.server.on('GET /calendars', createList('Home'))

  await app.setConnected(true)

  expect(await screen.findByText('Home')).toBeOnTheScreen()
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen()
})

test('an unreachable server is checked until it answers', async () => {
  const app = createTestApp()
  app.server.isReachable = false
  await app.renderScreen(<CalendarName />)
  await screen.findByText('Offline')

  app.server.isReachable = true

  const timeout = 3 * HEALTH_CHECK_INTERVAL_MS
  expect(await screen.findByText('Family', {}, { timeout })).toBeOnTheScreen()
})

test('a response from before an invalidation does not replace a newer one', async () => {
  const app = createTestApp()
  const slowReply = createDeferred<ReturnType<typeof createList>>()
  app.server.on('GET /calendars', () => slowReply.promise)
  await app.renderScreen(<CalendarName />)
  await waitFor(() => expect(app.server.getRequests('GET /calendars')).toHaveLength(1))
  app.server.on('GET /calendars', createList('Newer'))
  fireEvent.press(screen.getByRole('button', { name: 'Invalidate' }))
  await screen.findByText('Newer')

  await act(async () => slowReply.resolve(createList('Older')))

  await waitUntilPersisted(/Newer/)
  expect(screen.queryByText('Older')).not.toBeOnTheScreen()
})

test('a calendar that left the list is reported as gone', async () => {
  const app = await renderLoadedCalendar()
  app.server.on('GET /calendars', createPage())

  await returnToForeground()

  expect(await screen.findByText('This calendar is no longer here')).toBeOnTheScreen()
})

test('the next page is requested with the cursor and appended', async () => {
  const ReviewIds = () => {
    const { data, loadMore } = usePendingReviews()
    return <Button label={data?.map(({ id }) => id).join() ?? ''} onPress={loadMore} />
  }
  const app = createTestApp()
  app.server.on('GET /reviews', ({ query }) =>
    query.cursor === 'page-2'
      ? createReviewPage([createReview({ id: 'second' })])
      : createReviewPage([createReview({ id: 'first' })], { nextCursor: 'page-2' }),
  )
  await app.renderScreen(<ReviewIds />)

  fireEvent.press(await screen.findByText('first'))

  expect(await screen.findByText('first,second')).toBeOnTheScreen()
})
