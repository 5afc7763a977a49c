import { type Locator, type Page, test as base, expect } from '@playwright/test'

import type { Phrase } from '../../src/models/course'
import { phrases } from '../../src/testing/course'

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
export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click()

export const phraseOnCard = async (page: Page): Promise<Phrase> => {
  const hanzi = await page.getByTestId('card-hanzi').textContent()
  return phrases.find(phrase => phrase.hanzi === hanzi) as Phrase
}

export const flip = async (page: Page): Promise<void> => {
  await page.getByTestId('card-hanzi').click()
  await expect(page.getByTestId('card-english')).toBeVisible()
}

export const grade = async (page: Page, knew: boolean): Promise<Phrase> => {
  const phrase = await phraseOnCard(page)
  await flip(page)
  await button(page, knew ? /^Knew it/ : /^Again/).click()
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
  await button(page, 'Play audio').click()
  await expect.poll(() => played.length).toBeGreaterThan(count)
  return phrases.find(({ audioFile }) => audioFile === played.at(-1)) as Phrase
}

export const answerQuestion = async (page: Page, played: string[], right: boolean): Promise<void> => {
  const { hanzi, pinyin, english } = await phraseAsked(page, played)
  const options = page.getByTestId('option')
  const texts = await options.allTextContents()
  await options.nth(texts.findIndex(text => [hanzi, pinyin, english].includes(text) === right)).click()
  await button(page, 'Next').click()
}

export const savedText = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.stringify(Object.entries(localStorage).sort()))
