import fc from 'fast-check'

import { unpackAttempt } from '../../../models/packedAttempt'
import { phrases } from '../../../testing/course'
import { savedRows, veteran } from '../../../testing/learners'
import { type MemoryStorage, ROW_LIMIT, createMemoryStorage, rejecting } from '../../../testing/memoryStorage'
import { drain, openStore, savedPart } from '../../../testing/openStore'
import type { AppStore } from '../../createStore'
import { quizFinished, roundFinished } from '../../history'
import { answerUndone, phraseAnswered } from '../../progress'
import { progressReset } from '../../reset'
import { selectRecord } from '../../selectors'
import { switchSet } from '../../settings'
import { HEAD_KEY } from '../format'
import formatOne from './fixtures/format-1.json'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const usual = savedRows(veteran(phrases, 250, NOW))
const keyEnding = (ending: string) => usual.map(([key]) => key).find(key => key.endsWith(ending)) ?? ''
const recordCount = (store: AppStore) => Object.values(store.getState().progress).flatMap(Object.keys).length
const reopen = (storage: MemoryStorage) => openStore(createMemoryStorage(storage.rows))
const answer = {
  phraseId: 'h1-0002',
  type: 'audio' as const,
  options: ['h1-0001', 'h1-0002', 'h2-0150', 'h6-0320'],
  chosenIndex: 3,
  correctIndex: 1,
}
const finishQuiz = () => quizFinished({ level: 1, unit: 1, startedAt: new Date().toISOString(), answers: [answer] })

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
})

describe('reading', () => {
  const replace = (ending: string, change: (value: string) => string) => (storage: MemoryStorage) =>
    storage.rows.set(keyEnding(ending), change(storage.rows.get(keyEnding(ending)) ?? ''))

  it.each<[string, (storage: MemoryStorage) => unknown]>([
    ['a failed listing', storage => Object.assign(storage, { before: rejecting('getAllKeys') })],
    ['a failed read', storage => Object.assign(storage, { before: rejecting('getItem') })],
    ['a cut-off row', replace('progress/3-2', value => value.slice(0, 90))],
    ['an empty row', replace('progress/3-2', () => '')],
    ['a row of the wrong shape', replace('progress/3-2', () => '{"a":1}')],
    ['an impossible box', replace('progress/3-2', value => value.replace(/"box":\d/, '"box":6'))],
    ['a bad date', replace('progress/3-2', value => value.replace(/"dueAt":"[^"]*"/, '"dueAt":"soon"'))],
    ["another unit's record", replace('progress/3-2', value => value.replace('h3-0021', 'h4-0021'))],
    ['a bad quiz answer', replace('attempts/1', value => value.replace('[[0,', '[[9,'))],
    ['a short page', replace('rounds/0', () => '[]')],
    ['a missing page', storage => storage.rows.delete(keyEnding('attempts/1'))],
    ['a missing head', storage => storage.rows.delete(HEAD_KEY)],
    ['a newer format', replace('head', value => value.replace('"format":1', '"format":2'))],
  ])('writes nothing after %s', async (_, damage) => {
    const storage = createMemoryStorage(usual)
    damage(storage)
    const store = await openStore(storage)
    store.dispatch(phraseAnswered('h1-0001', true))
    store.dispatch(switchSet({ name: 'haptics', on: false }))
    await jest.advanceTimersByTimeAsync(10_000)
    expect(store.getState().storageStatus).toBe('unreadable')
    expect(storage.changes).toEqual([])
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
    expect(store.getState().storageStatus).toBe('reading')
    await jest.advanceTimersByTimeAsync(200)
    expect(recordCount(store)).toBe(1500)
    expect(storage.changes).toEqual([])
  })

  // The fixture is what version 1.0.0 wrote. Never regenerate it.
  it('opens format 1', async () => {
    const state = (await openStore(createMemoryStorage(Object.entries(formatOne)))).getState()
    expect(state.settings).toEqual({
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
    expect(state.attempts.map(unpackAttempt)).toMatchObject([
      { scope: 'unit', level: 1, unit: 1, total: 1, correct: 0, answers: [answer] },
    ])
    expect(state.rounds).toMatchObject([{ level: 3, unit: 8, correct: 7, total: 10 }])
  })
})

describe('writing', () => {
  it('saves an answer as one small row, with no timer, after 10,000 quizzes and rounds', async () => {
    const storage = createMemoryStorage(savedRows(veteran(phrases, 10_000, NOW)))
    const store = await openStore(storage)
    store.dispatch(phraseAnswered('h4-0100', true))
    await new Promise(jest.requireActual<typeof import('node:timers')>('node:timers').setImmediate)
    expect(storage.changes).toHaveLength(1)
    expect(storage.changes[0]?.[1]?.length).toBeLessThan(4000)

    store.dispatch(finishQuiz())
    await drain()
    const { attempts, rounds } = (await reopen(storage)).getState()
    expect([attempts.length, rounds.length]).toEqual([10_001, 10_000])
    expect(Math.max(...[...storage.rows.values()].map(row => row.length))).toBeLessThan(ROW_LIMIT / 10)
  })

  it('saves answers while a page of history does not fit', async () => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.before = (_, key) => (key.includes('attempts') ? Promise.reject(new Error('full')) : undefined)
    store.dispatch(finishQuiz())
    await drain()
    store.dispatch(phraseAnswered('h1-0001', false))
    await drain()
    expect((await reopen(storage)).getState().progress).toEqual(store.getState().progress)
  })

  it('resets all or nothing, wherever it is cut off', async () => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    const before = savedPart(store)
    store.dispatch(progressReset())
    const after = savedPart(store)
    await drain()
    expect([...storage.rows.keys()]).toEqual([HEAD_KEY])

    const rows = new Map(usual)
    expect(savedPart(await openStore(createMemoryStorage(rows)))).toEqual(before)
    for (const [key, value] of storage.changes) {
      if (value === null) {
        rows.delete(key)
      } else {
        rows.set(key, value)
      }
      expect(savedPart(await openStore(createMemoryStorage(rows)))).toEqual(after)
    }
  })

  it('clears away the rows of a cut-off reset at the next write', async () => {
    const storage = createMemoryStorage(usual)
    storage.before = rejecting('removeItem')
    ;(await openStore(storage)).dispatch(progressReset())
    await drain()
    storage.before = rejecting()
    ;(await openStore(storage)).dispatch(phraseAnswered('h1-0001', true))
    await drain()
    expect(storage.rows.size).toBe(2)
  })

  it('keeps an answer that is given while an earlier one is being written', async () => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.before = () =>
      new Promise(resolve => {
        setTimeout(resolve, 50)
      })
    for (const id of ['h1-0001', 'h1-0002', 'h2-0001', 'h1-0001']) {
      store.dispatch(phraseAnswered(id, false))
      await jest.advanceTimersByTimeAsync(30)
    }
    await jest.advanceTimersByTimeAsync(1000)
    expect(savedPart(await reopen(storage))).toEqual(savedPart(store))
  })

  it('reopens as a simple model says, after any mix of work, failed writes and kills', async () => {
    const step = fc.oneof(
      {
        weight: 4,
        arbitrary: fc.record({
          kind: fc.constant('answer'),
          id: fc.constantFrom('h1-0001', 'h1-0002', 'h5-0300'),
          right: fc.boolean(),
        }),
      },
      {
        weight: 7,
        arbitrary: fc.record({
          kind: fc.constantFrom('undo', 'quiz', 'round', 'switch', 'reset', 'break', 'mend', 'kill'),
        }),
      },
    )
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async steps => {
        let storage = createMemoryStorage(savedRows(veteran(phrases.slice(0, 40), 98, NOW)))
        let store = await openStore(storage)
        const undos: ReturnType<typeof answerUndone>[] = []
        let isBroken = false
        // The model: storage holds the state as it was after the last change made while writes worked.
        let saved = savedPart(store)

        for (const next of [...steps, { kind: 'kill' as const }]) {
          const before = store.getState()
          const actions = {
            undo: () => undos.pop(),
            quiz: finishQuiz,
            round: () => roundFinished({ level: 1, unit: 1, correct: 3, total: 10 }),
            switch: () => switchSet({ name: 'haptics', on: !before.settings.haptics }),
            reset: () => {
              undos.length = 0
              return progressReset()
            },
          }
          let action
          if (next.kind === 'answer') {
            undos.push(answerUndone({ phraseId: next.id, record: selectRecord(before, next.id) }))
            action = phraseAnswered(next.id, next.right)
          } else if (next.kind === 'kill') {
            storage = createMemoryStorage(storage.rows)
            store = await openStore(storage)
            undos.length = 0
            // eslint-disable-next-line jest/no-conditional-expect
            expect(savedPart(store)).toEqual(saved)
          } else if (next.kind === 'break' || next.kind === 'mend') {
            isBroken = next.kind === 'break'
          } else {
            action = actions[next.kind]()
          }
          storage.before = isBroken ? rejecting('setItem', 'removeItem') : rejecting()
          if (action) {
            store.dispatch(action)
            await drain()
            saved = isBroken ? saved : savedPart(store)
          }
        }
      }),
    )
  })
})
