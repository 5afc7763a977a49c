import { type Reducer, createAction } from '@reduxjs/toolkit'
import { v4 as uuid } from 'uuid'

import { type PackedAttempt, packAttempt } from '../models/packedAttempt'
import { type GameRound, type QuizAttempt, isRight } from '../models/quiz'
import { progressReset } from './reset'

export const quizFinished = createAction(
  'attempts/finished',
  (quiz: Pick<QuizAttempt, 'level' | 'unit' | 'startedAt' | 'answers'>) => ({
    payload: packAttempt({
      ...quiz,
      id: uuid(),
      scope: quiz.unit === null ? 'level' : 'unit',
      finishedAt: new Date().toISOString(),
      total: quiz.answers.length,
      correct: quiz.answers.filter(isRight).length,
    }),
  }),
)

export const roundFinished = createAction('rounds/finished', (round: Omit<GameRound, 'id' | 'finishedAt'>) => ({
  payload: { ...round, id: uuid(), finishedAt: new Date().toISOString() },
}))

// Not a slice: Immer would walk and freeze the whole history on the first addition.
const logOf =
  <Entry>(added: { match: (action: unknown) => action is { payload: Entry } }): Reducer<Entry[]> =>
  // eslint-disable-next-line @typescript-eslint/default-param-last
  (entries = [], action) => {
    if (added.match(action)) {
      return [...entries, action.payload]
    }
    return progressReset.match(action) ? [] : entries
  }

export const attemptsReducer = logOf<PackedAttempt>(quizFinished)
export const roundsReducer = logOf<GameRound>(roundFinished)
