import { lruMemoize } from '@reduxjs/toolkit'
import sumBy from 'lodash/sumBy'

import { type Course, type CourseUnit, findLevel } from '../models/courseIndex'
import { type DayEntry, daysInARow, entryOn, finishDay, recentScore } from '../models/dayLog'
import type { Progress } from '../models/learnerData'
import { currentUnitOf, lessonIn, nextUnitOf, unstudiedIn } from '../models/newPhrases'
import type { Score } from '../models/quiz'
import type { Settings } from '../models/settings'
import { studyDayOf } from '../models/studyDay'
import { selectReviewsLeft, selectStudiedCount } from './schedule'
import type { RootState } from './state'

export const NEW_PHRASES_A_DAY = 10

export type Today = {
  /** What the learner should do now. */
  step: 'begin' | 'review' | 'learn' | 'done'
  left: number
  dueNow: number
  log: DayEntry
  /** Where the next new phrases are, and how many its next lesson has. Undefined once the course is finished. */
  nextUnit: CourseUnit | undefined
  lessonSize: number
}

const dayAt = lruMemoize(studyDayOf)

const unitFor = lruMemoize((course: Course, settings: Settings, progress: Progress, hasBegun: boolean) =>
  nextUnitOf(course, hasBegun ? currentUnitOf(course, { settings, progress }) : undefined, progress),
)

export const selectNextUnit = (state: RootState): CourseUnit | undefined =>
  unitFor(state.course, state.settings, state.progress, selectStudiedCount(state) > 0)

export const selectToday = lruMemoize((state: RootState): Today => {
  const { left, dueNow } = selectReviewsLeft(state)
  const log = entryOn(state.days, dayAt(state.clock))
  const nextUnit = selectNextUnit(state)
  const step = (): Today['step'] => {
    if (selectStudiedCount(state) === 0) {
      return 'begin'
    }
    if (left > 0) {
      return 'review'
    }
    return nextUnit && log.newPhrases < NEW_PHRASES_A_DAY ? 'learn' : 'done'
  }
  return {
    step: step(),
    left,
    dueNow,
    log,
    nextUnit,
    lessonSize: nextUnit ? lessonIn(nextUnit, state.progress).length : 0,
  }
})

const runOf = lruMemoize(daysInARow)

export const selectDaysInARow = (state: RootState): number => runOf(state.days, dayAt(state.clock))

const finishOf = lruMemoize(finishDay)

/** The day by which the learner's pace brings them through their level's new phrases. */
export const selectFinishDay = (state: RootState): string | undefined => {
  const units = findLevel(state.course, selectNextUnit(state)?.level ?? 0)?.units ?? []
  return finishOf(
    state.days,
    dayAt(state.clock),
    sumBy(units, unit => unstudiedIn(unit, state.progress).length),
  )
}

const scoreOf = lruMemoize(recentScore)

export const selectRecentScore = (state: RootState): Score => scoreOf(state.days, dayAt(state.clock))

/** Nothing has been met on a card yet, whatever a quiz or the game has graded. */
export const selectIsNewToCards = (state: RootState): boolean => state.settings.currentUnit === null

/** Undefined until the learner has begun. */
export const selectOwnLevel = (state: RootState): number | undefined =>
  selectStudiedCount(state) > 0 ? selectNextUnit(state)?.level : undefined

/** Today's next unit if it is in this level, or else the level's first with a new phrase. */
export const selectNextUnitIn = (state: RootState, level: number): CourseUnit | undefined => {
  const next = selectNextUnit(state)
  return next?.level === level
    ? next
    : findLevel(state.course, level)?.units.find(unit => unstudiedIn(unit, state.progress).length > 0)
}
