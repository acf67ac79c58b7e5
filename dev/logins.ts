/** The accounts that the dev server seeds. */
export const TEST_EMAILS = [
  'plus@example.com',
  'free@example.com',
  'partner@example.com',
  'lapsed@example.com',
]

export const TEST_PASSWORD = 'letter-calendar'
