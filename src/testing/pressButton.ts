import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits for a button, then presses it. */
export const pressButton = async (name: string | RegExp) => {
  const button = await screen.findByRole('button', { name })
  // A handler that opens a dialog resolves only when it closes, so its promise is not awaited.
  await act(async () => {
    fireEvent.press(button)
  })
}
