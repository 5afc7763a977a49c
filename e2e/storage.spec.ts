import { expect } from '@playwright/test'

import { phrases } from '../src/testing/course'
import { veteran } from '../src/testing/learners'
import { seedBrowser } from '../tools/seedBrowser'
import { button, grade, savedText, test } from './support/app'

const DAMAGE: Record<string, [keyEnding: string, value: string]> = {
  'a corrupt row': ['progress/1-1', '[{"phraseId":'],
  'a row of the wrong shape': ['attempts/0', '[1,2]'],
  'a newer format': ['head', '{"format":2}'],
}

Object.entries(DAMAGE).forEach(([name, damage]) => {
  test(`${name} is left untouched`, async ({ page }) => {
    await seedBrowser(page, veteran(phrases, 5, Date.now()))
    await page.evaluate(
      ([ending, value]) =>
        localStorage.setItem(Object.keys(localStorage).find(key => key.endsWith(ending)) ?? '', value),
      damage,
    )
    const before = await savedText(page)
    await page.goto('/')
    await Promise.all([page.waitForEvent('load'), button(page, 'Restart').click()])
    await expect(page.getByText('Your progress could not be read')).toBeVisible()
    expect(await savedText(page)).toBe(before)
  })
})

test('a corrupt pack shows the fatal screen', async ({ page }) => {
  await page.route('**/pack*.json', route => route.fulfill({ body: '{"phrases":[' }))
  await page.goto('/')
  await expect(page.getByText('The course could not be loaded')).toBeVisible()
})

test('a full store shows a toast, and the next write makes the failed one good', async ({ page }) => {
  await page.goto('/flashcards/1/1')
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size))
      } catch {
        // Too large: try half.
      }
    }
  })
  await grade(page, true)
  await expect(page.getByText('Could not save progress')).toBeVisible()
  await page.evaluate(() => localStorage.removeItem('filler'))
  await grade(page, true)
  await page.goto('/')
  await expect(page.getByTestId('level-1')).toContainText('2 learning')
})

test('a second tab waits, then carries on with what the first saved', async ({ page, context }) => {
  await page.goto('/flashcards/1/1')
  await grade(page, true)
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText('Open in another tab')).toBeVisible()
  await page.bringToFront()
  await grade(page, true)
  await page.close()
  await expect(second.getByTestId('level-1')).toContainText('2 learning')
})

test('ten years of daily quizzes and rounds fit', async ({ page }) => {
  await seedBrowser(page, veteran(phrases, 3650, Date.now()))
  await page.goto('/review')
  await grade(page, true)
  await page.goto('/')
  await expect(page.getByTestId('review-due')).toContainText('299 phrases')
})
