import { phraseIdOf } from './course'
import { QUESTION_TYPES, type QuizAnswer, type QuizAttempt } from './quiz'

/** Type, chosen index, correct index, then the four options: h3-0142 is 30142. */
export type PackedAnswer = [type: number, chosenIndex: number, correctIndex: number, ...options: number[]]

/** Attempts stay packed in memory too, so that years of them cost little at start-up. */
export type PackedAttempt = Omit<QuizAttempt, 'answers'> & { answers: PackedAnswer[] }

const LEVEL_PLACE = 10_000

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
