import { screen } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { Platform } from 'react-native'

import { entriesOf } from '../models/learnerData'
import { DEFAULT_SETTINGS } from '../models/settings'
import { phrases } from '../testing/course'
import { files } from '../testing/fakeFiles'
import { recordOf, veteran } from '../testing/learners'
import { savedPart } from '../testing/openStore'
import { NOW, renderApp, restartApp, tapButton, tapId, textById } from '../testing/renderApp'

// Saved by version 1.1.0 in Chromium. Every later version must restore it, so never regenerate it.
const FIXTURE = readFileSync(`${__dirname}/fixtures/backup-1.json`, 'utf8')

const offer = async (file: Parameters<typeof files.offer>[0]) => {
  files.offer(file)
  await tapId('tab-settings')
  await tapButton(/Restore backup/)
}

describe.each(['ios', 'android'] as const)('a backup on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os))
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

  it('carries everything to a new phone, and a second restore changes nothing', async () => {
    const settings = { ...DEFAULT_SETTINGS, listenFirst: true, currentUnit: { level: 2, unit: 2 } }
    const old = await renderApp({ learner: { ...veteran(phrases, 3, NOW), settings, setAside: { row: '{x' } } })
    await tapId('tab-settings')
    await tapButton(/Save backup/)
    expect(screen.getByText('Last saved 10 Mar 2027')).toBeOnTheScreen()
    const [{ name = '', text = '' } = {}] = files.saved
    expect(name).toMatch(/^hsk-phrases-2027-03-10-1200\d\d\.json$/)
    screen.unmount()

    const app = await renderApp({
      learner: { records: [recordOf('h1-0015', 1, NOW)], days: old.store.getState().days },
    })
    await offer(text)
    expect(
      screen.getByText(/^Saved on 10 Mar 2027 at 12:00, with 1500 phrases, 3 quizzes and 3 game/),
    ).toBeOnTheScreen()
    await tapButton('Restore')
    const { store, storage } = await restartApp(app)
    expect(savedPart(store)).toEqual({ ...savedPart(old.store), generation: expect.any(String) })

    await offer(text)
    await tapButton('Restore')
    expect(storage.changes).toEqual([])
  })

  it('restores the file that version 1.1.0 saved in a browser', async () => {
    const app = await renderApp()
    await offer(`\uFEFF${FIXTURE}`)
    await tapButton('Restore')
    const { progress, attempts, rounds, days, settings, setAside } = (await restartApp(app)).store.getState()
    const saved = JSON.parse(FIXTURE)
    expect(entriesOf(progress)).toEqual(expect.arrayContaining(saved.progress))
    expect([attempts.length, rounds, entriesOf(days), setAside]).toEqual([1, saved.rounds, saved.days, saved.setAside])
    expect(settings).toMatchObject(saved.settings)
    expect(textById('level-1')).toContain('learning')
  })

  it('refuses a 60 MB file unread', async () => {
    const { storage } = await renderApp()
    await offer({ text: FIXTURE, size: 60_000_000 })
    expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen()
    expect([files.bytesRead, storage.changes]).toEqual([0, []])
  })

  it('names the cause of a refusal, and changes nothing on Cancel', async () => {
    const { storage } = await renderApp()
    await offer(FIXTURE.slice(0, -200))
    expect(screen.getByText(/cut short/)).toBeOnTheScreen()
    await offer(FIXTURE)
    await tapButton('Cancel')
    expect([screen.queryByText(/cut short/), storage.changes]).toEqual([null, []])
  })

  it('notes no backup that was cancelled or failed', async () => {
    await renderApp()
    await tapId('tab-settings')
    files.cancelNext()
    await tapButton(/Save backup/)
    files.failNext('write')
    await tapButton(/Save backup/)
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByText('None saved yet')).toBeOnTheScreen()
  })
})
