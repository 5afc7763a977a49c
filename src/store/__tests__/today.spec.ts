import fc from 'fast-check'

import type { Phrase } from '../../models/course'
import { dayLogOf } from '../../models/learnerData'
import { lessonIn } from '../../models/newPhrases'
import { DEFAULT_SETTINGS } from '../../models/settings'
import { endOfStudyDay, studyDayOf } from '../../models/studyDay'
import { phrases, seededRandom, seededShuffle } from '../../testing/course'
import { DAY, type Learner, daysOf, firstVersionRows, recordOf, savedRows } from '../../testing/learners'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { drain, openStore } from '../../testing/openStore'
import { TIME_ZONES, setTimeZone } from '../../testing/timeZone'
import { answerPhrase } from '../answers'
import { resetProgress } from '../replace'
import { dealToday, selectForecast, selectTomorrowCount } from '../schedule'
import { selectRecord } from '../selectors'
import { unitOpened } from '../settings'
import { selectDaysInARow, selectFinishDay, selectRecentScore, selectToday } from '../today'

const HOUR = DAY / 24
/** Local time, in the month in which Europe's clocks change. */
const at = (day: number, hour: number, minute = 0) => new Date(2027, 2, day, hour, minute).getTime()
const dateOf = (time: number) => {
  const moment = new Date(time)
  return new Date(moment.getFullYear(), moment.getMonth(), moment.getDate() - Number(moment.getHours() < 4), 12)
}
const isSameStudyDay = (a: number, b: number) => dateOf(a).getTime() === dateOf(b).getTime()
const open = (learner: Learner) => openStore(createMemoryStorage(savedRows({ days: daysOf(1, 0), ...learner })))
const studied = (from: number, to: number) => phrases.slice(from, to).map(({ id }) => recordOf(id, 5, at(30, 12)))
const times = fc.integer({ min: Date.parse('2027-03-20'), max: Date.parse('2027-04-10') })
const zones = fc.constantFrom(...TIME_ZONES)

beforeEach(() => {
  setTimeZone('Europe/Berlin')
  jest.useFakeTimers({ now: at(10, 12) })
})
afterAll(() => setTimeZone())

describe('a study day', () => {
  it('turns at 04:00 local time, in any zone and across clock changes', () => {
    fc.assert(
      fc.property(times, zones, fc.nat(8), (now, zone, ahead) => {
        setTimeZone(zone)
        const end = endOfStudyDay(now, ahead)
        expect(new Date(end + 1).toTimeString()).toMatch(/^04:00:00/)
        expect(Math.round((dateOf(end).getTime() - dateOf(now).getTime()) / DAY)).toBe(ahead)
        expect([studyDayOf(end), studyDayOf(end + 1)]).toEqual([studyDayOf(now, ahead), studyDayOf(now, ahead + 1)])
      }),
      { numRuns: 1000 },
    )
  })
})

describe('Today', () => {
  it('counts what it deals, due ones first, at any hour and in any zone', async () => {
    const record = fc.tuple(fc.constantFrom(1 as const, 2 as const), fc.integer({ min: -2 * DAY, max: 2 * DAY }))
    await fc.assert(
      fc.asyncProperty(times, zones, fc.array(record, { maxLength: 150, size: 'max' }), async (now, zone, dues) => {
        setTimeZone(zone)
        jest.setSystemTime(now)
        const records = dues.map(([box, due], index) => recordOf(phrases[index * 3]?.id ?? '', box, now + due))
        const expected = records.filter(({ dueAt, lastSeenAt }) => {
          const [due, seen] = [Date.parse(dueAt ?? ''), Date.parse(lastSeenAt ?? '')]
          const wasToday = isSameStudyDay(seen, now) || (seen <= now && now - seen <= 4 * HOUR)
          return (due <= now || isSameStudyDay(due, now)) && !wasToday
        })
        const state = (await open({ records })).getState()
        const { left, dueNow } = selectToday(state)
        const dealt = dealToday(state, seededShuffle(2)).map(card => card.record)
        expect([left, selectForecast(state)[0]]).toEqual([expected.length, expected.length])
        expect(expected).toEqual(expect.arrayContaining(dealt))
        expect(dealt.map(card => Date.parse(card?.dueAt ?? '') <= now)).toEqual(
          Array.from({ length: Math.min(left, 50) }, (_, index) => index < dueNow),
        )
      }),
    )
  })

  it.each([
    ['00:10', () => at(10, 0, 10), { left: 0, dueNow: 0 }],
    ['07:30', () => at(10, 7, 30), { step: 'review', left: 20, dueNow: 0 }],
  ])('after 20 new phrases at 21:00 is right at %s', async (_, time, today) => {
    jest.setSystemTime(time())
    const store = await open({ records: phrases.slice(0, 20).map(({ id }) => recordOf(id, 1, at(10, 21))) })
    expect(selectToday(store.getState())).toMatchObject(today)
  })

  it('carries a learner who presses only its button through 60 days at uneven hours', async () => {
    const [random, shuffle] = [seededRandom(11), seededShuffle(12)]
    const missedWeekends = [13, 14, 34, 35]
    const met: Phrase[] = []
    let storage = createMemoryStorage()
    for (const day of Array.from({ length: 60 }, (_, index) => index + 1).filter(n => !missedWeekends.includes(n))) {
      const gradedToday = new Set<string>()
      // Two visits, of which the second may be after midnight.
      for (const hour of [6 + random() * 8, 15 + random() * 11]) {
        jest.setSystemTime(at(day, 0, Math.floor(hour * 60)))
        storage = createMemoryStorage(storage.rows)
        const store = await openStore(storage)
        for (let today = selectToday(store.getState()); today.step !== 'done'; today = selectToday(store.getState())) {
          const { step, left, nextUnit, lessonSize } = today
          const dealt =
            step === 'review' || !nextUnit
              ? dealToday(store.getState(), shuffle).map(card => card.phrase)
              : lessonIn(nextUnit, store.getState().progress)
          expect(dealt).toHaveLength(step === 'review' ? Math.min(left, 50) : lessonSize)
          expect(dealt.filter(({ id }) => gradedToday.has(id))).toEqual([])
          met.push(...(step === 'review' ? [] : dealt))
          dealt.forEach(phrase => {
            gradedToday.add(phrase.id)
            jest.setSystemTime(Date.now() + 8000)
            store.dispatch(answerPhrase(phrase, random() < 0.85, 'card'))
          })
        }
        const stillDue = met.filter(({ id }) => {
          const due = Date.parse(selectRecord(store.getState(), id)?.dueAt ?? '')
          return !gradedToday.has(id) && (due <= Date.now() || isSameStudyDay(due, Date.now()))
        })
        expect(stillDue).toEqual([])
        await drain()
      }
    }
    expect(met).toEqual(phrases.slice(0, 560))
    expect(selectDaysInARow((await openStore(storage)).getState())).toBe(25)
  })

  it('is right at once for progress from 1.0.0, which has no log', async () => {
    const earlier = phrases.slice(300, 340).map(({ id }, index) => recordOf(id, 2, at(11 + (index % 2), 9), 1))
    const metToday = phrases.slice(340, 352).map(({ id }) => recordOf(id, 1, at(11, 9)))
    const store = await openStore(createMemoryStorage(firstVersionRows({ records: [...earlier, ...metToday] })))
    expect(selectToday(store.getState())).toMatchObject({
      step: 'done',
      log: { answers: 12, correct: 12, newPhrases: 12 },
      nextUnit: { level: 3, unit: 3 },
    })
    expect([selectDaysInARow(store.getState()), selectTomorrowCount(store.getState())]).toEqual([3, 32])
    store.dispatch(resetProgress())
    expect([store.getState().days, selectToday(store.getState()).step]).toEqual([{}, 'begin'])
  })
})

describe('new phrases', () => {
  const from = (level: number, unit: number) => ({ ...DEFAULT_SETTINGS, currentUnit: { level, unit } })

  it.each<[string, Learner, string | undefined]>([
    ['the current unit', { settings: from(2, 3), records: studied(190, 195) }, '2-3'],
    ['the unit after it', { settings: from(2, 3), records: studied(190, 210) }, '2-4'],
    ["the level's gaps", { settings: from(2, 8), records: studied(170, 300) }, '2-1'],
    ['the next level', { settings: from(2, 8), records: studied(150, 300) }, '3-1'],
    ['the levels that were skipped', { settings: from(6, 16), records: studied(150, 1500) }, '1-1'],
    ['nowhere in a finished course', { records: studied(0, 1500) }, undefined],
    ['the last unit with five studied', { records: [...studied(20, 25), ...studied(300, 304)] }, '1-2'],
    [
      "Continue's unit",
      { settings: { ...DEFAULT_SETTINGS, lastUnit: { level: 4, unit: 2 } }, records: studied(0, 4) },
      '4-2',
    ],
    ['the level of a first quiz', { records: studied(700, 703) }, '4-1'],
  ])('come from %s', async (_, learner, place) => {
    const { nextUnit } = selectToday((await open(learner)).getState())
    expect(nextUnit && `${nextUnit.level}-${nextUnit.unit}`).toBe(place)
  })

  it('move on only with a first answer on a card', async () => {
    const store = await open({ settings: from(1, 1), records: [...studied(0, 3), ...studied(700, 701)] })
    store.dispatch(unitOpened({ level: 5, unit: 1 }))
    phrases.slice(900, 910).forEach(phrase => store.dispatch(answerPhrase(phrase, true, 'exercise')))
    store.dispatch(answerPhrase(phrases[700] as Phrase, true, 'card'))
    expect(selectToday(store.getState())).toMatchObject({ nextUnit: { level: 1, unit: 1 }, log: { newPhrases: 0 } })
    store.dispatch(answerPhrase(phrases[300] as Phrase, false, 'card'))
    expect(selectToday(store.getState())).toMatchObject({ nextUnit: { level: 3, unit: 1 }, log: { newPhrases: 1 } })
  })
})

describe('the day log', () => {
  it('counts ten years in a row, and the last 30 days', async () => {
    const state = (await open({ days: daysOf(3650, Date.now()) })).getState()
    expect([selectDaysInARow(state), selectRecentScore(state)]).toEqual([3650, { correct: 29 * 68, total: 29 * 80 }])
  })

  it.each([
    [[-1], undefined],
    [[-2, -1], '2027-03-22'],
    [[-1, 0], '2027-03-23'],
    [[-4, -1], '2027-04-04'],
  ])('with ten new phrases on days %j meets the 130 left by %s', async (offsets, finish) => {
    const entries = offsets.map(day => ({ day: studyDayOf(Date.now(), day), answers: 10, correct: 9, newPhrases: 10 }))
    expect(selectFinishDay((await open({ records: studied(0, 20), days: dayLogOf(entries) })).getState())).toBe(finish)
  })
})
