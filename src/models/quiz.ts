import type { Phrase } from './course'

export const QUESTION_TYPES = ['meaning', 'audio', 'pinyin'] as const
export const OPTION_COUNT = 4

export type QuestionType = (typeof QUESTION_TYPES)[number]

export type QuizAnswer = {
  phraseId: string
  type: QuestionType
  /** Phrase ids; `type` says which of their texts is shown. */
  options: string[]
  chosenIndex: number
  correctIndex: number
}

export type Score = { correct: number; total: number }

export type QuizAttempt = Score & {
  id: string
  scope: 'unit' | 'level'
  level: number
  unit: number | null
  startedAt: string
  finishedAt: string
  answers: QuizAnswer[]
}

export type GameRound = Score & { id: string; level: number; unit: number; finishedAt: string }

export const OPTION_FIELD = { meaning: 'english', audio: 'hanzi', pinyin: 'pinyin' } as const satisfies Record<
  QuestionType,
  keyof Phrase
>

export const isRight = (answer: QuizAnswer): boolean => answer.chosenIndex === answer.correctIndex

export const scorePercent = ({ correct, total }: Score): number => Math.round((correct * 100) / total)
