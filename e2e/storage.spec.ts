import { type Page, chromium, expect } from '@playwright/test'
import { readFileSync } from 'node:fs'

import { phrases } from '../src/testing/course'
import { savedRows, veteran } from '../src/testing/learners'
import { LAUNCH_OPTIONS } from '../tools/chromium'
import { putRows, rowsInBrowser, seedBrowser, seedFirstVersion } from '../tools/seedBrowser'
import { button, grade, open, openTab, press, savedText, test } from './support/app'

const learner = veteran(phrases, 5, Date.now())
const rowsWith = (ending: string, text: string) =>
  savedRows(learner).map(([key, value]): [string, string] => [key, key.endsWith(ending) ? text : value])

const restore = async (page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /Restore backup/).click()])
  await chooser.setFiles(file)
}

test('progress from version 1.0.0 moves out of localStorage whole', async ({ page }) => {
  await seedFirstVersion(page, learner)
  await open(page)
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0)
  await open(page, 'progress')
  await expect(page.getByTestId('mastery-1')).toContainText('60/150 mastered · 90 learning')
  expect(await savedText(page)).toContain('rounds/0')
})

test('a damaged row costs only itself', async ({ page }) => {
  await putRows(page, rowsWith('rounds/0', '{x'))
  await open(page)
  await expect(page.getByText('Some game rounds')).toBeVisible()
  await press(button(page, 'Carry on'))
  await expect(page.getByTestId('level-1')).toContainText('40% mastered')
  await expect
    .poll(async () => Object.entries(await rowsInBrowser(page)).filter(([, text]) => text === '{x'))
    .toEqual([[expect.stringContaining('setAside'), '{x']])
})

test('a newer format is left untouched', async ({ page }) => {
  await putRows(page, rowsWith('head', '{"format":2}'))
  const before = await savedText(page)
  await open(page)
  await Promise.all([page.waitForEvent('load'), button(page, 'Restart').click()])
  await expect(page.getByText('Your progress could not be read')).toBeVisible()
  expect(await savedText(page)).toBe(before)
})

test('a corrupt pack shows the fatal screen', async ({ page }) => {
  await page.route('**/pack*.json', route => route.fulfill({ body: '{"phrases":[' }))
  await open(page)
  await expect(page.getByText('The course could not be loaded')).toBeVisible()
})

test("clearing the site's data under the open app loses nothing", async ({ page, context, baseURL }) => {
  await open(page, 'flashcards/1/1')
  await grade(page, true)
  await expect.poll(() => savedText(page)).toContain('h1-0001')
  await (
    await context.newCDPSession(page)
  ).send('Storage.clearDataForOrigin', { origin: baseURL ?? '', storageTypes: 'all' })
  await grade(page, true)
  await grade(page, true)
  await expect.poll(() => savedText(page)).toContain('h1-0003')
  await open(page)
  await expect(page.getByTestId('level-1')).toContainText('3 learning')
})

test('a full store shows a toast, and what failed is saved once there is room', async ({ page, context, baseURL }) => {
  const browser = await context.newCDPSession(page)
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL ?? '', quotaSize: 1 })
  await open(page, 'flashcards/1/1')
  await grade(page, true)
  await expect(page.getByText('Could not save progress')).toBeVisible()
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL ?? '' })
  await expect.poll(() => savedText(page), { timeout: 45_000 }).toContain('h1-0001')
})

test('a browser that is killed keeps every answer', async ({ baseURL }, { outputDir }) => {
  const launch = () =>
    chromium.launchPersistentContext(outputDir, { ...LAUNCH_OPTIONS, baseURL, serviceWorkers: 'block' })
  const first = await launch()
  const page = await first.newPage()
  await open(page, 'flashcards/1/1')
  for (let card = 0; card < 12; card += 1) {
    await grade(page, true)
  }
  await expect.poll(() => savedText(page)).toContain('h1-0012')
  const session = await first.browser()?.newBrowserCDPSession()
  const { processInfo = [] } = (await session?.send('SystemInfo.getProcessInfo')) ?? {}
  const closed = first.waitForEvent('close')
  process.kill(processInfo.find(({ type }) => type === 'browser')?.id ?? NaN, 'SIGKILL')
  await closed

  const second = await launch()
  const reopened = await second.newPage()
  await open(reopened)
  await expect(reopened.getByTestId('level-1')).toContainText('12 learning')
  await second.close()
})

test('a second tab waits, then carries on with what the first saved', async ({ page, context }) => {
  await open(page, 'flashcards/1/1')
  await grade(page, true)
  const second = await context.newPage()
  await open(second)
  await expect(second.getByText('Open in another tab')).toBeVisible()
  await page.bringToFront()
  await grade(page, true)
  await expect.poll(() => savedText(page)).toContain('h1-0002')
  await page.close()
  await expect(second.getByTestId('level-1')).toContainText('2 learning')
})

test('a backup of ten years restores in another profile', async ({ page, browser, baseURL }) => {
  await seedBrowser(page, veteran(phrases, 3650, Date.now()))
  await open(page, 'settings')
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /Save backup/).click()])
  await expect(page.getByText(/^Last saved/)).toBeVisible()
  const file = await download.path()

  const other = await browser.newPage({ baseURL, serviceWorkers: 'block' })
  await open(other, 'settings')
  await restore(other, file)
  await expect(other.getByText(/1500 phrases, 3650 quizzes and 3650 game rounds/)).toBeVisible()
  await press(button(other, 'Restore'))
  await openTab(other, 'Home')
  await expect(other.getByTestId('today')).toContainText('3650 days in a row')
  const rowsOf = async (of: Page) =>
    Object.entries(await rowsInBrowser(of))
      .filter(([key]) => !key.endsWith('head'))
      .map(([key, text]) => `${key.split('/').slice(2).join('/')} ${text.length}`)
  await expect.poll(() => rowsOf(other)).toEqual(await rowsOf(page))
  await other.close()

  await restore(page, { name: 'copy.txt', mimeType: 'text/plain', buffer: readFileSync(file).subarray(0, 9000) })
  await expect(page.getByRole('alert').filter({ hasText: 'cut short' })).toBeVisible()
})
