// The release entry point. Babel replaces API_BASE_URL at build time; see docs/phone.md.
import { createNativeServices, registerApp } from '@/services/native'

import { App } from './App'

registerApp(App, createNativeServices(process.env.API_BASE_URL))
