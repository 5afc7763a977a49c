import type { Page } from '@playwright/test'

import { type Learner, savedRows } from '../src/testing/learners'

/** Saves a learner's progress in the browser, from a page of the same address that is not the app. */
export const seedBrowser = async (page: Page, learner: Learner): Promise<void> => {
  await page.route('**/seed', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  )
  await page.goto('/seed')
  await page.evaluate(rows => rows.forEach(([key, value]) => localStorage.setItem(key, value)), savedRows(learner))
  await page.unrouteAll()
}
