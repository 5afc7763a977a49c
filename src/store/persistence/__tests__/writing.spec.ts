import fc from 'fast-check'
import { v4 as uuid } from 'uuid'

import type { Phrase } from '../../../models/course'
import { entriesOf } from '../../../models/learnerData'
import { course, phrases } from '../../../testing/course'
import { DAY, dataOf, firstVersionRows, recordOf, savedRows, veteran } from '../../../testing/learners'
import { type MemoryStorage, ROW_LIMIT, createMemoryStorage, rejecting } from '../../../testing/memoryStorage'
import { drain, openStore, savedPart } from '../../../testing/openStore'
import { type Receipt, answerPhrase, answerUndone } from '../../answers'
import type { AppStore } from '../../createStore'
import { quizFinished, roundFinished } from '../../history'
import { keepWhatWasRead, resetProgress, restoreBackup } from '../../replace'
import { selectRecord } from '../../selectors'
import { switchSet } from '../../settings'
import { HEAD_KEY, type SavedState } from '../format'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const learner = veteran(phrases.slice(0, 60), 101, NOW)
const usual = savedRows(learner)
const backup = dataOf({ ...veteran(phrases.slice(50, 90), 105, NOW + DAY), setAside: { old: '{x' } })

const reopen = (storage: MemoryStorage) => openStore(createMemoryStorage(storage.rows))
const answer = (id: string, right = true) => answerPhrase(course.phrasesById.get(id) as Phrase, right, 'card')
const options = ['h1-0001', 'h1-0002', 'h2-0150', 'h6-0320']
const finishQuiz = () =>
  quizFinished({
    id: uuid(),
    level: 1,
    unit: 1,
    startedAt: new Date().toISOString(),
    answers: [{ phraseId: 'h1-0002', type: 'audio', options, chosenIndex: 3, correctIndex: 1 }],
  })
const owned = ({ generation, ...data }: SavedState) => data

/** Lets so many changes through to the given stores, and then none, as if the app had been killed. */
const killAfter = (count: number, ...stores: MemoryStorage[]) => {
  let left = count
  const before: MemoryStorage['before'] = operation => {
    const isChange = operation === 'setItem' || operation === 'removeItem'
    left -= Number(isChange)
    return isChange && left < 0 ? Promise.race([]) : undefined
  }
  stores.forEach(storage => Object.assign(storage, { before }))
  return () => left < 0
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
})

describe('writing', () => {
  it('saves an answer as two small rows, with no timer, after 4,000 days of quizzes and rounds', async () => {
    const storage = createMemoryStorage(savedRows(veteran(phrases, 4000, NOW)))
    const store = await openStore(storage)
    store.dispatch(answer('h4-0100'))
    await new Promise(jest.requireActual<typeof import('node:timers')>('node:timers').setImmediate)
    expect(storage.changes.map(([key]) => key.split('/').slice(2).join('/'))).toEqual(['progress/4-5', 'days/2027-01'])
    expect(storage.changes.map(([, row]) => row).join('').length).toBeLessThan(4000)

    store.dispatch(finishQuiz())
    await drain()
    expect(storage.changes).toHaveLength(3)
    expect((await reopen(storage)).getState().attempts).toHaveLength(4001)
    expect(Math.max(...[...storage.rows.values()].map(row => row.length))).toBeLessThan(ROW_LIMIT / 10)
  })

  it.each(['attempts', 'progress/6-1', 'head', 'days'])('saves other rows while %s does not fit', async name => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.before = (operation, key) =>
      operation === 'setItem' && key.includes(name) ? Promise.reject(new Error('full')) : undefined
    store.dispatch(finishQuiz())
    store.dispatch(answer('h6-0001'))
    await drain()
    store.dispatch(answer('h1-0001', false))
    await drain()
    expect(store.getState().toast).toBe('saveFailed')
    expect((await reopen(storage)).getState().progress['1-1']).toEqual(store.getState().progress['1-1'])
  })

  it.each([
    ['an answer', () => answer('h1-0001')],
    ['a setting', () => switchSet({ name: 'haptics', on: false })],
  ])('writes everything again with %s after the store was cleared', async (_, act) => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.rows.clear()
    store.dispatch(act() as ReturnType<typeof switchSet>)
    await drain()
    expect(savedPart(await reopen(storage))).toEqual(savedPart(store))
  })

  it('keeps an answer that is given while an earlier one is being written', async () => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.before = () =>
      new Promise(resolve => {
        setTimeout(resolve, 50)
      })
    for (const id of ['h1-0001', 'h1-0002', 'h2-0001', 'reset', 'h1-0001']) {
      store.dispatch(id === 'reset' ? resetProgress() : answer(id, false))
      await jest.advanceTimersByTimeAsync(30)
    }
    await jest.advanceTimersByTimeAsync(2000)
    expect(savedPart(await reopen(storage))).toEqual(savedPart(store))
  })
})

describe('replacing', () => {
  describe.each([
    ['this version', usual],
    ['version 1.0.0', firstVersionRows(learner)],
    ['version 1.0.0 with no progress', firstVersionRows({})],
    ['a fresh install', []],
  ])('the rows of %s', (_name, rows) => {
    it.each([
      ['reset', resetProgress],
      ['restore', () => restoreBackup(backup)],
    ])('by a %s leaves the old state or the new, wherever it is cut off', async (_, replace) => {
      const seen = new Set<string>()
      for (let count = 0, wasCut = true; wasCut; count += 1) {
        const storage = createMemoryStorage(rows)
        const store = await openStore(storage)
        const before = savedPart(store)
        const isKilled = killAfter(count, storage)
        store.dispatch(replace())
        await drain()
        wasCut = isKilled()
        const reopened = await reopen(storage)
        const isNew = reopened.getState().generation === store.getState().generation
        expect(reopened.getState().storageStatus.phase).toBe('ready')
        expect(savedPart(reopened)).toEqual(isNew ? savedPart(store) : before)
        seen.add(isNew ? 'new' : 'old')
      }
      expect([...seen]).toEqual(['old', 'new'])
    })
  })

  describe('in a store with no room for a second copy', () => {
    const cramped = (rows: Iterable<[string, string]>) => {
      const storage = createMemoryStorage(rows)
      const size = () => [...storage.rows.values()].join('').length
      const quota = size() * 1.3
      const { setItem } = storage
      storage.setItem = async (key, value) => {
        if (size() - (storage.rows.get(key)?.length ?? 0) + value.length > quota) {
          throw new Error('full')
        }
        await setItem(key, value)
      }
      // Each write is judged when its turn comes, as a device does.
      let turn = Promise.resolve()
      const judged = storage.setItem
      storage.setItem = (key, value) => {
        const written = turn.then(() => judged(key, value))
        turn = written.catch(() => undefined)
        return written
      }
      return storage
    }
    const damaged = (ending: string) =>
      usual.map(([key, text]): [string, string] => [key, key.endsWith(ending) ? '{x' : text])

    it.each([
      ['a restore', usual, () => restoreBackup(backup)],
      ['a migration', firstVersionRows(learner), undefined],
      ['a repair', damaged('rounds/1'), keepWhatWasRead],
      ['a repair of an early page', damaged('rounds/0'), keepWhatWasRead],
      ['a repair of the head', damaged('head'), keepWhatWasRead],
    ])('keeps later answers, quizzes and rounds through %s, launch after launch', async (_, rows, replace) => {
      const storage = cramped(rows)
      for (const id of ['h1-0001', 'h1-0002', 'h2-0001']) {
        jest.clearAllTimers()
        const store = await openStore(storage)
        const { attempts, rounds } = store.getState()
        if (replace) {
          store.dispatch(replace())
        }
        await drain()
        store.dispatch(answer(id, false))
        store.dispatch(finishQuiz())
        await drain()
        store.dispatch(roundFinished({ level: 1, unit: 1, correct: 3, total: 10 }))
        await drain()
        const reopened = (await reopen(storage)).getState()
        expect(selectRecord(reopened, id)).toEqual(selectRecord(store.getState(), id))
        expect(reopened.attempts).toHaveLength(attempts.length + 1)
        expect(reopened.rounds).toHaveLength(rounds.length + 1)
      }
    })

    it('keeps a later setting', async () => {
      const storage = cramped(usual)
      const store = await openStore(storage)
      store.dispatch(restoreBackup(backup))
      store.dispatch(switchSet({ name: 'haptics', on: false }))
      await drain()
      expect((await reopen(storage)).getState().settings.haptics).toBe(false)
    })

    it('keeps an answer that had failed before the restore', async () => {
      const storage = cramped(usual)
      const store = await openStore(storage)
      storage.before = rejecting('setItem')
      store.dispatch(answer('h3-0001'))
      store.dispatch(restoreBackup(backup))
      await drain()
      storage.before = rejecting()
      await jest.advanceTimersByTimeAsync(10_000)
      expect(selectRecord((await reopen(storage)).getState(), 'h3-0001')?.box).toBe(1)
    })

    it('sets a damaged unit aside before an answer overwrites it', async () => {
      const storage = cramped(damaged('progress/1-1'))
      const store = await openStore(storage)
      store.dispatch(keepWhatWasRead())
      store.dispatch(answer('h1-0001'))
      await drain()
      const reopened = (await reopen(storage)).getState()
      expect([selectRecord(reopened, 'h1-0001')?.box, Object.values(reopened.setAside)]).toEqual([1, ['{x']])
    })

    it('writes all of a restore once the store is cleared', async () => {
      const storage = cramped(usual)
      const store = await openStore(storage)
      store.dispatch(restoreBackup(backup))
      await drain()
      storage.rows.clear()
      await jest.advanceTimersByTimeAsync(60_000)
      expect(savedPart(await reopen(storage))).toEqual(savedPart(store))
    })
  })

  it.each([
    ['a restore', usual, [restoreBackup(backup)]],
    ['a migration', firstVersionRows(learner), []],
  ])('keeps a later answer when the head of %s cannot be written', async (_, rows, steps) => {
    const storage = createMemoryStorage(rows)
    storage.before = (operation, key) =>
      operation === 'setItem' && key === HEAD_KEY ? Promise.reject(new Error('full')) : undefined
    const store = await openStore(storage)
    steps.forEach(step => store.dispatch(step))
    await drain()
    store.dispatch(answer('h3-0001'))
    await drain()
    const reopened = (await reopen(storage)).getState()
    expect([selectRecord(reopened, 'h3-0001')?.box, entriesOf(reopened.progress).length]).toEqual([1, 61])
  })

  it('does not bring back an undone answer from the rows of a failed try', async () => {
    const storage = createMemoryStorage(usual)
    const store = await openStore(storage)
    storage.before = (operation, key) =>
      operation === 'removeItem' || key.includes('/rounds/') ? Promise.reject(new Error('failed')) : undefined
    store.dispatch(restoreBackup(backup))
    const receipt = store.dispatch(answer('h3-0001'))
    await drain()
    storage.before = rejecting()
    store.dispatch(answerUndone(receipt))
    await drain()
    expect(savedPart(await reopen(storage))).toEqual(savedPart(store))
  })

  it('removes every row on a reset, set-aside ones too, at the next write if it must', async () => {
    const storage = createMemoryStorage(savedRows({ ...learner, setAside: { old: '{x' } }))
    storage.before = rejecting('removeItem')
    ;(await openStore(storage)).dispatch(resetProgress())
    await drain()
    storage.before = rejecting()
    ;(await openStore(storage)).dispatch(switchSet({ name: 'haptics', on: false }))
    await drain()
    expect([...storage.rows.keys()]).toEqual([HEAD_KEY])
  })

  it('moves format 1 out of localStorage with nothing lost, wherever it is cut off', async () => {
    const rows: [string, string][] = [...firstVersionRows(learner), ['another-site', 'kept']]
    const whole = owned(savedPart(await openStore(createMemoryStorage(rows))))
    expect(entriesOf(whole.progress)).toHaveLength(60)
    for (let count = 0, wasCut = true; wasCut; count += 1) {
      const [indexed, former] = [createMemoryStorage(), createMemoryStorage(rows)]
      const isKilled = killAfter(count, indexed, former)
      await openStore({ ...indexed, former })
      wasCut = isKilled()

      const [nextIndexed, nextFormer] = [createMemoryStorage(indexed.rows), createMemoryStorage(former.rows)]
      const store = await openStore({ ...nextIndexed, former: nextFormer })
      expect(store.getState().storageStatus.phase).toBe('ready')
      expect(owned(savedPart(store))).toEqual(whole)
      store.dispatch(answer('h1-0001'))
      await drain()
      expect([...nextFormer.rows.keys()]).toEqual(['another-site'])
      expect(savedPart(await reopen(nextIndexed))).toEqual(savedPart(store))
    }
  })
})

describe('any mix of work, restores, failed writes, damage and kills', () => {
  const KINDS = ['answer', 'answer', 'answer', 'undo', 'quiz', 'round', 'switch', 'reset', 'restore'] as const
  const MISHAPS = ['break', 'mend', 'kill', 'damage', 'cutRestore', 'cutReset'] as const
  const step = fc.record({ kind: fc.constantFrom(...KINDS, ...MISHAPS), number: fc.nat(11) })

  it('reopens as a simple model says', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async steps => {
        let storage = createMemoryStorage(savedRows(veteran(phrases.slice(0, 40), 98, NOW)))
        let store = await openStore(storage)
        let receipts: Receipt[] = []
        let isBroken = false as boolean
        // The model: storage holds the state as it was after the last change made while writes worked.
        let saved = savedPart(store)

        const restart = async (): Promise<AppStore> => {
          storage = createMemoryStorage(storage.rows)
          store = await openStore(storage)
          receipts = []
          isBroken = false
          return store
        }
        const restore = (number: number) => {
          receipts = []
          const records = [recordOf(`h2-000${1 + (number % 9)}`, 3, NOW + number, number)]
          store.dispatch(restoreBackup(number === 0 ? backup : dataOf({ records, days: backup.days })))
        }
        const reset = () => {
          receipts = []
          store.dispatch(resetProgress())
        }
        const cutOff = async (replace: () => void, count: number) => {
          killAfter(count, storage)
          replace()
          await drain()
          const states = [saved, savedPart(store)]
          saved = savedPart(await restart())
          expect(states).toContainEqual(saved)
        }

        const work: Record<(typeof steps)[number]['kind'], (number: number) => unknown> = {
          answer: number => receipts.push(store.dispatch(answer(options[number % 4] ?? '', number > 3))),
          undo: () => receipts.splice(-1).forEach(receipt => store.dispatch(answerUndone(receipt))),
          quiz: () => store.dispatch(finishQuiz()),
          round: () => store.dispatch(roundFinished({ level: 1, unit: 1, correct: 3, total: 10 })),
          switch: () => store.dispatch(switchSet({ name: 'haptics', on: !store.getState().settings.haptics })),
          reset,
          restore,
          break: () => {
            isBroken = true
            storage.before = rejecting('setItem', 'removeItem')
          },
          mend: () => {
            isBroken = false
            storage.before = rejecting()
            store.retrySaving()
          },
          kill: async () => expect(savedPart(await restart())).toEqual(saved),
          cutRestore: number => !isBroken && cutOff(() => restore(number), number),
          cutReset: number => !isBroken && cutOff(reset, number % 3),
          damage: async number => {
            const units = Object.keys(saved.progress)
            const unit = units[number % units.length]
            if (!unit) {
              return
            }
            storage.rows.set(`hsk-phrases/${saved.generation}/progress/${unit}`, `{x${number}`)
            ;(await restart()).dispatch(keepWhatWasRead())
            const { [unit]: lost, ...progress } = saved.progress
            expect(savedPart(store)).toMatchObject({
              attempts: saved.attempts,
              rounds: saved.rounds,
              days: saved.days,
            })
            expect(store.getState().progress).toEqual(progress)
            expect(Object.values(store.getState().setAside)).toContain(`{x${number}`)
          },
        }
        for (const { kind, number } of [...steps, { kind: 'kill', number: 0 } as const]) {
          await work[kind](number)
          await drain()
          saved = isBroken ? saved : savedPart(store)
        }
      }),
    )
  })
})
