import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import type { PhraseProgress } from '../models/boxes'
import type { Phrase } from '../models/course'
import { type Course, type CourseUnit, findUnit, unitKey, unitKeyOfId } from '../models/courseIndex'
import type { PackedAttempt } from '../models/packedAttempt'
import { scorePercent } from '../models/quiz'
import type { Card } from '../models/schedule'
import type { RootState } from './state'

export const selectCourse = (state: RootState): Course => state.course

export const selectRecord = (state: RootState, phraseId: string): PhraseProgress | undefined =>
  state.progress[unitKeyOfId(phraseId)]?.[phraseId]

export const selectCards = (state: RootState, phrases: Phrase[]): Card[] =>
  phrases.map(phrase => ({ phrase, record: selectRecord(state, phrase.id) }))

export const selectLastUnit = ({ course, settings }: RootState): CourseUnit | undefined =>
  settings.lastUnit ? findUnit(course, settings.lastUnit) : undefined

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
