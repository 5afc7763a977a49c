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

export const buildQuiz = ({ phrases, scope, course, muted, autoplay }: QuizPlan, shuffle: Shuffle): Quiz => {
  const types = shuffle(QUESTION_TYPES).map(type => (type === 'audio' && muted && !autoplay ? 'meaning' : type))
  const questions = shuffle(phrases)
    .slice(0, QUESTION_COUNT[scope])
    .map((phrase, index) => ask(phrase, types[index % types.length] ?? 'meaning', course, shuffle))
  return { questions: shuffle(questions), answers: [], index: 0 }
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
