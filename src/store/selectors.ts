import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import type { PhraseProgress } from '../models/boxes'
import type { UnitRef } from '../models/course'
import { type Course, type CourseUnit, findUnit, unitKey, unitKeyOfId } from '../models/courseIndex'
import type { PackedAttempt } from '../models/packedAttempt'
import { scorePercent } from '../models/quiz'
import {
  type Mastery,
  type UnitRecords,
  type UnitSchedule,
  countDue,
  endOfDay,
  masteryOf,
  scheduleUnit,
} from '../models/schedule'
import type { RootState } from './createStore'
import type { ProgressState } from './progress'

const NO_RECORDS: UnitRecords = {}

// Reselect's memoiser takes as long to look up 76 units as it takes to count them.
const schedules = new WeakMap<UnitRecords, UnitSchedule>()

const scheduleOf = (records: UnitRecords, course: Course): UnitSchedule => {
  let schedule = schedules.get(records)
  if (!schedule) {
    schedule = scheduleUnit(records, course.phrasesById)
    schedules.set(records, schedule)
  }
  return schedule
}

export const selectCourse = (state: RootState): Course => state.course

export const selectRecord = (state: RootState, phraseId: string): PhraseProgress | undefined =>
  state.progress[unitKeyOfId(phraseId)]?.[phraseId]

export const selectUnitRecords = (state: RootState, unit: UnitRef): UnitRecords =>
  state.progress[unitKey(unit)] ?? NO_RECORDS

const schedulesOf = lruMemoize((progress: ProgressState, course: Course) =>
  Object.values(progress).map(records => scheduleOf(records, course)),
)

export const selectSchedules = (state: RootState): UnitSchedule[] => schedulesOf(state.progress, state.course)

const dueCountOf = lruMemoize(countDue)

export const selectDueCount = (state: RootState): number => dueCountOf(selectSchedules(state), state.clock)

export const selectLaterTodayCount = (state: RootState): number =>
  countDue(selectSchedules(state), endOfDay(state.clock)) - selectDueCount(state)

export const selectMastery = (state: RootState, units: UnitRef[]): Mastery =>
  masteryOf(units.map(unit => scheduleOf(selectUnitRecords(state, unit), state.course)))

export const selectLastUnit = ({ course, settings }: RootState): CourseUnit | undefined =>
  settings.lastUnit ? findUnit(course, settings.lastUnit) : undefined

/** The first unit with a new phrase, looking on from the last one opened. */
export const selectNextUnit = (state: RootState): CourseUnit | undefined => {
  const { units } = state.course
  const last = selectLastUnit(state)
  const start = last ? units.indexOf(last) : 0
  return [...units.slice(start), ...units.slice(0, start)].find(unit => {
    const { mastered, learning } = selectMastery(state, [unit])
    return mastered + learning < unit.phrases.length
  })
}

/** By unit key. A level's quiz counts toward no unit. */
export const selectBestScores = createSelector([(state: RootState) => state.attempts], attempts => {
  const best = new Map<string, number>()
  attempts.forEach(attempt => {
    if (attempt.unit !== null) {
      const key = unitKey({ level: attempt.level, unit: attempt.unit })
      best.set(key, Math.max(best.get(key) ?? 0, scorePercent(attempt)))
    }
  })
  return best
})

const attemptOf = lruMemoize((attempts: PackedAttempt[], id: string) => attempts.findLast(attempt => attempt.id === id))

export const selectAttempt = (state: RootState, id: string): PackedAttempt | undefined => attemptOf(state.attempts, id)
