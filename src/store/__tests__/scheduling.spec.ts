import fc from 'fast-check'

import type { Phrase } from '../../models/course'
import { masteredPercent } from '../../models/schedule'
import { course, phrases, seededRandom, seededShuffle } from '../../testing/course'
import { DAY, daysOf, recordOf, savedRows } from '../../testing/learners'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { drain, openStore, savedPart } from '../../testing/openStore'
import { TIME_ZONES, setTimeZone } from '../../testing/timeZone'
import { answerPhrase, answerUndone } from '../answers'
import { clockRead } from '../clock'
import { selectDueCount, selectDueTime, selectMostOverdue, selectStudiedCount } from '../schedule'
import { selectRecord } from '../selectors'

// Two days before clocks change in Europe.
const START = Date.parse('2027-03-26T20:00:00Z')
const SPEC_DAYS = [0, 1, 3, 7, 14, 30]
const ids = ['h1-0001', 'h1-0002', 'h1-0021', 'h6-0320']
const answers = fc.array(fc.record({ id: fc.constantFrom(...ids), correct: fc.boolean(), pause: fc.nat(3 * DAY) }), {
  maxLength: 40,
})

const answer = (id: string, correct: boolean) => answerPhrase(course.phrasesById.get(id) as Phrase, correct, 'card')

const zones = fc.constantFrom(...TIME_ZONES)

beforeEach(() => {
  jest.useFakeTimers({ now: START })
  setTimeZone('Europe/Berlin')
})
afterAll(() => setTimeZone())

describe('boxes', () => {
  it("follow the spec's rule through any run of answers", async () => {
    await fc.assert(
      fc.asyncProperty(answers, zones, async (run, zone) => {
        setTimeZone(zone)
        jest.setSystemTime(START)
        const store = await openStore(createMemoryStorage())
        run.forEach(({ id, correct, pause }, index) => {
          jest.setSystemTime(Date.now() + pause)
          store.dispatch(answer(id, correct))
          const own = run
            .slice(0, index + 1)
            .filter(given => given.id === id)
            .map(given => given.correct)
          const box = Math.min(5, own.length - Math.max(0, own.lastIndexOf(false)))
          expect(selectRecord(store.getState(), id)).toEqual({
            phraseId: id,
            box,
            dueAt: new Date(Date.now() + (SPEC_DAYS[box] ?? NaN) * DAY).toISOString(),
            seenCount: own.length,
            correctCount: own.filter(Boolean).length,
            wrongCount: own.filter(right => !right).length,
            lastSeenAt: new Date().toISOString(),
          })
        })
      }),
    )
  })

  it('are restored exactly by undoing any run, with the day log and the current unit, in storage too', async () => {
    await fc.assert(
      fc.asyncProperty(answers, answers, zones, async (history, run, zone) => {
        const storage = createMemoryStorage()
        const store = await openStore(storage)
        const give = ({ id, correct, pause }: (typeof run)[number]) => {
          jest.setSystemTime(Date.now() + pause - DAY)
          return store.dispatch(answer(id, correct))
        }
        history.forEach(give)
        const before = savedPart(store)
        const receipts = run.map(give)
        await drain()
        setTimeZone(zone)
        receipts.reverse().forEach(receipt => store.dispatch(answerUndone(receipt)))
        await drain()

        expect(savedPart(store)).toStrictEqual(before)
        expect(savedPart(await openStore(storage))).toEqual(before)
      }),
    )
  })

  it('wait 24 hours a day across a clock change', async () => {
    const store = await openStore(createMemoryStorage())
    jest.setSystemTime(START + DAY)
    store.dispatch(answer('h1-0001', true))
    const due = new Date(selectRecord(store.getState(), 'h1-0001')?.dueAt ?? '')
    expect([new Date().getHours(), due.getHours()]).toEqual([21, 22])
  })

  it("round a level's percent down", () => {
    expect([masteredPercent(149, 150), masteredPercent(1, 150), masteredPercent(87, 150)]).toEqual([99, 0, 58])
  })
})

describe('what is due', () => {
  it('is counted right at any clock and time zone, and no change of either rewrites it', async () => {
    const offset = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -9 * DAY, max: 9 * DAY }))
    await fc.assert(
      fc.asyncProperty(
        fc.array(offset, { maxLength: 80 }),
        fc.array(fc.tuple(offset, zones), { minLength: 1 }),
        async (dues, clocks) => {
          const records = dues.map((due, index) => recordOf(phrases[index * 7]?.id ?? '', 2, START + due))
          const storage = createMemoryStorage(
            savedRows({ records: [...records, recordOf('h9-0001', 1, 0)], days: daysOf(1, START) }),
          )
          const store = await openStore(storage)
          clocks.forEach(([clock, zone]) => {
            setTimeZone(zone)
            const now = START + clock
            jest.setSystemTime(now)
            store.dispatch(clockRead())
            const state = store.getState()
            // A record of box 2 was answered three days before it is due.
            const dueNow = dues.filter(due => due <= clock || due - 3 * DAY > clock + 7 * DAY).length
            expect(selectDueCount(state)).toBe(dueNow)
            expect(selectMostOverdue(state)).toHaveLength(Math.min(dueNow, 50))
          })
          await drain()
          expect(storage.changes).toEqual([])
        },
      ),
    )
  })

  it('puts a fresh miss before a long interval that is more days late', async () => {
    const old = phrases.slice(1, 61).map(({ id }) => recordOf(id, 5, START - 10 * DAY))
    const store = await openStore(
      createMemoryStorage(savedRows({ records: [...old, recordOf('h1-0001', 1, START - DAY)] })),
    )
    expect(selectMostOverdue(store.getState())[0]?.phrase.id).toBe('h1-0001')
  })

  it('puts an answer under a wrong clock before everything', async () => {
    const records = [recordOf('h1-0001', 1, START - 300 * DAY), recordOf('h1-0002', 5, START + 365 * DAY)]
    const store = await openStore(createMemoryStorage(savedRows({ records })))
    expect(selectMostOverdue(store.getState()).map(card => card.phrase.id)).toEqual(['h1-0002', 'h1-0001'])
  })

  it('leaves nothing lost or waiting for a 60-day learner with a two-week break', async () => {
    const [random, shuffle] = [seededRandom(7), seededShuffle(8)]
    let storage = createMemoryStorage()
    let studied = 0
    let largestBacklog = 0
    let longestWait = 0
    for (let day = 0; day < 60; day += day === 24 ? 15 : 1) {
      jest.setSystemTime(START + day * DAY + Math.floor((random() * DAY) / 6))
      storage = createMemoryStorage(storage.rows)
      const store = await openStore(storage)
      const met = phrases.slice(0, studied)
      const waiting = () => met.map(phrase => selectDueTime(store.getState(), phrase) ?? NaN)
      expect(selectStudiedCount(store.getState())).toBe(studied)
      expect(selectDueCount(store.getState())).toBe(waiting().filter(time => time <= Date.now()).length)
      largestBacklog = Math.max(largestBacklog, selectDueCount(store.getState()))
      longestWait = Math.max(longestWait, Date.now() - Math.min(...waiting()))

      for (let session = 0; session < 3; session += 1) {
        shuffle(selectMostOverdue(store.getState())).forEach(({ phrase }) =>
          store.dispatch(answer(phrase.id, random() < 0.85)),
        )
      }
      if (selectDueCount(store.getState()) === 0) {
        phrases.slice(studied, studied + 20).forEach(({ id }) => store.dispatch(answer(id, random() < 0.5)))
        studied += 20
      }
      await drain()
    }
    expect(largestBacklog).toBeGreaterThan(300)
    expect(longestWait).toBeLessThan(21 * DAY)
    expect(studied).toBeGreaterThan(700)
    expect(selectDueCount((await openStore(storage)).getState())).toBe(0)
  })
})
