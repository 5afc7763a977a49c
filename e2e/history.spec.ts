import { expect } from '@playwright/test'

import { button, grade, open, openTab, press, test } from './support/app'

test('Back goes back a screen, and Forward reopens a page but never a finished deck', async ({ page }) => {
  await open(page)
  await press(page.getByTestId('level-3'))
  await press(page.getByTestId('unit-2'))
  await press(button(page, 'Flashcards'))
  await expect(page).toHaveURL(/\?at=flashcards\/3\/2$/)
  await grade(page, true)
  await page.evaluate('history.back()')
  await expect(page.getByText('Session ended')).toBeVisible()
  await expect(page).toHaveURL(/flashcards\/3\/2$/)
  await press(button(page, 'Done'))
  await expect(page).toHaveURL(/hsk\/3\/2$/)
  await page.goForward()
  await expect(page).toHaveURL(/hsk\/3\/2$/)
  await expect(page.getByTestId('card')).toHaveCount(0)

  await page.goBack()
  await expect(page.getByTestId('unit-2')).toBeVisible()
  await page.goForward()
  await expect(button(page, 'Flashcards')).toBeVisible()
  await openTab(page, 'Progress')
  await expect(page).toHaveURL(/at=progress$/)
  await openTab(page, 'Home')
  await expect(page).toHaveURL(/\/$/)
  await press(button(page, /Continue/))
  await expect(page).toHaveURL(/hsk\/3\/2$/)
  await page.goBack()
  await expect(page.getByTestId('unit-2')).toBeVisible()
})

test('after a reload in a quiz, the address keeps in step', async ({ page }) => {
  await open(page, 'hsk/1/1')
  await press(button(page, 'Quiz'))
  await expect(page).toHaveURL(/quiz\/1\/1$/)
  await page.reload()
  await expect(page.getByTestId('option')).toHaveCount(4)
  await page.evaluate('history.back()')
  await press(button(page, 'Cancel'))
  await expect(page).toHaveURL(/quiz\/1\/1$/)
  await press(button(page, 'Close'))
  await press(button(page, 'Leave'))
  await expect(page).toHaveURL(/hsk\/1\/1$/)
  await page.goBack()
  await expect(page.getByTestId('unit-1')).toBeVisible()
  await expect(page).toHaveURL(/hsk\/1$/)
})

test("a word's address survives a reload, and a wrong address leads Home", async ({ page }) => {
  await open(page, 'phrase/h1-0007')
  await press(page.getByTestId('word').first())
  await expect(page).toHaveURL(/at=word/)
  await page.reload()
  await expect(page.getByTestId('found').first()).toContainText('请坐')

  for (const address of ['hsk/7', 'flashcards/1/99', 'quiz/x', 'word/none', 'result/none', 'mistakes/none', 'today']) {
    await open(page, address)
    await press(button(page, 'Go to Home'))
    await expect(page.getByTestId('level-1')).toBeVisible()
  }
  await open(page, 'no/such%page')
  await expect(page.getByTestId('level-1')).toBeVisible()
})
