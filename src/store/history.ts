import { type Reducer, createAction } from '@reduxjs/toolkit'
import { v4 as uuid } from 'uuid'

import { NO_DATA } from '../models/learnerData'
import { type PackedAttempt, packAttempt } from '../models/packedAttempt'
import { type GameRound, type QuizAttempt, isRight } from '../models/quiz'

export const quizFinished = createAction(
  'attempts/finished',
  (quiz: Pick<QuizAttempt, 'id' | 'level' | 'unit' | 'startedAt' | 'answers'>) => ({
    payload: packAttempt({
      ...quiz,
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

// Not slices: Immer would walk and freeze the whole history on the first addition.
export const attemptsReducer: Reducer<PackedAttempt[]> = (attempts = NO_DATA.attempts, action) =>
  quizFinished.match(action) ? [...attempts, action.payload] : attempts

export const roundsReducer: Reducer<GameRound[]> = (rounds = NO_DATA.rounds, action) =>
  roundFinished.match(action) ? [...rounds, action.payload] : rounds
