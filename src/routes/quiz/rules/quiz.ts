import sortBy from 'lodash/sortBy'

import type { Phrase } from '../../../models/course'
import type { Course } from '../../../models/courseIndex'
import { QUESTION_TYPES, type QuestionType, type QuizAnswer, type QuizAttempt } from '../../../models/quiz'
import type { Shuffle } from '../../../models/shuffle'
import { drawOptions } from './options'

const QUESTION_COUNT = { unit: 10, level: 20 }

export type Question = { phrase: Phrase; type: QuestionType; options: Phrase[] }

export type Quiz = { questions: Question[]; answers: QuizAnswer[]; index: number }

export type QuizAction =
  { type: 'choose'; chosenIndex: number } | { type: 'next' } | { type: 'replace'; questions: Question[] }

type QuizPlan = { phrases: Phrase[]; scope: QuizAttempt['scope']; course: Course; muted: boolean; autoplay: boolean }

const ask = (phrase: Phrase, type: QuestionType, course: Course, shuffle: Shuffle): Question => ({
  phrase,
  type,
  options: drawOptions(phrase, type, course, shuffle),
})

const openingsIn = ({ options }: Question): number => new Set(options.map(({ hanzi }) => hanzi.charAt(0))).size

export const buildQuiz = ({ phrases, scope, course, muted, autoplay }: QuizPlan, shuffle: Shuffle): Quiz => {
  const asked = shuffle(phrases).slice(0, QUESTION_COUNT[scope])
  const turns = shuffle(QUESTION_TYPES).map(type => (type === 'audio' && muted && !autoplay ? 'meaning' : type))
  const readTypes = asked.map((_, index) => turns[index % turns.length]).filter(type => type !== 'audio')
  // Those are heard whose options open most alike, so that the first syllable seldom settles the answer.
  const heard = sortBy(
    asked.map(phrase => ask(phrase, 'audio', course, shuffle)),
    openingsIn,
  ).slice(0, asked.length - readTypes.length)
  const read = asked
    .filter(phrase => !heard.some(question => question.phrase === phrase))
    .map((phrase, index) => ask(phrase, readTypes[index] ?? 'meaning', course, shuffle))
  return { questions: shuffle([...heard, ...read]), answers: [], index: 0 }
}

/** The quiz's questions, with a meaning question in the place of each audio question that is still open. */
export const withoutListening = ({ questions, answers }: Quiz, course: Course, shuffle: Shuffle): Question[] =>
  questions.map((question, index) =>
    question.type === 'audio' && index >= answers.length ? ask(question.phrase, 'meaning', course, shuffle) : question,
  )

export const isFinished = ({ questions, answers }: Quiz): boolean => answers.length === questions.length

/** Returns the same quiz for an action that does not apply, such as a second choice. */
export const quizReducer = (quiz: Quiz, action: QuizAction): Quiz => {
  const question = quiz.questions[quiz.index]
  const isAnswered = quiz.answers.length > quiz.index
  if (action.type === 'replace') {
    return { ...quiz, questions: action.questions }
  }
  if (action.type === 'next') {
    return isAnswered ? { ...quiz, index: quiz.index + 1 } : quiz
  }
  if (!question || isAnswered) {
    return quiz
  }
  const answer: QuizAnswer = {
    phraseId: question.phrase.id,
    type: question.type,
    options: question.options.map(option => option.id),
    chosenIndex: action.chosenIndex,
    correctIndex: question.options.indexOf(question.phrase),
  }
  return { ...quiz, answers: [...quiz.answers, answer] }
}
