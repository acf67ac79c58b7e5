import { defineConfig } from '@playwright/test'

import { createConfig } from './support/createConfig'

export default defineConfig(createConfig({ isSeeded: false }), { testDir: 'tests' })
