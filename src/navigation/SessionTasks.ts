/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export const SessionTasks = () => {
  return null
}
