import { type Locator, chromium } from '@playwright/test'

import type { Box } from '../../src/models/boxes'
import { DEFAULT_SETTINGS } from '../../src/models/settings'
import { phraseWith, phrases } from '../../src/testing/course'
import { DAY, type Learner, daysOf, recordOf } from '../../src/testing/learners'
import { LAUNCH_OPTIONS, PHONE } from '../chromium'
import { runCommand } from '../command'
import { seedBrowser } from '../seedBrowser'
import { originOf, serve } from '../serve/server'

const NOW = Date.parse('2027-01-06T09:00:00Z')
const STUDIED = 400
const PHRASES_A_BOX = 100
const DAYS_STUDIED = 40
const DAYS_AHEAD = 11
const SETTLE_MS = 600

/** Every eleventh phrase falls due this afternoon, and the one that is shown is due now. */
const learner = (): Learner => {
  const shown = phraseWith('把脏衣服')
  const records = phrases.slice(0, STUDIED).map((phrase, index) => {
    const box = (2 + Math.floor((STUDIED - 1 - index) / PHRASES_A_BOX)) as Box
    const wait = phrase === shown ? 0 : Math.min(index % DAYS_AHEAD, box) * DAY + DAY / 4
    return recordOf(phrase.id, box, NOW + wait, index % 2)
  })
  const unit = { level: 3, unit: 5 }
  return {
    records,
    days: daysOf(DAYS_STUDIED, NOW),
    settings: { ...DEFAULT_SETTINGS, lastUnit: unit, currentUnit: unit },
  }
}

runCommand(async () => {
  const server = await serve('dist', 0)
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  const page = await browser.newPage({
    baseURL: originOf(server),
    viewport: PHONE,
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
    serviceWorkers: 'block',
  })
  const button = (name: string | RegExp): Locator => page.getByRole('button', { name, exact: true })
  const save = async (name: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }

  try {
    await page.clock.setSystemTime(NOW)
    await seedBrowser(page, learner())
    await page.goto('/')
    await save('home')
    await button('Find').click()
    await page.getByRole('searchbox').fill('ruguo')
    await save('find')
    await button('Back').click()
    await page.getByTestId('today-action').click()
    await save('card-front')
    await button('Show answer').click()
    await save('card-back')

    await page.emulateMedia({ colorScheme: 'dark' })
    // Space flips a card and takes a summary's main step, and the arrow answers.
    while (!(await page.getByText('Done for today').last().isVisible())) {
      await page.keyboard.press((await button(/^Knew it/).isVisible()) ? 'ArrowRight' : 'Space')
    }
    await save('done-dark')
  } finally {
    await browser.close()
    server.close()
  }
})
