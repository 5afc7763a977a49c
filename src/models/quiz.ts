import * as v from 'valibot'

import type { Phrase } from './course'
import { count, isoTime } from './fields'

export const QUESTION_TYPES = ['meaning', 'audio', 'pinyin'] as const
export const OPTION_COUNT = 4

export type QuestionType = (typeof QUESTION_TYPES)[number]

const optionIndex = v.pipe(count, v.maxValue(OPTION_COUNT - 1))

const answerSchema = v.object({
  phraseId: v.string(),
  type: v.picklist(QUESTION_TYPES),
  /** Phrase ids; `type` says which of their texts is shown. */
  options: v.pipe(v.array(v.pipe(v.string(), v.regex(/^h\d-\d{4}$/))), v.length(OPTION_COUNT)),
  chosenIndex: optionIndex,
  correctIndex: optionIndex,
})

const result = {
  id: v.string(),
  level: count,
  finishedAt: isoTime,
  total: v.pipe(count, v.minValue(1)),
  correct: count,
}

export const attemptSchema = v.object({
  ...result,
  scope: v.picklist(['unit', 'level']),
  unit: v.nullable(count),
  startedAt: isoTime,
  answers: v.array(answerSchema),
})

export const roundSchema = v.object({ ...result, unit: count })

export type QuizAnswer = v.InferOutput<typeof answerSchema>
export type QuizAttempt = v.InferOutput<typeof attemptSchema>
export type GameRound = v.InferOutput<typeof roundSchema>
export type Score = { correct: number; total: number }

export const OPTION_FIELD = { meaning: 'english', audio: 'hanzi', pinyin: 'pinyin' } as const satisfies Record<
  QuestionType,
  keyof Phrase
>

export const isRight = (answer: QuizAnswer): boolean => answer.chosenIndex === answer.correctIndex

export const scorePercent = ({ correct, total }: Score): number => Math.round((correct * 100) / total)
