import * as v from 'valibot'

import { phraseIdOf } from './course'
import { isCount } from './fields'
import { OPTION_COUNT, QUESTION_TYPES, type QuizAnswer, type QuizAttempt, attemptSchema } from './quiz'

/** Type, chosen index, correct index, then the four options: h3-0142 is 30142. */
type PackedAnswer = [type: number, chosenIndex: number, correctIndex: number, ...options: number[]]

const LEVEL_PLACE = 10_000
/** An id has one digit for its level. */
const FIRST_IMPOSSIBLE_ID = 100_000

const isSmallCount = (value: unknown): boolean => isCount(value) && (value as number) < FIRST_IMPOSSIBLE_ID

const isPackedAnswer = (value: unknown): boolean =>
  Array.isArray(value) &&
  value.length === 3 + OPTION_COUNT &&
  value.every(isSmallCount) &&
  value[0] < QUESTION_TYPES.length &&
  value[1] < OPTION_COUNT &&
  value[2] < OPTION_COUNT

export const packedAttemptSchema = v.object({
  ...attemptSchema.entries,
  answers: v.custom<PackedAnswer[]>(answers => Array.isArray(answers) && answers.every(isPackedAnswer)),
})

/** Attempts stay packed in memory too, so that years of them cost little at start-up. */
export type PackedAttempt = v.InferOutput<typeof packedAttemptSchema>

export const packAttempt = (attempt: QuizAttempt): PackedAttempt => ({
  ...attempt,
  answers: attempt.answers.map(({ type, chosenIndex, correctIndex, options }) => [
    QUESTION_TYPES.indexOf(type),
    chosenIndex,
    correctIndex,
    ...options.map(id => Number(id.replace(/\D/g, ''))),
  ]),
})

const unpackAnswer = ([type, chosenIndex, correctIndex, ...numbers]: PackedAnswer): QuizAnswer => {
  const options = numbers.map(number => phraseIdOf(Math.floor(number / LEVEL_PLACE), number % LEVEL_PLACE))
  return {
    phraseId: options[correctIndex] ?? '',
    type: QUESTION_TYPES[type] ?? 'meaning',
    options,
    chosenIndex,
    correctIndex,
  }
}

export const unpackAttempt = (attempt: PackedAttempt): QuizAttempt => ({
  ...attempt,
  answers: attempt.answers.map(unpackAnswer),
})
