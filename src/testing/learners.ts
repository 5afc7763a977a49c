import range from 'lodash/range'

import { type Box, INTERVAL_DAYS, type PhraseProgress } from '../models/boxes'
import type { Phrase } from '../models/course'
import type { DayLog } from '../models/dayLog'
import { dayLogOf, progressOf } from '../models/learnerData'
import { type PackedAttempt, packAttempt } from '../models/packedAttempt'
import { type GameRound, QUESTION_TYPES, isRight } from '../models/quiz'
import { studyDayOf } from '../models/studyDay'
import { changedRows } from '../store/persistence/changedRows'
import { HEAD_KEY, NOTHING_SAVED, type SavedState, headRow } from '../store/persistence/format'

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

/** Every day up to yesterday. */
export const daysOf = (count: number, now: number): DayLog =>
  dayLogOf(range(-count, 0).map(day => ({ day: studyDayOf(now, day), answers: 80, correct: 68, newPhrases: 10 })))

/** Has studied every phrase, and has a fifth of them due. */
export const veteran = (phrases: Phrase[], quizzes: number, now: number): Learner => ({
  records: phrases.map(({ id }, index) => {
    const box = (1 + (Math.floor(index / 3) % 5)) as Box
    const share = (1 + ((index * 7919) % 97)) / 98
    const days = index % 5 === 0 ? -share * 10 : share * INTERVAL_DAYS[box]
    return recordOf(id, box, Math.round(now + days * DAY), index % 3)
  }),
  attempts: attemptsOf(phrases, quizzes, now),
  rounds: roundsOf(quizzes, now),
  days: daysOf(quizzes, now),
})

export const dataOf = ({ records = [], ...slices }: Learner): SavedState => ({
  ...NOTHING_SAVED,
  ...slices,
  progress: progressOf(records),
})

/** The rows that the app would have saved for this learner. */
export const savedRows = (learner: Learner): [string, string][] => {
  const state = dataOf(learner)
  return [[HEAD_KEY, headRow(state)], ...changedRows(NOTHING_SAVED, state)] as [string, string][]
}

/** The rows that version 1.0.0 would have saved: no checksum, no day log and four settings. */
export const firstVersionRows = (learner: Learner): [string, string][] => {
  const { generation, settings } = dataOf(learner)
  const { autoplayAudio, pinyinHint, haptics, lastUnit } = settings
  const head = { format: 1, generation, settings: { autoplayAudio, pinyinHint, haptics, lastUnit } }
  return [[HEAD_KEY, JSON.stringify(head)], ...savedRows({ ...learner, days: {} }).slice(1)]
}
