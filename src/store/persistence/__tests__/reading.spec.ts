import { entriesOf } from '../../../models/learnerData'
import { unpackAttempt } from '../../../models/packedAttempt'
import { DEFAULT_SETTINGS } from '../../../models/settings'
import { phrases } from '../../../testing/course'
import { savedRows, veteran } from '../../../testing/learners'
import { type MemoryStorage, ROW_LIMIT, createMemoryStorage, rejecting } from '../../../testing/memoryStorage'
import { drain, openStore, savedPart } from '../../../testing/openStore'
import type { AppStore } from '../../createStore'
import { keepWhatWasRead } from '../../replace'
import { selectRecord } from '../../selectors'
import { switchSet } from '../../settings'
import { HEAD_KEY } from '../format'
import formatOne from './fixtures/format-1.json'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const usual = savedRows({ ...veteran(phrases, 250, NOW), settings: { ...DEFAULT_SETTINGS, pinyinHint: false } })
const keyEnding = (ending: string) => usual.map(([key]) => key).find(key => key.endsWith(ending)) ?? ''
const change = (ending: string, from: string | RegExp, to: string) => (storage: MemoryStorage) =>
  storage.rows.set(keyEnding(ending), storage.rows.get(keyEnding(ending))?.replace(from, to) ?? '')
const remove = (ending: string) => (storage: MemoryStorage) => storage.rows.delete(keyEnding(ending))

const WHOLE = { records: 1500, attempts: 250, rounds: 250, days: 250, pinyinHint: false }
const countsIn = (store: AppStore) => {
  const { progress, attempts, rounds, days, settings } = store.getState()
  return {
    records: entriesOf(progress).length,
    attempts: attempts.length,
    rounds: rounds.length,
    days: entriesOf(days).length,
    pinyinHint: settings.pinyinHint,
  }
}

beforeEach(() => jest.useFakeTimers({ now: NOW }))

describe('reading', () => {
  it.each<[string, (storage: MemoryStorage) => unknown]>([
    ['a failed listing', storage => Object.assign(storage, { before: rejecting('getAllKeys') })],
    ['a failed read', storage => Object.assign(storage, { before: rejecting('getItem') })],
    ['a newer format', change('head', '"format":1', '"format":2')],
  ])('writes nothing after %s', async (_, damage) => {
    const storage = createMemoryStorage(usual)
    damage(storage)
    const store = await openStore(storage)
    storage.before = rejecting()
    store.dispatch(switchSet({ name: 'haptics', on: false }))
    await jest.advanceTimersByTimeAsync(60_000)
    expect(store.getState().storageStatus.phase).toBe('unreadable')
    expect(storage.changes).toEqual([])
  })

  it.each<[string, (storage: MemoryStorage) => unknown, Partial<typeof WHOLE>]>([
    ['a cut-off row', change('progress/3-2', /.{90}$/, ''), { records: 1480 }],
    ['an empty row', change('progress/3-2', /.*/, ''), { records: 1480 }],
    ['a row of the wrong shape', change('progress/3-2', /.*/, '{"a":1}'), { records: 1480 }],
    ['an impossible box', change('progress/3-2', /"box":\d/, '"box":9'), { records: 1499 }],
    ['a bad date', change('progress/3-2', /"dueAt":"[^"]*"/, '"dueAt":"soon 1"'), { records: 1499 }],
    ["another unit's record", change('progress/3-2', 'h3-0021', 'h4-0021'), { records: 1499 }],
    ['a bad quiz answer', change('attempts/1', '[[0,', '[[9,'), { attempts: 249 }],
    ['an option that is no id', change('attempts/0', ',10002,', ',100002,'), { attempts: 249 }],
    ['a page that is no JSON', change('rounds/0', /.*/, '{x'), { rounds: 150 }],
    ['a missing page', remove('attempts/1'), { attempts: 150 }],
    ['a bad day', change('days/2026-12', '"answers":80', '"answers":-1'), { days: 249 }],
    ['a bad setting', change('head', '"haptics":true', '"haptics":3'), {}],
    ['a changed generation', change('head', '"generation":"0', '"generation":"1'), {}],
    ['a changed checksum', change('head', '"checksum":"', '"checksum":"0'), {}],
    ['a head that is no JSON', change('head', /.*/, '{'), { pinyinHint: true }],
    ['a missing head', remove('head'), { pinyinHint: true }],
  ])('loses to %s only what is damaged, and keeps its text', async (_, damage, left) => {
    const storage = createMemoryStorage(usual)
    damage(storage)
    const intact = new Map(usual)
    const damagedTexts = [...storage.rows].filter(([key, text]) => intact.get(key) !== text).map(([, text]) => text)
    const store = await openStore(storage)
    expect(store.getState().storageStatus.phase).toBe('damaged')
    expect(storage.changes).toEqual([])

    store.dispatch(keepWhatWasRead())
    await drain()
    const reopened = await openStore(createMemoryStorage(storage.rows))
    expect(reopened.getState().storageStatus.phase).toBe('ready')
    expect(countsIn(reopened)).toEqual({ ...WHOLE, ...left })
    expect(Object.values(reopened.getState().setAside)).toEqual(damagedTexts)
  })

  it('gives a missing setting its default, and passes over an unknown one', async () => {
    const storage = createMemoryStorage(usual)
    change('head', '"haptics":true', '"unheardOf":1')(storage)
    const { storageStatus, settings } = (await openStore(storage)).getState()
    expect([storageStatus.phase, settings]).toEqual(['ready', { ...DEFAULT_SETTINGS, pinyinHint: false }])
  })

  it('does not read rows that a sound head does not name', async () => {
    const storage = createMemoryStorage([...usual, ['hsk-phrases/old/rounds/0', 'x'.repeat(ROW_LIMIT + 1)]])
    expect(countsIn(await openStore(storage))).toEqual(WHOLE)
  })

  it('waits for a read that takes 6 s', async () => {
    const storage = createMemoryStorage(usual)
    storage.before = (_, key) =>
      key === HEAD_KEY
        ? new Promise(resolve => {
            setTimeout(resolve, 6000)
          })
        : undefined
    const store = await openStore(storage)
    await jest.advanceTimersByTimeAsync(5900)
    expect(store.getState().storageStatus.phase).toBe('reading')
    await jest.advanceTimersByTimeAsync(200)
    expect(countsIn(store)).toEqual(WHOLE)
    expect(storage.changes).toEqual([])
  })

  // The fixture is what version 1.0.0 wrote. Never regenerate it.
  it.each([
    ['Async Storage', () => createMemoryStorage(Object.entries(formatOne))],
    ['localStorage', () => ({ ...createMemoryStorage(), former: createMemoryStorage(Object.entries(formatOne)) })],
  ])('opens format 1 from %s', async (_, makeStorage) => {
    const storage = makeStorage()
    const first = await openStore(storage)
    const store = await openStore(createMemoryStorage(storage.rows))
    const state = store.getState()
    expect(savedPart(store)).toEqual(savedPart(first))
    expect(state.settings).toMatchObject({
      autoplayAudio: true,
      pinyinHint: true,
      haptics: false,
      lastUnit: { level: 3, unit: 8 },
    })
    expect(selectRecord(state, 'h3-0142')).toEqual({
      phraseId: 'h3-0142',
      box: 2,
      dueAt: '2027-01-09T12:00:00.000Z',
      seenCount: 2,
      correctCount: 1,
      wrongCount: 1,
      lastSeenAt: '2027-01-06T12:00:00.000Z',
    })
    expect(selectRecord(state, 'h1-0001')?.box).toBe(5)
    const options = ['h1-0001', 'h1-0002', 'h2-0150', 'h6-0320']
    const answer = { phraseId: 'h1-0002', type: 'audio', options, chosenIndex: 3, correctIndex: 1 }
    expect(state.attempts.map(unpackAttempt)).toMatchObject([
      { scope: 'unit', level: 1, unit: 1, total: 1, correct: 0, answers: [answer] },
    ])
    expect(state.rounds).toMatchObject([{ level: 3, unit: 8, correct: 7, total: 10 }])
  })
})
