import { type Page, expect } from '@playwright/test'

import { DEFAULT_SETTINGS } from '../../src/models/settings'
import { phrases } from '../../src/testing/course'
import { DAY, recordOf, veteran } from '../../src/testing/learners'
import { seedBrowser } from '../../tools/seedBrowser'
import { button, flip, openTab } from './app'

const longest = phrases.reduce((a, b) => (b.hanzi.length > a.hanzi.length ? b : a))

/** Opens every screen and state in turn, with the longest phrase on the card. */
export const tour = async (page: Page, inspect: (name: string) => Promise<void>): Promise<void> => {
  const visit = async (name: string, landmark: string | RegExp) => {
    await expect(page.getByText(landmark).locator('visible=true').first()).toBeVisible()
    // Long enough for a spring to come to rest.
    await page.waitForTimeout(500)
    await inspect(name)
  }
  const { level, unit, id, hanzi } = longest
  const others = phrases
    .slice(0, 400)
    .map((phrase, index) =>
      recordOf(phrase.id, ([1, 2, 3, 4, 5] as const)[index % 5] ?? 1, Date.now() + (1 + index) * (DAY / 50), index % 2),
    )

  await page.goto('/flashcards/1/1')
  await visit('first card', 'Tap to flip')
  await seedBrowser(page, {
    ...veteran(phrases, 12, Date.now()),
    settings: { ...DEFAULT_SETTINGS, lastUnit: { level: 3, unit: 6 } },
    records: [...others, recordOf(id, 2, Date.now())],
  })
  await page.goto('/')
  await visit('home', 'Review due')
  await page.getByTestId(`level-${level}`).click()
  await visit('level', 'Level quiz')
  await page.getByTestId(`unit-${unit}`).click()
  await visit('unit', 'Fill-in Game')
  await button(page, new RegExp(hanzi)).click()
  await visit('phrase', 'Word breakdown')

  await openTab(page, 'Review')
  await visit('front', 'Tap to flip')
  await flip(page)
  await page.getByTestId('card').getByRole('button').first().click()
  await visit('back', 'Knew it')
  await button(page, /^Again/).click()
  await visit('summary', 'Session complete')
  await button(page, 'Done').click()
  await openTab(page, 'Review')
  await visit('nothing due', /Nothing due/)

  await openTab(page, 'Progress')
  await visit('progress', 'Mastered phrases')
  await page.getByTestId('attempt').first().click()
  await visit('result', 'Review mistakes')
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await visit('settings', 'Haptics')
  await button(page, 'Reset all progress').click()
  await visit('dialog', 'Cancel')
  await button(page, 'Cancel').click()
  await button(page, 'About and licences').click()
  await visit('about', 'The course')

  await page.goto(`/quiz/${level}/${unit}`)
  await visit('question', /^Choose/)
  await page.getByTestId('option').first().click()
  await visit('answered', /^(Correct|Not quite)$/)

  await page.goto(`/fill-in/${level}/${unit}`)
  await visit('puzzle', 'Check')
  for (let puzzle = 1; puzzle <= 10; puzzle += 1) {
    await expect(page.getByTestId('position')).toHaveText(`${puzzle} / 10`)
    for (let tile = await page.getByTestId('slot').count(); tile > 0; tile -= 1) {
      await page.getByTestId('tile').nth(tile).click()
    }
    await button(page, 'Check').click()
    if (puzzle === 1) {
      await visit('checked', 'Next')
    }
    await button(page, 'Next').click()
  }
  await visit('score', 'Round complete')

  await page.evaluate(() => localStorage.setItem('hsk-phrases/head', '{'))
  await page.goto('/')
  await visit('notice', 'Restart')
}
