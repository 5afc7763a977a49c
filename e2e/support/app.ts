import { type Locator, type Page, test as base, expect } from '@playwright/test'

import type { Phrase } from '../../src/models/course'
import { phrases } from '../../src/testing/course'
import { rowsInBrowser } from '../../tools/seedBrowser'

/** Every test fails on a page error, or on a request that leaves this machine. */
export const test = base.extend<{ played: string[] }>({
  played: [
    async ({ page, baseURL }, run) => {
      const played: string[] = []
      const faults: string[] = []
      page.on('pageerror', error => faults.push(error.message))
      page.on('request', request => request.url().startsWith(String(baseURL)) || faults.push(request.url()))
      await page.exposeFunction('reportSound', (file: string) => played.push(file))
      await page.addInitScript(`{
        const Native = Audio
        Audio = function (source) {
          const element = new Native(source)
          element.addEventListener('playing', () => reportSound(source.split('/').pop()), { once: true })
          return element
        }
      }`)
      await run(played)
      expect(faults).toEqual([])
    },
    { auto: true },
  ],
})

export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true })

/** Presses as a screen reader does, which the guard against double taps lets through at any speed. */
export const press = async (target: Locator): Promise<void> => {
  await target.click({ trial: true })
  await target.evaluate((element: HTMLElement) => element.click())
}

export const openTab = (page: Page, name: string): Promise<void> => press(page.getByRole('tab', { name }))

/** Loads the app at an address, and waits for its first screen. */
export const open = async (page: Page, address = ''): Promise<void> => {
  await page.goto(address ? `/?at=${address}` : '/')
  await page.getByRole('heading').locator('visible=true').first().waitFor()
}

export const phraseOnCard = async (page: Page): Promise<Phrase> => {
  const hanzi = await page.getByTestId('card-hanzi').textContent()
  return phrases.find(phrase => phrase.hanzi === hanzi) as Phrase
}

export const flip = async (page: Page): Promise<void> => {
  await press(page.getByTestId('card-hanzi'))
  await expect(page.getByTestId('card-english')).toBeVisible()
}

export const grade = async (page: Page, knew: boolean): Promise<Phrase> => {
  const phrase = await phraseOnCard(page)
  await flip(page)
  await press(button(page, knew ? /^Knew it/ : /^Again/))
  await expect(page.getByTestId('card-english')).toBeHidden()
  return phrase
}

export const phraseAsked = async (page: Page, played: string[]): Promise<Phrase> => {
  await expect(page.getByRole('heading', { name: /^(Choose|Fill in)/ })).toBeVisible()
  if (await page.getByTestId('prompt').isVisible()) {
    const prompt = await page.getByTestId('prompt').textContent()
    return phrases.find(({ hanzi, english }) => [hanzi, english].includes(prompt ?? '')) as Phrase
  }
  const count = played.length
  await press(button(page, 'Play audio'))
  await expect.poll(() => played.length).toBeGreaterThan(count)
  return phrases.find(({ audioFile }) => audioFile === played.at(-1)) as Phrase
}

export const answerQuestion = async (page: Page, played: string[], right: boolean): Promise<void> => {
  const { hanzi, pinyin, english } = await phraseAsked(page, played)
  const options = page.getByTestId('option')
  const texts = await options.allTextContents()
  await press(options.nth(texts.findIndex(text => [hanzi, pinyin, english].includes(text) === right)))
  await press(button(page, 'Next'))
}

export const savedText = async (page: Page): Promise<string> => JSON.stringify(await rowsInBrowser(page))
