import { screen } from '@testing-library/react-native'

import { pack, phrases } from '../testing/course'
import { firstVersionRows, savedRows, veteran } from '../testing/learners'
import { createMemoryStorage, rejecting } from '../testing/memoryStorage'
import { grade } from '../testing/play'
import {
  NOW,
  openActivity,
  renderApp,
  restartApp,
  setAppState,
  wait,
  tapButton,
  tapId,
  textById,
} from '../testing/renderApp'

const rows = savedRows(veteran(phrases, 2, NOW))

// React and redux-persist log the failures that these tests cause.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined))

describe('failures', () => {
  it.each([
    ['a missing phrase', { ...pack, phrases: phrases.slice(1) }],
    ['a repeated id', { ...pack, phrases: [phrases[1], ...phrases.slice(1)] }],
    ['a phrase that is no record', { ...pack, phrases: [null, ...phrases.slice(1)] }],
    ['a missing unit', { ...pack, units: pack.units.slice(0, -1) }],
    ['no dictionary', { ...pack, dictionary: undefined }],
    ['nothing', null],
  ])('a pack with %s shows the fatal screen and leaves progress alone', async (_, content) => {
    const { storage } = await renderApp({ content, storage: createMemoryStorage(rows) })
    expect(screen.getByText('The course could not be loaded')).toBeOnTheScreen()
    expect(storage.changes).toEqual([])
  })

  it('a failed write shows a toast, keeps the answer, and is made good by the next', async () => {
    const app = await renderApp()
    await openActivity('Flashcards')
    app.storage.before = rejecting('setItem')
    await grade(true)
    expect(screen.getByText('Could not save progress')).toBeOnTheScreen()
    expect(app.record('h1-0001')?.box).toBe(1)
    app.storage.before = rejecting()
    await grade(true)
    await restartApp(app)
    expect(textById('level-1')).toContain('2 learning')
  })

  it.each([
    ['on a timer', () => wait(60_000)],
    ['when the app leaves', () => setAppState('background')],
  ])('a failed write is tried again %s', async (_, letTimePass) => {
    const app = await renderApp()
    await openActivity('Flashcards')
    app.storage.before = rejecting('setItem')
    await grade(true)
    app.storage.before = rejecting()
    await letTimePass()
    await wait(0)
    expect((await restartApp(app)).record('h1-0001')?.box).toBe(1)
  })

  it('damage is named, and Carry on opens all the rest for good', async () => {
    const storage = createMemoryStorage(
      rows.map(([key, value]) => [key, /rounds\/0$|progress\/2-3$/.test(key) ? '{x' : value]),
    )
    const app = await renderApp({ storage })
    expect(screen.getByText('Some game rounds')).toBeOnTheScreen()
    expect(screen.getByText('Some boxes in HSK 2 · Unit 3')).toBeOnTheScreen()
    expect(screen.queryByText(/Erase/)).toBeNull()
    await tapButton('Carry on')
    await restartApp(app)
    expect(textById('level-1')).toContain('40% mastered')
  })

  it.each([
    [['Carry on'], '40%'],
    [['Erase progress', 'Erase'], '0%'],
  ])('rows that a head from 1.0.0 does not name are offered back: %j leaves %s', async (buttons, percent) => {
    const storage = createMemoryStorage(firstVersionRows(veteran(phrases, 2, NOW)))
    storage.rows.set('hsk-phrases/head', storage.rows.get('hsk-phrases/head')?.replace('"0000', '"1000') ?? '')
    const app = await renderApp({ storage })
    for (const name of buttons) {
      await tapButton(name)
    }
    await restartApp(app)
    expect(textById('level-1')).toContain(`HSK 1${percent}`)
  })

  it('a failed read says so, and erases only when that is confirmed', async () => {
    const storage = createMemoryStorage(rows)
    storage.before = rejecting('getItem')
    const app = await renderApp({ storage })
    expect(screen.getByText('Your progress could not be read')).toBeOnTheScreen()
    await tapButton('Erase progress')
    await tapButton('Cancel')
    expect(storage.changes).toEqual([])

    await tapButton('Erase progress')
    await tapButton('Erase')
    expect(textById('level-1')).toContain('HSK 10%')
    expect([...storage.rows.keys()]).toEqual(['hsk-phrases/head'])
    expect((await restartApp(app)).store.getState().storageStatus.phase).toBe('ready')
  })

  it('a render error shows a screen with a way back', async () => {
    await renderApp({ content: { ...pack, phrases: [{ ...phrases[0], senses: null }, ...phrases.slice(1)] } })
    await openActivity('Flashcards')
    await tapId('card-hanzi')
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
    await tapButton('Go to Home')
    expect(screen.getByTestId('level-1')).toBeOnTheScreen()
  })
})
