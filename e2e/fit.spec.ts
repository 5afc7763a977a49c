import { type Page, expect } from '@playwright/test'

import type { Phrase } from '../src/models/course'
import { DEFAULT_SETTINGS } from '../src/models/settings'
import { phrases } from '../src/testing/course'
import { recordOf } from '../src/testing/learners'
import { seedBrowser } from '../tools/seedBrowser'
import { button, open, press, test } from './support/app'

// Runs in the page, as 1,500 cards would take minutes from outside. An element is in view if nothing clips it.
const GO_THROUGH_REVIEW = `(async () => {
  const find = id => document.querySelector('[data-testid=' + id + ']')
  const settle = () => new Promise(resolve => { const { port1, port2 } = new MessageChannel(); port1.onmessage = resolve; port2.postMessage(0) })
  const key = name => { document.body.dispatchEvent(new KeyboardEvent('keydown', { key: name, bubbles: true })); return settle() }
  const isInView = element => {
    const box = element.getBoundingClientRect()
    const frame = find('card').firstElementChild.getBoundingClientRect()
    return box.top >= frame.top - 1 && box.bottom <= Math.min(frame.bottom, innerHeight) + 1 && box.left >= 0 && box.right <= innerWidth
  }
  const result = { seen: 0, hidden: [] }
  for (; result.seen < 1500; result.seen += 1) {
    if (!find('card')) await key('Enter')
    const hanzi = find('card-hanzi').textContent
    if (!isInView(find('card-hanzi'))) result.hidden.push('front: ' + hanzi)
    await key(' ')
    if (!isInView(find('card-english'))) result.hidden.push('English: ' + hanzi)
    const words = [...find('card').querySelectorAll('[aria-expanded]')].filter(word => !word.closest('[data-testid=pattern]'))
    // The first is the furthest from its gloss.
    const [word] = words
    word.click()
    await settle()
    const areInView = () => [word, find('gloss')].every(isInView)
    for (let wait = 0; wait < 20 && !areInView(); wait += 1) await new Promise(resolve => setTimeout(resolve, 50))
    if (!areInView()) result.hidden.push('gloss: ' + word.textContent + ' in ' + hanzi)
    await key('ArrowRight')
  }
  return result
})()`

const SMALL = { width: 320, height: 568 }

;[SMALL, { width: 844, height: 390 }].forEach(viewport => {
  test(`all 1,500 backs show their English, and a tapped word its gloss, at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    test.slow()
    await page.setViewportSize(viewport)
    await page.emulateMedia({ reducedMotion: 'reduce' })
    const records = phrases.map(({ id }) => recordOf(id, 2, Date.now() - 1000))
    await seedBrowser(page, { records, settings: { ...DEFAULT_SETTINGS, autoplayAudio: false } })
    await open(page, 'review')
    await page.evaluate('document.fonts.ready.then(() => undefined)')
    expect(await page.evaluate(GO_THROUGH_REVIEW)).toEqual({ seen: 1500, hidden: [] })
  })
})

const expectAllInView = async (page: Page, selector: string) => {
  for (const element of await page.locator(selector).all()) {
    await expect(element).toBeInViewport({ ratio: 0.95 })
  }
}

;[SMALL, { width: 360, height: 640 }, { width: 390, height: 844 }, { width: 844, height: 390 }].forEach(viewport => {
  test(`HSK 6 shows four options, the marked ones, the sheet and its tiles at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport)
    await open(page, 'quiz/6/12')
    for (let question = 0; question < 6; question += 1) {
      await expect(page.getByTestId('option').nth(3)).toBeInViewport({ ratio: 0.1 })
      await press(page.getByTestId('option').last())
      await expect(page.getByRole('button', { name: /correct answer$/ })).toBeVisible()
      await expectAllInView(page, '[data-testid=option][aria-label], [data-testid=feedback] > *')
      await press(button(page, 'Next'))
    }
    await open(page, 'fill-in/6/12')
    await expectAllInView(page, '[data-testid=tile], [data-testid=slot]')
  })
})

test("a card's pattern note and, in large text, its gloss come into view as they open", async ({ page, context }) => {
  const { id } = phrases.findLast(({ patterns, newWords }) => patterns && newWords.length > 3) as Phrase
  await page.setViewportSize(SMALL)
  await seedBrowser(page, { records: [recordOf(id, 2, Date.now() - 1000)] })
  await open(page, 'review')
  await press(button(page, 'Show answer'))
  await press(page.getByTestId('pattern').getByRole('button').last())
  await expect(button(page, 'Show phrases with this pattern')).toBeInViewport({ ratio: 0.95 })

  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await open(page, 'review')
  await press(button(page, 'Show answer'))
  await press(page.getByTestId('card').getByRole('button').first())
  await expect(page.getByTestId('gloss')).toBeInViewport({ ratio: 0.95 })
})

test("a taught card shows a new learner's hint, and its open pattern note", async ({ page }) => {
  await open(page, 'learn/4/1')
  await expect(page.getByText(/^Listen, read it aloud/)).toBeInViewport({ ratio: 0.95 })
  const earlier = phrases.filter(({ level, order }) => level === 4 && order < 123)
  await seedBrowser(page, { records: earlier.map(({ id }) => recordOf(id, 2, Date.now())) })
  await open(page, 'learn/4/7')
  await expect(page.getByTestId('pattern')).toBeInViewport({ ratio: 0.9 })
})

test('Level opens with a late next unit in view', async ({ page }) => {
  const studied = phrases.filter(({ level, unit }) => level === 4 && unit < 10)
  await seedBrowser(page, { records: studied.map(({ id }) => recordOf(id, 2, Date.now())) })
  await open(page)
  await press(page.getByTestId('level-4'))
  await expect(button(page, /Unit 10.*Next up/)).toBeInViewport({ ratio: 0.95 })
})

test("new words' glosses line up after words of any length", async ({ page }) => {
  const { id } = phrases.find(({ hanzi }) => hanzi.includes('水电费怎么算')) as Phrase
  await seedBrowser(page, { records: [recordOf(id, 2, Date.now() - 1000)] })
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await open(page, 'review')
  await press(button(page, 'Show answer'))
  const leftOf = async (gloss: string) => (await page.getByTestId('new-words').getByText(gloss).boundingBox())?.x
  expect(await leftOf('water and electricity')).toBe(await leftOf('to rent out'))
})

test("Today's button is in view on a small phone, and the grade buttons keep to two lines on its side", async ({
  page,
}) => {
  await page.setViewportSize(SMALL)
  await open(page)
  await expectAllInView(page, '[data-testid=today-action]')
  await seedBrowser(page, { records: phrases.map(({ id }) => recordOf(id, 4, Date.now() - 1000)) })
  await open(page)
  await expectAllInView(page, '[data-testid=today-action]')
  await page.setViewportSize({ width: SMALL.height, height: SMALL.width })
  await open(page, 'review')
  await press(button(page, 'Show answer'))
  expect((await button(page, /^Knew it/).boundingBox())?.height).toBe(52)
})
