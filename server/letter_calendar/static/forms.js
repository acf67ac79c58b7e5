// Enhancements only: every form also works without this script.

for (const toggle of document.querySelectorAll('button[aria-controls]')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'))
  toggle.hidden = false
  toggle.addEventListener('click', () => {
    const isMasked = input.type === 'password'
    input.type = isMasked ? 'text' : 'password'
    toggle.textContent = isMasked ? 'Hide' : 'Show'
  })
}

const setSubmitting = isSubmitting => {
  for (const button of document.querySelectorAll('button[type=submit]')) {
    button.disabled = isSubmitting
  }
}

// A second submission would find its single-use link already redeemed.
window.addEventListener('submit', () => setSubmitting(true))
// The back button can restore the page with its button disabled.
window.addEventListener('pageshow', () => setSubmitting(false))
