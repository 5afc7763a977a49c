import { screen } from '@testing-library/react-native'

import { pack, phrases } from '../testing/course'
import { savedRows, veteran } from '../testing/learners'
import { createMemoryStorage, rejecting } from '../testing/memoryStorage'
import { grade } from '../testing/play'
import { NOW, openActivity, renderApp, restartApp, tapButton, tapId, textById } from '../testing/renderApp'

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
    expect((await restartApp(app)).store.getState().storageStatus).toBe('ready')
  })

  it('a render error shows a screen with a way back', async () => {
    await renderApp({ content: { ...pack, phrases: [{ ...phrases[0], pinyin: null }, ...phrases.slice(1)] } })
    await openActivity('Flashcards')
    await tapId('card')
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
    await tapButton('Go to Home')
    expect(screen.getByTestId('level-1')).toBeOnTheScreen()
  })
})
