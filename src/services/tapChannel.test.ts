import { createTapChannel } from './tapChannel'

test('a tap made before anyone listens goes to the first listener only', () => {
  const channel = createTapChannel<string>()
  const [firstListener, secondListener] = [jest.fn(), jest.fn()]
  channel.emit('review-1')

  channel.subscribe(firstListener)
  channel.subscribe(secondListener)

  expect(firstListener.mock.calls).toEqual([['review-1']])
  expect(secondListener).not.toHaveBeenCalled()
})

test('a delivered tap is not repeated for a later listener', () => {
  const channel = createTapChannel<string>()
  const laterListener = jest.fn()
  channel.subscribe(jest.fn())
  channel.emit('review-1')

  channel.subscribe(laterListener)

  expect(laterListener).not.toHaveBeenCalled()
})

test('an unsubscribed listener receives no tap', () => {
  const channel = createTapChannel<string>()
  const listener = jest.fn()
  channel.subscribe(listener)()

  channel.emit('review-1')

  expect(listener).not.toHaveBeenCalled()
})
