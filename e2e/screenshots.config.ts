import { defineConfig } from '@playwright/test'

import { createConfig } from './support/createConfig'

export default defineConfig(createConfig({ isSeeded: true }), {
  testDir: 'screenshots',
  testMatch: '*.scenarios.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'tablet',
      grep: /@main/,
      use: { viewport: { width: 1024, height: 768 }, deviceScaleFactor: 1.5 },
    },
  ],
})
