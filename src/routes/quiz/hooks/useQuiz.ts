import shuffle from 'lodash/shuffle'
import { useState } from 'react'
import { v4 as uuid } from 'uuid'

import { type Change, useExercise } from '../../../features/exercise/useExercise'
import type { Phrase } from '../../../models/course'
import { isRight } from '../../../models/quiz'
import { isMuted } from '../../../services/mute'
import { answerPhrase } from '../../../store/answers'
import { quizFinished } from '../../../store/history'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import type { Thunk } from '../../../store/state'
import { type Quiz, type QuizAction, buildQuiz, isFinished, quizReducer, withoutListening } from '../rules/quiz'

export type QuizSource = { phrases: Phrase[]; level: number; unit: number | null }

type RunningQuiz = {
  quiz: Quiz
  attemptId: string
  choose: (index: number) => void
  next: () => void
  stopListening: () => void
}

/** Each answer moves its box at once. The last one saves the attempt, so that closing its sheet loses nothing. */
export const useQuiz = ({ phrases, level, unit }: QuizSource): RunningQuiz => {
  const course = useAppSelector(selectCourse)
  const [attempt] = useState(() => ({ id: uuid(), startedAt: new Date().toISOString() }))

  const save =
    ({ after, action }: Change<Quiz, QuizAction>): Thunk =>
    dispatch => {
      const [question, answer] = [after.questions[after.index], after.answers[after.index]]
      if (action.type === 'choose' && question && answer) {
        dispatch(answerPhrase(question.phrase, isRight(answer), 'exercise'))
        if (isFinished(after)) {
          dispatch(quizFinished({ ...attempt, level, unit, answers: after.answers }))
        }
      }
    }
  const scope = unit === null ? 'level' : 'unit'
  const [quiz, act] = useExercise({
    start: ({ settings }) =>
      buildQuiz({ phrases, scope, course, muted: isMuted(), autoplay: settings.autoplayAudio }, shuffle),
    reducer: quizReducer,
    save,
  })

  return {
    quiz,
    attemptId: attempt.id,
    choose: chosenIndex => act({ type: 'choose', chosenIndex }),
    next: () => act({ type: 'next' }),
    stopListening: () => act(current => ({ type: 'replace', questions: withoutListening(current, course, shuffle) })),
  }
}
