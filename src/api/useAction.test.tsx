import { fireEvent, screen } from '@testing-library/react-native'
import { AppText } from '@/components/AppText'
import { Screen } from '@/components/Screen'
import { createErrorResponse, createMe, createTestApp } from '@/testing'
import { UNEXPECTED_ERROR_MESSAGE } from './errors'
import { useMe } from './resources'
import { useAction } from './useAction'

/** Its text is never disabled, so only the hook can stop a second press. */
const ResetAddress = ({ onSuccess }: { onSuccess?: () => void }) => {
  const me = useMe().data
  const reset = useAction({
    perform: api => api.POST('/me/inbound-address'),
    invalidates: ['me'],
    onSuccess,
  })
  return (
    <Screen>
      <AppText>{me?.inboundAddress}</AppText>
      <AppText onPress={() => reset.run()}>Reset</AppText>
    </Screen>
  )
}

const renderAction = async (onSuccess?: () => void) => {
  const app = createTestApp()
  app.server.on('POST /me/inbound-address', () => {
    app.server.on('GET /me', createMe({ inboundAddress: 'new@in.example.com' }))
    return createMe()
  })
  await app.renderScreen(<ResetAddress onSuccess={onSuccess} />)
  await screen.findByText(app.me.inboundAddress)
  return app
}

const pressReset = () => fireEvent.press(screen.getByText('Reset'))

test('success reloads the invalidated resources', async () => {
  await renderAction()

  pressReset()

  expect(await screen.findByText('new@in.example.com')).toBeOnTheScreen()
})

test('a second press while pending sends nothing', async () => {
  const app = await renderAction()

  pressReset()
  pressReset()

  await screen.findByText('new@in.example.com')
  expect(app.server.getRequests('POST /me/inbound-address')).toHaveLength(1)
})

test("a refusal shows the server's message", async () => {
  const app = await renderAction()
  app.server.on('POST /me/inbound-address', createErrorResponse(409, { message: 'Not now' }))

  pressReset()

  expect(await screen.findByText('Not now')).toBeOnTheScreen()
})

test("a programming error's message is not shown to the user", async () => {
  await renderAction(() => {
    throw new TypeError('undefined is not a function')
  })

  pressReset()

  expect(await screen.findByText(UNEXPECTED_ERROR_MESSAGE)).toBeOnTheScreen()
})

test('offline, the action is blocked', async () => {
  const app = await renderAction()
  await app.setConnected(false)

  pressReset()

  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(app.server.getRequests('POST /me/inbound-address')).toEqual([])
})
