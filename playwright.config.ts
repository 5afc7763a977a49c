import { defineConfig } from '@playwright/test'

import { LAUNCH_OPTIONS, PHONE } from './tools/chromium'

const PORT = 8643
const baseURL = `http://127.0.0.1:${PORT}`

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { baseURL, viewport: PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, serviceWorkers: 'block' },
  webServer: { command: `node lib/serve/cli.js --port ${PORT}`, url: baseURL },
})
