import { chromium } from '@playwright/test'

import type { Box } from '../../src/models/boxes'
import { DEFAULT_SETTINGS } from '../../src/models/settings'
import { phraseWith, phrases } from '../../src/testing/course'
import { DAY, recordOf } from '../../src/testing/learners'
import { LAUNCH_OPTIONS, PHONE } from '../chromium'
import { runCommand } from '../command'
import { seedBrowser } from '../seedBrowser'
import { originOf, serve } from '../serve/server'

const NOW = Date.parse('2027-01-06T09:00:00Z')
const STUDIED = 380
const PHRASES_A_BOX = 90
const DAYS_AHEAD = 11
const SETTLE_MS = 600

runCommand(async () => {
  const server = await serve('dist', 0)
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  const baseURL = originOf(server)
  const page = await browser.newPage({ baseURL, viewport: PHONE, deviceScaleFactor: 2, timezoneId: 'UTC' })
  const save = async (name: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }

  try {
    const shown = phraseWith('我和女儿都喜欢狗。')
    const records = phrases.slice(0, STUDIED).map((phrase, index) => {
      const box = (1 + Math.floor((STUDIED - index) / PHRASES_A_BOX)) as Box
      return phrase === shown
        ? recordOf(phrase.id, 2, NOW)
        : recordOf(phrase.id, box, NOW + (1 + ((index * index) % DAYS_AHEAD)) * DAY, index % 2)
    })
    await page.clock.setFixedTime(NOW)
    await seedBrowser(page, { records, settings: { ...DEFAULT_SETTINGS, lastUnit: { level: 3, unit: 4 } } })
    await page.goto('/')
    await save('home')
    await page.getByTestId('review-due').click()
    await save('card-front')
    await page.getByRole('button', { name: 'Show answer' }).click()
    await page.getByRole('button', { name: '女儿' }).click()
    await save('card-back')
    await page.getByRole('button', { name: 'Knew it' }).click()
    await page.emulateMedia({ colorScheme: 'dark' })
    await page.reload()
    await save('review-dark')
  } finally {
    await browser.close()
    server.close()
  }
})
