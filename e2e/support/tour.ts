import { type Page, expect } from '@playwright/test'

import { DEFAULT_SETTINGS } from '../../src/models/settings'
import { phrases } from '../../src/testing/course'
import { DAY, daysOf, recordOf, veteran } from '../../src/testing/learners'
import { putRows, seedBrowser } from '../../tools/seedBrowser'
import { open, press, button, flip, openTab } from './app'

const longest = phrases.reduce((a, b) => (b.hanzi.length > a.hanzi.length ? b : a))

/** Opens every screen and state in turn, with the longest phrase on the card. */
export const tour = async (page: Page, inspect: (name: string) => Promise<void>): Promise<void> => {
  const visit = async (name: string, landmark: string | RegExp) => {
    await expect(page.getByText(landmark).locator('visible=true').first()).toBeVisible()
    // Long enough for a spring to come to rest.
    await page.waitForTimeout(500)
    await inspect(name)
  }
  const { level, unit, id, english } = longest
  const others = phrases
    .slice(0, 400)
    .map((phrase, index) =>
      recordOf(phrase.id, ([1, 2, 3, 4, 5] as const)[index % 5] ?? 1, Date.now() + (1 + index) * (DAY / 50), index % 2),
    )

  await open(page)
  await visit('fresh home', 'Review due')
  await press(page.getByTestId('today-action'))
  await visit('taught card', 'Hear the tones')
  await press(button(page, 'Hear the tones'))
  await visit('tones', /^First tone/)
  await open(page, 'flashcards/1/1')
  await visit('first card', 'Tap to flip')
  await seedBrowser(page, {
    ...veteran(phrases, 12, Date.now()),
    settings: { ...DEFAULT_SETTINGS, lastUnit: { level: 3, unit: 6 } },
    records: [...others, recordOf(id, 2, Date.now())],
  })
  await open(page)
  await visit('home', 'Review due')
  await press(page.getByTestId(`level-${level}`))
  await visit('level', 'Level quiz')
  await press(page.getByTestId(`unit-${unit}`))
  await visit('unit', 'Fill-in Game')
  await press(page.getByRole('button', { name: english }))
  await visit('phrase', 'Word breakdown')

  await press(page.getByTestId('word').first())
  await visit('word', /^\d+ phrases?$/)
  await openTab(page, 'Home')
  await press(button(page, 'Find'))
  await visit('find', 'Sentence patterns')
  await page.getByRole('searchbox').fill('把')
  await visit('found', /^\d+ phrases$/)

  await openTab(page, 'Review')
  await visit('front', 'Tap to flip')
  await press(button(page, 'Listen'))
  await visit('listening', 'Read')
  await press(button(page, 'Read'))
  await flip(page)
  await press(page.getByTestId('card').getByRole('button').first())
  await visit('back', 'Knew it')
  await press(button(page, /^Again/))
  await visit('summary', 'Session complete')
  await press(button(page, 'Done'))
  await openTab(page, 'Review')
  await visit('nothing due', /Nothing due/)

  await openTab(page, 'Progress')
  await visit('progress', 'Mastered phrases')
  await press(page.getByTestId('attempt').first())
  await visit('result', 'Review mistakes')
  await press(button(page, 'Back'))
  await openTab(page, 'Settings')
  await visit('settings', 'Haptics')
  await press(button(page, 'Reset all progress'))
  await visit('dialog', 'Cancel')
  await press(button(page, 'Cancel'))
  await press(button(page, 'About and licences'))
  await visit('about', 'The course')

  await open(page, `quiz/${level}/${unit}`)
  await visit('question', /^Choose/)
  await press(page.getByTestId('option').first())
  await visit('answered', /^(Correct|Not quite)$/)

  await open(page, `fill-in/${level}/${unit}`)
  await visit('puzzle', 'Check')
  for (let puzzle = 1; puzzle <= 10; puzzle += 1) {
    await expect(page.getByTestId('position')).toHaveText(`${puzzle} / 10`)
    for (let tile = await page.getByTestId('slot').count(); tile > 0; tile -= 1) {
      await press(page.getByTestId('tile').nth(tile))
    }
    await press(button(page, 'Check'))
    if (puzzle === 1) {
      await visit('checked', 'Next')
    }
    await press(button(page, 'Next'))
  }
  await visit('score', 'Round complete')

  await putRows(page, [['hsk-phrases/head', '{']])
  await open(page)
  await visit('damage', 'Carry on')
  await seedBrowser(page, {
    generation: 'other',
    records: [recordOf(id, 1, Date.now() + DAY)],
    days: daysOf(3, Date.now() + DAY),
  })
  await open(page)
  await visit('day done', 'Done for today')
}
