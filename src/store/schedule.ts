import { lruMemoize } from '@reduxjs/toolkit'

import type { Phrase, UnitRef } from '../models/course'
import { type Course, unitKey, unitKeyOfId } from '../models/courseIndex'
import type { Progress, UnitRecords } from '../models/learnerData'
import {
  type Card,
  type Mastery,
  type UnitSchedule,
  countBoxes,
  countDue,
  forecast,
  sittingOf,
  leftToday,
  masteryOf,
  mostOverdue,
  nextDueTime,
  scheduleUnit,
  weakPhrases,
  withClockPutRight,
} from '../models/schedule'
import type { Shuffle } from '../models/shuffle'
import type { RootState } from './state'

const NO_RECORDS: UnitRecords = {}

// Reselect's memoiser takes as long to look up 76 units as it takes to count them.
const cache = new WeakMap<UnitRecords, UnitSchedule>()

const scheduleOf = (course: Course, records = NO_RECORDS): UnitSchedule => {
  let schedule = cache.get(records)
  if (!schedule) {
    schedule = scheduleUnit(records, course.phrasesById)
    cache.set(records, schedule)
  }
  return schedule
}

const schedulesAt = lruMemoize((progress: Progress, course: Course, now: number) =>
  Object.values(progress).map(records => withClockPutRight(scheduleOf(course, records), now)),
)

/** A selector over every unit's schedule, worked out once for each answer or reading of the clock. */
const overSchedules = <Result>(work: (units: UnitSchedule[], now: number) => Result) => {
  const memoized = lruMemoize(work)
  return ({ progress, course, clock }: RootState): Result => memoized(schedulesAt(progress, course, clock), clock)
}

export const selectDueCount = overSchedules(countDue)
export const selectMostOverdue: (state: RootState) => Card[] = overSchedules(mostOverdue)
export const selectNextDueTime = overSchedules(nextDueTime)
export const selectBoxCounts = overSchedules(countBoxes)
export const selectForecast = overSchedules(forecast)
export const selectTomorrowCount = overSchedules((units, now) => forecast(units, now, 2)[1] ?? 0)
export const selectWeakPhrases: (state: RootState) => Card[] = overSchedules(weakPhrases)
export const selectStudiedCount = overSchedules(units => units.reduce((count, unit) => count + unit.cards.length, 0))

const studiedIn = lruMemoize(
  (progress: Progress, course: Course) =>
    new Set(Object.values(progress).flatMap(records => scheduleOf(course, records).cards.map(card => card.phrase))),
)

export const selectStudiedPhrases = ({ progress, course }: RootState): Set<Phrase> => studiedIn(progress, course)

const selectLeftToday = overSchedules((units, now) => {
  const left = leftToday(units, now)
  return { dueNow: left.filter(card => card.dueTime <= now), later: left.filter(card => card.dueTime > now) }
})

export const selectReviewsLeft = (state: RootState): { left: number; dueNow: number } => {
  const { dueNow, later } = selectLeftToday(state)
  return { left: dueNow.length + later.length, dueNow: dueNow.length }
}

/** One sitting of today's reviews, those that are due now first. */
export const dealToday = (state: RootState, shuffle: Shuffle): Card[] => {
  const { dueNow, later } = selectLeftToday(state)
  const sitting = sittingOf([...dueNow, ...later], state.clock)
  return [...shuffle(sitting.slice(0, dueNow.length)), ...shuffle(sitting.slice(dueNow.length))]
}

export const selectMastery = ({ course, progress }: RootState, units: UnitRef[]): Mastery =>
  masteryOf(units.map(unit => scheduleOf(course, progress[unitKey(unit)])))

/** Undefined for a phrase that is not studied. */
export const selectDueTime = ({ course, progress, clock }: RootState, phrase: Phrase): number | undefined =>
  withClockPutRight(scheduleOf(course, progress[unitKeyOfId(phrase.id)]), clock).cards.find(
    card => card.phrase === phrase,
  )?.dueTime
