import range from 'lodash/range'

import { type Box, INTERVAL_DAYS, type PhraseProgress } from '../models/boxes'
import type { Phrase } from '../models/course'
import { unitKeyOfId } from '../models/courseIndex'
import { type PackedAttempt, packAttempt } from '../models/packedAttempt'
import { type GameRound, QUESTION_TYPES, isRight } from '../models/quiz'
import { changedRows, headRow } from '../store/persistence/changedRows'
import { NOTHING_SAVED, type SavedState } from '../store/persistence/format'
import type { ProgressState } from '../store/progress'

export const DAY = 86_400_000

export type Learner = Partial<Omit<SavedState, 'progress'>> & { records?: PhraseProgress[] }

const iso = (time: number): string => new Date(time).toISOString()
const uuidOf = (index: number): string => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`

export const recordOf = (phraseId: string, box: Box, dueTime: number, wrongCount = 0): PhraseProgress => ({
  phraseId,
  box,
  dueAt: iso(dueTime),
  seenCount: box + wrongCount,
  correctCount: box,
  wrongCount,
  lastSeenAt: iso(dueTime - INTERVAL_DAYS[box] * DAY),
})

/** One quiz a day up to `now`, every other one on a whole level. */
export const attemptsOf = (phrases: Phrase[], count: number, now: number): PackedAttempt[] =>
  range(count).map(index => {
    const onLevel = index % 2 === 1
    const start = (index * 20) % (phrases.length - 30)
    const { level = 1, unit = 1 } = phrases[start] ?? {}
    const answers = range(onLevel ? 20 : 10).map(number => {
      const options = phrases.slice(start + number, start + number + 4).map(phrase => phrase.id)
      const chosenIndex = (index + number * number) % 7 < 2 ? 1 : 0
      return {
        phraseId: options[0] ?? '',
        type: QUESTION_TYPES[number % 3] ?? 'meaning',
        options,
        chosenIndex,
        correctIndex: 0,
      }
    })
    const finishedAt = iso(now - (count - index) * DAY)
    return packAttempt({
      id: uuidOf(index),
      scope: onLevel ? 'level' : 'unit',
      level,
      unit: onLevel ? null : unit,
      startedAt: finishedAt,
      finishedAt,
      total: answers.length,
      correct: answers.filter(isRight).length,
      answers,
    })
  })

const roundsOf = (count: number, now: number): GameRound[] =>
  range(count).map(index => ({
    id: uuidOf(index),
    level: 1,
    unit: 1 + (index % 8),
    finishedAt: iso(now - (count - index) * DAY),
    total: 10,
    correct: index % 11,
  }))

/** Has studied every phrase, and has a fifth of them due. */
export const veteran = (phrases: Phrase[], quizzes: number, now: number): Learner => ({
  records: phrases.map(({ id }, index) => {
    const days = (1 + ((index * 7919) % 97)) / 10
    return recordOf(
      id,
      (1 + (Math.floor(index / 3) % 5)) as Box,
      now + (index % 5 === 0 ? -days : days) * DAY,
      index % 3,
    )
  }),
  attempts: attemptsOf(phrases, quizzes, now),
  rounds: roundsOf(quizzes, now),
})

/** The rows that the app would have saved for this learner. */
export const savedRows = ({ records = [], ...slices }: Learner): [string, string][] => {
  const progress: ProgressState = {}
  records.forEach(record => {
    const key = unitKeyOfId(record.phraseId)
    progress[key] = { ...progress[key], [record.phraseId]: record }
  })
  const state = { ...NOTHING_SAVED, ...slices, progress }
  return [headRow(state), ...changedRows(NOTHING_SAVED, state)] as [string, string][]
}
