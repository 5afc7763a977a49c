import type { Page } from '@playwright/test'

import { type Learner, firstVersionRows, savedRows } from '../src/testing/learners'

// As text, since a compiler would add helpers that the page lacks. It resolves with all rows.
const exchangeRows = (rows: [string, string][]): string => `new Promise((resolve, reject) => {
  const opening = indexedDB.open('hsk-phrases')
  opening.onupgradeneeded = () => opening.result.createObjectStore('rows')
  opening.onerror = () => reject(opening.error)
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('rows', 'readwrite')
    const store = transaction.objectStore('rows')
    JSON.parse(${JSON.stringify(JSON.stringify(rows))}).forEach(([key, value]) => store.put(value, key))
    const [keys, values] = [store.getAllKeys(), store.getAll()]
    transaction.oncomplete = () => {
      opening.result.close()
      resolve(${rows.length} ? {} : Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])))
    }
  }
})`

export const rowsInBrowser = (page: Page): Promise<Record<string, string>> => page.evaluate(exchangeRows([]))

/** Goes to a page of the same address that is not the app. */
const leaveApp = async (page: Page): Promise<void> => {
  await page.route('**/seed', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  )
  await page.goto('/seed')
  await page.unroute('**/seed')
}

export const putRows = async (page: Page, rows: [string, string][]): Promise<void> => {
  await leaveApp(page)
  await page.evaluate(exchangeRows(rows))
}

export const seedBrowser = (page: Page, learner: Learner): Promise<void> => putRows(page, savedRows(learner))

/** Saves a learner's progress where version 1.0.0 did, and as it did. */
export const seedFirstVersion = async (page: Page, learner: Learner): Promise<void> => {
  await leaveApp(page)
  await page.evaluate(
    rows => rows.forEach(([key, value]) => localStorage.setItem(key, value)),
    firstVersionRows(learner),
  )
}
