import { type Page, expect } from '@playwright/test'
import { readFileSync, readdirSync } from 'node:fs'

import labels from '../src/constants/labels.json'
import { phrases } from '../src/testing/course'
import { rowsInBrowser } from '../tools/seedBrowser'
import { HOST } from '../tools/serve/server'
import { test } from './support/profile'
import { built } from './support/staticHost'

const FILLING = { timeout: 90_000 }
const CLIPS = phrases.map(({ audioFile }) => `audio/${audioFile}`)
const FIRST_CLIP = CLIPS[0] as string
const LAST_CLIP = CLIPS.at(-1) as string
const CLIP_OF_EACH_LEVEL = [1, 2, 3, 4, 5, 6].map(level => CLIPS.findLast(clip => clip.includes(`h${level}-`)))
const MEGABYTE = 1_000_000

const ready = (page: Page) => page.getByText(labels.offline.ready)
const paused = (page: Page) => page.getByText(/^Offline copy paused at \d+%$/)
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
/** By key, which the guard against double taps lets through. */
const press = async (page: Page, name: string | RegExp) => {
  await expect(button(page, name)).toBeEnabled()
  await button(page, name).press('Enter')
}

const devTools = (page: Page) => page.context().newCDPSession(page)

const savedFiles = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const keys = await Promise.all((await caches.keys()).map(async name => (await caches.open(name)).keys()))
    return keys.flat().map(({ url }) => new URL(url).pathname.slice(1))
  })

const bytesAt = async (page: Page, file: string, headers = {}) => {
  const { status, bytes } = await page.evaluate(
    async request => {
      const response = await fetch(request.file, { headers: request.headers })
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) }
    },
    { file, headers },
  )
  return { status, bytes: Buffer.from(bytes) }
}

const playClips = (page: Page) =>
  page.evaluate(clips => Promise.all(clips.map(clip => new Audio(clip).play())), CLIP_OF_EACH_LEVEL)

const savedRows = async (page: Page, part: 'progress' | 'attempts') =>
  Object.entries(await rowsInBrowser(page)).filter(([key]) => key.includes(part))

/** Grades one card of a unit, waits until that is saved, and goes Home. */
const studyCard = async (page: Page, url: string) => {
  await page.goto(`${url}?at=flashcards/1/1`)
  await expect(page.getByTestId('card')).toBeVisible()
  const before = await savedRows(page, 'progress')
  await press(page, labels.deck.showAnswer)
  await press(page, /^Knew it/)
  await expect.poll(() => savedRows(page, 'progress')).not.toEqual(before)
  await page.goto(url)
}

const expectLearning = (page: Page, count: number) =>
  expect(page.getByTestId('level-1')).toContainText(`${count} learning`)

const takeQuiz = async (page: Page) => {
  for (let question = 1; question <= 10; question += 1) {
    await expect(page.getByTestId('position')).toHaveText(`${question} / 10`)
    await page.getByTestId('option').first().press('Enter')
    await press(page, labels.common.next)
  }
  await expect(page).toHaveURL(/\?at=result\//)
  await expect.poll(() => savedRows(page, 'attempts')).toHaveLength(1)
}

const saveBackup = async (page: Page): Promise<string> => {
  const download = page.waitForEvent('download')
  await press(page, labels.backup.save)
  return readFileSync(await (await download).path(), 'utf8')
}

for (const folder of ['/', '/apps/hsk/']) {
  test(`installs from a plain host at ${folder}, and then needs no server`, async ({ host, launch }) => {
    await host.start(folder)
    let page = await launch()
    await page.goto(host.url)
    await expect(page.getByText(/^Saving for offline use: \d+%$/)).toBeVisible()

    const session = await devTools(page)
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] })
    expect((await session.send('Page.getAppManifest')).manifest).toMatchObject({
      name: 'HSK Phrases',
      display: 'kStandalone',
      scope: host.url,
      startUrl: host.url,
    })

    await expect(ready(page)).toBeVisible(FILLING)
    expect(host.clipsSent.toSorted()).toEqual(CLIPS.toSorted())
    host.stop()
    await playClips(page)

    page = await launch()
    await page.goto(host.url)
    await expect(ready(page)).toBeVisible()
    await playClips(page)
    expect(await bytesAt(page, LAST_CLIP, { Range: 'bytes=100-199' })).toEqual({
      status: 206,
      bytes: built(LAST_CLIP).subarray(100, 200),
    })
    const fonts = await page.evaluate(() =>
      Promise.all([...document.fonts].map(async font => (await font.load()).status)),
    )
    expect(fonts).toEqual(Array(4).fill('loaded'))

    await page.goto(`${host.url}?at=quiz/1/1`)
    await page.reload()
    await takeQuiz(page)
    await page.goto(`${host.url}?at=settings`)
    expect(JSON.parse(await saveBackup(page))).toMatchObject({ attempts: [{ level: 1, unit: 1 }] })
  })
}

test('resumes a first visit that was cut off, and notices a copy that is gone', async ({ host, launch }) => {
  const cutAfter = (clips: number) => host.drop(() => host.clipsSent.length >= clips)
  await host.start()
  let page = await launch()

  await test.step('half a copy opens with no server', async () => {
    cutAfter(500)
    await page.goto(host.url)
    await expect(paused(page)).toBeVisible(FILLING)
    const said = await paused(page).innerText()
    page = await launch()
    await page.goto(host.url)
    await expect(paused(page)).toHaveText(said)
  })

  await test.step('a reload carries on', async () => {
    cutAfter(1000)
    await page.reload()
    await expect.poll(() => host.clipsSent.length, FILLING).toBe(1000)
    await expect(paused(page)).toBeVisible()
  })

  await test.step('so does a network that returns, but a wrong file is not kept', async () => {
    await page.context().setOffline(true)
    cutAfter(Infinity)
    host.changed.set(LAST_CLIP, Buffer.from('Sign in to use this hotspot'))
    await page.context().setOffline(false)
    await expect(paused(page)).toContainText('99%', FILLING)
  })

  await test.step('a server that recovers is noticed, and nothing was fetched twice', async () => {
    host.changed.clear()
    await expect(ready(page)).toBeVisible(FILLING)
    expect(host.clipsSent.filter(clip => clip !== LAST_CLIP).toSorted()).toEqual(CLIPS.slice(0, -1).toSorted())
    expect((await bytesAt(page, LAST_CLIP)).bytes).toEqual(built(LAST_CLIP))
  })

  await test.step('it starts again once the browser has cleared the cache, or everything', async () => {
    host.drop(file => file.endsWith('.mp3'))
    for (const storageTypes of ['cache_storage', 'all']) {
      await (await devTools(page)).send('Storage.clearDataForOrigin', { origin: host.origin, storageTypes })
      await page.reload()
      await expect(paused(page)).toContainText(/ 1?\d%/)
    }
  })
})

test('updates on a tap, fetches only what changed, and keeps progress', async ({ host, launch }) => {
  const script = `assets/${readdirSync('dist/assets').find(file => /^index-.+\.js$/.test(file))}`
  const newClip = built(LAST_CLIP)
  await host.start()
  const page = await launch()
  const offer = page.getByText(labels.offline.update)
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  const fetchedFiles = () => host.sent.filter(file => file !== 'sw.js').toSorted()
  const takeUpdate = () => Promise.all([page.waitForEvent('load'), press(page, labels.offline.takeUpdate)])
  await studyCard(page, host.url)
  await expect(ready(page)).toBeVisible(FILLING)
  const progress = await savedRows(page, 'progress')
  const fileCount = (await savedFiles(page)).length

  await test.step('one clip', async () => {
    host.sent.splice(0)
    host.publish(FIRST_CLIP, newClip)
    await page.reload()
    await expect(offer).toBeVisible()
    expect(fetchedFiles()).toEqual([FIRST_CLIP])
    expect((await bytesAt(page, FIRST_CLIP)).bytes).toEqual(built(FIRST_CLIP))
    await takeUpdate()
    await expect(ready(page)).toBeVisible()
    await expect(offer).toBeHidden()
    expect((await bytesAt(page, FIRST_CLIP)).bytes).toEqual(newClip)
  })

  await test.step('a new script, with a second tab open and the server stopped', async () => {
    const second = await page.context().newPage()
    const waiting = second.getByText(labels.notices.otherTab.title)
    await second.goto(host.url)
    await expect(waiting).toBeVisible()
    await page.bringToFront()
    await page.evaluate('window.isUntouched = true')

    host.sent.splice(0)
    host.publish(script, Buffer.from(`${built(script)};document.title = 'Newer'`), 'assets/index-newer.js')
    host.publish('index.html', Buffer.from(String(built('index.html')).replace(script, 'assets/index-newer.js')))
    await comeBack()
    await expect(offer).toBeVisible()
    expect(fetchedFiles()).toEqual(['assets/index-newer.js', 'index.html'])
    host.stop()
    expect(await page.evaluate('window.isUntouched')).toBe(true)
    expect(await page.evaluate(async file => (await fetch(file)).ok, script)).toBe(true)

    await takeUpdate()
    await expect(page).toHaveTitle('Newer')
    await expect(ready(page)).toBeVisible()
    await expect(second).toHaveTitle('Newer')
    await expect(waiting).toBeVisible()
    await second.close()
  })

  await test.step('one that does not fit leaves the copy as it was', async () => {
    const session = await devTools(page)
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin: host.origin })
    await session.send('Storage.overrideQuotaForOrigin', { origin: host.origin, quotaSize: usage + MEGABYTE })
    host.publish(LAST_CLIP, built(FIRST_CLIP))
    await host.start()
    const outcome = await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready
      return new Promise((resolve, reject) => {
        const follow = (worker: ServiceWorker | null) =>
          worker?.addEventListener('statechange', () => resolve(worker.state))
        registration.addEventListener('updatefound', () => follow(registration.installing))
        follow(registration.installing)
        registration.update().catch(reject)
      })
    })
    expect(outcome).toBe('redundant')
    await page.reload()
    await expect(ready(page)).toBeVisible()
  })

  expect(await savedFiles(page)).toHaveLength(fileCount)
  expect(await savedRows(page, 'progress')).toEqual(progress)
  await expectLearning(page, 1)
})

test('says when the copy does not fit, and leaves the room to progress', async ({ host, launch }) => {
  await host.start()
  const page = await launch()
  const noRoom = page.getByText(labels.offline.noRoom)
  const session = await devTools(page)
  const setQuota = (quotaSize?: number) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: host.origin, quotaSize })

  await test.step('from the start', async () => {
    await page.goto(`${host.url}manifest.json`)
    await setQuota(20 * MEGABYTE)
    await studyCard(page, host.url)
    await expect(noRoom).toBeVisible()
    expect(await savedFiles(page)).toEqual([])
    // Only the two cards asked for a clip.
    expect(new Set(host.clipsSent).size).toBeLessThanOrEqual(2)
  })

  await test.step('when the room goes half-way', async () => {
    await setQuota()
    host.drop(() => host.clipsSent.length >= 200)
    await page.reload()
    await expect(paused(page)).toBeVisible(FILLING)
    await setQuota(5 * MEGABYTE)
    host.drop(() => false)
    await page.reload()
    await expect(noRoom).toBeVisible()
    expect(await savedFiles(page)).toEqual([])
  })

  await studyCard(page, host.url)
  await expectLearning(page, 2)
})

test('asks for lasting storage only once installed, and keeps to the safe area', async ({ host, launch }) => {
  const open = async (...args: string[]) => {
    const page = await launch(...args)
    await page.addInitScript('window.asked = 0; navigator.storage.persist = async () => ++window.asked')
    await page.goto(host.url)
    await expect(paused(page)).toBeVisible()
    return page
  }
  await host.start()
  host.drop(file => file.endsWith('.mp3'))
  expect(await (await open()).evaluate('window.asked')).toBe(0)
  const page = await open(`--app=${host.url}manifest.json`)
  expect(await page.evaluate('window.asked')).toBe(1)

  await (await devTools(page)).send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } })
  await page.reload()
  await expect.poll(async () => (await button(page, labels.find.title).boundingBox())?.y).toBeGreaterThanOrEqual(59)
  const gapBelow = page.getByTestId('tab-home').evaluate(tab => window.innerHeight - tab.getBoundingClientRect().bottom)
  expect(await gapBelow).toBeGreaterThanOrEqual(34)
})

test('runs in a browser that allows no service worker', async ({ host, browser }) => {
  await host.start()
  const page = await browser.newPage({ serviceWorkers: 'block' })
  const refused = page.waitForEvent('console', message => message.text().includes('blocked'))
  await page.goto(host.url)
  await refused
  await expect(page.getByText(labels.home.welcome)).toBeVisible()
  expect(await page.pageErrors()).toEqual([])
  await page.close()
})

test('offers a retry when the course does not arrive', async ({ host, launch }) => {
  await host.start()
  host.drop(file => file.startsWith('assets/') && file.endsWith('.json'))
  const page = await launch()
  await page.goto(host.url)
  await expect(page.getByText(labels.notices.notFetched.title)).toBeVisible()
  host.drop(() => false)
  await press(page, labels.notices.tryAgain)
  await expect(page.getByTestId('level-1')).toBeVisible()
})

test('names the cause on plain HTTP', async ({ host, launch }) => {
  await host.start()
  const page = await launch(`--host-resolver-rules=MAP phrases.test ${HOST}`, '--no-proxy-server')
  await page.clock.install()
  await page.goto(`http://phrases.test:${host.port}/`)
  await expect(page.getByText(labels.notices.insecure.title)).toBeVisible()
  await page.clock.runFor(5000)
  await expect(page.getByText(labels.notices.insecure.title)).toBeVisible()
})
