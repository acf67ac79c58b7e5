import '@fontsource-variable/inter/opsz.css'
import './base.css'

import { createRoot } from 'react-dom/client'

// The workbench loads this page again in a phone-sized frame, so that the app measures a real
// window of that size and its modals stay inside it.
const MAX_PHONE_WIDTH = 600

const showsOnlyApp =
  window.innerWidth <= MAX_PHONE_WIDTH || new URLSearchParams(location.search).has('frameless')

const loadPage = async () =>
  showsOnlyApp
    ? (await import('./phone/Phone')).Phone
    : (await import('./workbench/Workbench')).Workbench

loadPage().then(Page => createRoot(document.getElementById('root')!).render(<Page />))
