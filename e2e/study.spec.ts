import { type Page, expect } from '@playwright/test'

import { phrases } from '../src/testing/course'
import { DAY, recordOf } from '../src/testing/learners'
import { seedBrowser } from '../tools/seedBrowser'
import { button, flip, grade, openTab, phraseOnCard, savedText, test } from './support/app'

const drag = async (page: Page, text: string, distance: number) => {
  const word = page.getByTestId('card').getByText(text, { exact: true })
  await word.hover()
  const { x = 0, y = 0, width = 0 } = (await word.boundingBox()) ?? {}
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + distance, y + 30, { steps: 10 })
  await page.mouse.move(x + width / 2 + distance, y + 31, { steps: 10 })
  await page.mouse.up()
}

test('a learner studies a unit with sound, and reviews it a day later', async ({ page, played }) => {
  await page.goto('/')
  for (const level of [1, 2, 3, 4, 5, 6]) {
    await expect(page.getByTestId(`level-${level}`)).toContainText('0% mastered')
  }
  await expect(button(page, /Continue/)).toBeHidden()
  await expect(page.getByTestId('review-due')).toContainText('0 phrases')

  await page.getByTestId('level-1').click()
  await page.getByTestId('unit-1').click()
  await button(page, 'Flashcards').click()
  await expect(page.getByTestId('card')).toContainText('你好！')
  await expect(page.getByTestId('card')).not.toContainText(/nǐhǎo|Hello/)
  await expect.poll(() => played).toEqual(['h1-0001.mp3'])
  for (let card = 0; card < 20; card += 1) {
    await grade(page, card % 5 > 0)
  }
  await expect(page.getByTestId('tally-right')).toHaveText('16Known')
  await button(page, 'Done').click()
  await expect(page.getByRole('img', { name: 'Box 1' })).toHaveCount(20)

  await page.clock.setFixedTime(Date.now() + DAY + 60_000)
  await page.goto('/')
  await expect(page.getByTestId('review-due')).toContainText('20 phrases')
  await page.getByTestId('review-due').click()
  await expect(page.getByTestId('position')).toHaveText('1 / 20')
})

test('"Knew it" takes box 2 to box 3, and the breakdown shows each word', async ({ page }) => {
  const now = new Date(2027, 0, 6, 12).getTime()
  await page.clock.setFixedTime(now)
  await seedBrowser(page, { records: [recordOf('h1-0007', 2, now)] })
  await page.goto('/review')
  await flip(page)
  await button(page, 'Knew it, next in 7 days').click()
  await page.goto('/phrase/h1-0007')
  await expect(page.getByText('Box 3 · Due on 13 Jan 2027 at 12:00')).toBeVisible()
  await expect(page.getByTestId('word')).toHaveText([/^请qǐngplease/, /^坐zuòto sit/])
})

test('of 60 due, 50 cards in a row each play their own clip', async ({ page, played }) => {
  const spread = phrases.filter((_, index) => index % 25 === 0)
  await seedBrowser(page, { records: spread.map(({ id }) => recordOf(id, 1, Date.now() - DAY)) })
  await page.goto('/')
  await page.getByTestId('review-due').click()
  for (let card = 1; card <= 50; card += 1) {
    await expect(page.getByTestId('position')).toHaveText(`${card} / 50`)
    const { audioFile } = await phraseOnCard(page)
    await expect.poll(() => played.slice(card - 1)).toEqual([audioFile])
    await page.keyboard.press('Space')
    await page.keyboard.press('ArrowRight')
  }
  await expect(page.getByText('10 still due')).toBeVisible()
})

test('keys flip, grade, replay and undo, and do nothing on the front', async ({ page, played }) => {
  await page.goto('/flashcards/1/1')
  await button(page, 'Play audio').click()
  await page.keyboard.press('ArrowRight')
  await expect(page.getByTestId('position')).toHaveText('1 / 20')
  await page.keyboard.press('Space')
  await expect(page.getByTestId('card-english')).toHaveText('Hello!')
  await page.keyboard.press('ArrowLeft')
  await expect.poll(() => played.at(-1)).toBe('h1-0002.mp3')
  await page.keyboard.press('r')
  await expect.poll(() => played.filter(file => file === 'h1-0002.mp3').length).toBe(2)
  expect(await savedText(page)).toContain('h1-0001')
  await page.keyboard.press('z')
  await expect(page.getByTestId('card-hanzi')).toHaveText('你好！')
  expect(await savedText(page)).not.toContain('h1-0001')
})

test('swipes grade, and a short drag neither grades nor opens a gloss', async ({ page }) => {
  await page.goto('/flashcards/1/1')
  await flip(page)
  await drag(page, '你好', 25)
  await expect(page.getByText('Tap a word for its meaning')).toBeVisible()
  await drag(page, '你好', 160)
  await expect(page.getByTestId('position')).toHaveText('2 / 20')
  await flip(page)
  await drag(page, '谢谢', -140)
  await expect(page.getByTestId('position')).toHaveText('3 / 20')
  await button(page, 'Close').click()
  await expect(page.getByTestId('tally-right')).toHaveText('1Known')
  await expect(page.getByText('Thank you!').locator('visible=true')).toHaveCount(1)
})

test('a double click acts once', async ({ page }) => {
  await page.goto('/flashcards/1/1')
  await button(page, 'Show answer').dblclick({ position: { x: 60, y: 20 } })
  await expect(page.getByTestId('card-english')).toBeVisible()
  await button(page, /^Knew it/).dblclick()
  await expect(page.getByTestId('position')).toHaveText('2 / 20')
  await expect(button(page, 'Show answer')).toBeVisible()
})

test("the browser's Back goes back a screen, and a wrong address leads Home", async ({ page }) => {
  await page.goto('/')
  await page.getByTestId('level-3').click()
  await page.getByTestId('unit-2').click()
  await button(page, 'Flashcards').click()
  await expect(page).toHaveURL(/flashcards\/3\/2$/)
  await grade(page, true)
  await page.evaluate('history.back()')
  await expect(page.getByText('Session ended')).toBeVisible()
  await button(page, 'Done').click()
  await expect(button(page, 'Flashcards')).toBeVisible()
  await page.goBack()
  await expect(page.getByTestId('unit-2')).toBeVisible()
  await openTab(page, 'Home')
  await expect(button(page, /Continue/)).toContainText('HSK 3 · Unit 2')

  for (const address of ['/hsk/7', '/flashcards/1/99', '/quiz/x', '/phrase/none', '/result/none', '/mistakes/none']) {
    await page.goto(address)
    await button(page, 'Go to Home').click()
    await expect(page.getByTestId('level-1')).toBeVisible()
  }
})

test('a clip that cannot load shows a toast', async ({ page }) => {
  await page.route('**/*.mp3', route => route.fulfill({ status: 404 }))
  await page.goto('/phrase/h1-0001')
  await button(page, 'Play audio').click()
  await expect(page.getByText('Audio unavailable')).toBeVisible()
})
