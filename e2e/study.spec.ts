import { type Page, expect } from '@playwright/test'

import { phrases } from '../src/testing/course'
import { DAY, recordOf } from '../src/testing/learners'
import { seedBrowser } from '../tools/seedBrowser'
import { open, press, button, flip, grade, phraseOnCard, savedText, test } from './support/app'

const drag = async (page: Page, text: string, distance: number) => {
  await page.waitForTimeout(400)
  const word = page.getByTestId('card').getByText(text, { exact: true }).first()
  await word.hover()
  const { x = 0, y = 0, width = 0 } = (await word.boundingBox()) ?? {}
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + distance, y + 30, { steps: 10 })
  await page.mouse.move(x + width / 2 + distance, y + 31, { steps: 10 })
  await page.mouse.up()
}

test('a learner studies a unit with sound, and reviews it a day later', async ({ page, played }) => {
  await open(page)
  for (const level of [1, 2, 3, 4, 5, 6]) {
    await expect(page.getByTestId(`level-${level}`)).toContainText('0% mastered')
  }
  await expect(button(page, /Continue/)).toBeHidden()
  await expect(page.getByTestId('review-due')).toContainText('0 phrases')

  await press(page.getByTestId('level-1'))
  await press(page.getByTestId('unit-1'))
  await press(button(page, 'Flashcards'))
  await expect(page.getByTestId('card')).toContainText('你好！')
  await expect(page.getByTestId('card')).not.toContainText(/nǐhǎo|Hello/)
  await expect.poll(() => played).toEqual(['h1-0001.mp3'])
  for (let card = 0; card < 20; card += 1) {
    await grade(page, card % 5 > 0)
  }
  await expect(page.getByTestId('tally-right')).toHaveText('16Known')
  await press(button(page, 'Done'))
  await expect(page.getByRole('img', { name: 'Box 1' })).toHaveCount(20)

  await page.clock.setFixedTime(Date.now() + DAY + 60_000)
  await open(page)
  await expect(page.getByTestId('review-due')).toContainText('20 phrases')
  await press(page.getByTestId('review-due'))
  await expect(page.getByTestId('position')).toHaveText('1 / 20')
})

test('"Knew it" takes box 2 to box 3, and the breakdown shows each word', async ({ page }) => {
  const now = new Date(2027, 0, 6, 12).getTime()
  await page.clock.setFixedTime(now)
  await seedBrowser(page, { records: [recordOf('h1-0007', 2, now)] })
  await open(page, 'review')
  await flip(page)
  await press(button(page, 'Knew it, next in 7 days'))
  await expect.poll(() => savedText(page)).toContain('2027-01-13')
  await open(page, 'phrase/h1-0007')
  await expect(page.getByText('Box 3 · Due on 13 Jan 2027 at 12:00')).toBeVisible()
  await expect(page.getByTestId('word')).toHaveText([/^请qǐngplease/, /^坐zuòto sit/])
})

test('of 60 due, 50 cards in a row each play their own clip', async ({ page, played }) => {
  const spread = phrases.filter((_, index) => index % 25 === 0)
  await seedBrowser(page, { records: spread.map(({ id }) => recordOf(id, 1, Date.now() - DAY)) })
  await open(page)
  await press(page.getByTestId('review-due'))
  for (let card = 1; card <= 50; card += 1) {
    await expect(page.getByTestId('position')).toHaveText(`${card} / 50`)
    const { audioFile } = await phraseOnCard(page)
    await expect.poll(() => played.slice(card - 1)).toEqual([audioFile])
    await page.keyboard.press('Space')
    await page.keyboard.press('ArrowRight')
  }
  await expect(page.getByText('10 still due')).toBeVisible()
  await page.keyboard.press('Enter')
  await expect(page.getByTestId('position')).toHaveText('1 / 10')
})

test('keys flip, grade, replay and undo, and do nothing on the front', async ({ page, played }) => {
  await open(page, 'flashcards/1/1')
  await press(button(page, 'Play audio'))
  await page.keyboard.press('ArrowRight')
  await expect(page.getByTestId('position')).toHaveText('1 / 20')
  await page.keyboard.press('Space')
  await expect(page.getByTestId('card-english')).toHaveText('Hello!')
  await page.keyboard.press('ArrowLeft')
  await expect.poll(() => played.at(-1)).toBe('h1-0002.mp3')
  await page.keyboard.press('r')
  await expect.poll(() => played.filter(file => file === 'h1-0002.mp3').length).toBe(2)
  await page.keyboard.press('s')
  await expect.poll(() => played.filter(file => file === 'h1-0002.mp3').length).toBe(3)
  await expect.poll(() => savedText(page)).toContain('h1-0001')
  // As on a Russian layout.
  await page.evaluate(() =>
    document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'я', code: 'KeyZ', bubbles: true })),
  )
  await expect(page.getByTestId('card-english')).toHaveText('Hello!')
  await expect.poll(() => savedText(page)).not.toContain('h1-0001')
})

for (const key of ['Enter', 'Space']) {
  test(`holding ${key} flips one card and grades none`, async ({ page }) => {
    await open(page, 'flashcards/1/1')
    await button(page, 'Show answer').focus()
    for (let repeat = 0; repeat < 6; repeat += 1) {
      await page.keyboard.down(key)
    }
    await page.keyboard.up(key)
    await expect(page.getByTestId('card-english')).toHaveText('Hello!')
    await expect(page.getByTestId('position')).toHaveText('1 / 20')
  })
}

test('swipes grade, and a short drag neither grades nor opens a gloss', async ({ page }) => {
  await open(page, 'flashcards/1/1')
  await flip(page)
  await drag(page, '你好', 25)
  await expect(page.getByText('Tap a word for its meaning')).toBeVisible()
  await drag(page, '你好', 160)
  await expect(page.getByTestId('position')).toHaveText('2 / 20')
  await flip(page)
  await drag(page, '谢谢', -140)
  await expect(page.getByTestId('position')).toHaveText('3 / 20')
  await press(button(page, 'Close'))
  await expect(page.getByTestId('tally-right')).toHaveText('1Known')
  await expect(page.getByText('Thank you!').locator('visible=true')).toHaveCount(1)
})

test('a clip that cannot load shows a toast', async ({ page }) => {
  await page.route('**/*.mp3', route => route.fulfill({ status: 404 }))
  await open(page, 'phrase/h1-0001')
  await press(button(page, 'Play audio'))
  await expect(page.getByText('Audio unavailable')).toBeVisible()
})

test('Find takes text from an input method, and shows a character that our font lacks', async ({ page, context }) => {
  await open(page)
  await press(button(page, 'Find'))
  const field = page.getByRole('searchbox')
  await expect(field).toBeFocused()
  // The page that an on-screen keyboard leaves.
  await page.setViewportSize({ width: 390, height: 420 })
  const keyboard = await context.newCDPSession(page)
  await keyboard.send('Input.imeSetComposition', { text: "zai'jian", selectionStart: 8, selectionEnd: 8 })
  await expect(page.getByTestId('found').first()).toContainText('Goodbye!')
  await expect(page.getByTestId('found').first()).toBeInViewport()
  await keyboard.send('Input.insertText', { text: '再见' })
  await expect(field).toHaveValue('再见')
  await expect(page.getByTestId('found').first()).toContainText('Goodbye!')
  await field.fill('龘')
  await expect(page.getByText('No phrase matches.')).toBeVisible()
  await expect(field).toHaveCSS('font-family', /sans-serif$/)
})
