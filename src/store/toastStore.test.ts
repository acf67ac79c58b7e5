import { createToastStore, UNDO_DURATION_MS } from './toastStore'

jest.useFakeTimers()

const showUndoToast = () => {
  const store = createToastStore()
  const onUndo = jest.fn()
  store.getState().showToast({ message: 'Added to Family', onUndo })
  return { store, onUndo }
}

test('Undo is available until 10 seconds have passed', () => {
  const { store, onUndo } = showUndoToast()
  jest.advanceTimersByTime(9_999)

  store.getState().undoToast()

  expect(onUndo).toHaveBeenCalledTimes(1)
})

test('the toast disappears after its duration', () => {
  const { store } = showUndoToast()

  jest.advanceTimersByTime(UNDO_DURATION_MS)

  expect(store.getState().toast).toBeNull()
})

test('pressing Undo twice undoes once', () => {
  const { store, onUndo } = showUndoToast()

  store.getState().undoToast()
  store.getState().undoToast()

  expect(onUndo).toHaveBeenCalledTimes(1)
})

test("a new toast is not hidden by the previous toast's timer", () => {
  const { store } = showUndoToast()
  jest.advanceTimersByTime(UNDO_DURATION_MS - 1)

  store.getState().showToast({ message: 'Link copied' })
  jest.advanceTimersByTime(1)

  expect(store.getState().toast?.message).toBe('Link copied')
})
