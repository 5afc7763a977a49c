import { type Page, expect } from '@playwright/test'
import axe from 'axe-core'

import { test } from './support/app'
import { tour } from './support/tour'

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

const violations = async (page: Page) => {
  await page.evaluate(axe.source)
  const results = await page.evaluate<axe.AxeResults>(`axe.run({ runOnly: ${JSON.stringify(WCAG_AA)} })`)
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  )
}

/** Text that runs off the side or out of its box, and targets under 44 points. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(
        element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      )
    const cut = shown('[dir=auto]').filter(text => {
      const { left, right } = text.getBoundingClientRect()
      const isEllipsised = getComputedStyle(text).textOverflow === 'ellipsis'
      return left < 0 || right > window.innerWidth + 1 || (!isEllipsised && text.scrollWidth > text.clientWidth + 1)
    })
    const small = shown('button, [role=tab], [role=switch]').filter(target => {
      const { width, height } = target.getBoundingClientRect()
      return Math.min(width, height) < 43.5
    })
    return [...cut.map(text => `cut: ${text.textContent}`), ...small.map(target => `small: ${target.textContent}`)]
  })

;(['light', 'dark'] as const).forEach(colorScheme => {
  test(`axe finds no WCAG AA violation in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    await tour(page, async screen => expect.soft(await violations(page), screen).toEqual([]))
  })
})

const SHAPES = {
  '320 points with 200% text': { width: 320, height: 640, fontSize: 32 },
  'a phone on its side': { width: 844, height: 390, fontSize: 16 },
  'a tablet': { width: 1024, height: 1366, fontSize: 16 },
}

Object.entries(SHAPES).forEach(([name, { width, height, fontSize }]) => {
  test(`every screen works on ${name}`, async ({ page, context }) => {
    await page.setViewportSize({ width, height })
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } })
    await tour(page, async screen => {
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) })
      expect.soft(await layoutFaults(page), screen).toEqual([])
    })
  })
})
