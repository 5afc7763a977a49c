import { StackActions, useNavigation } from '@react-navigation/native'
import shuffle from 'lodash/shuffle'
import { type ReactElement, useState } from 'react'

import { labels } from '../../../constants/wording'
import ExerciseBar from '../../../features/exercise/ExerciseBar'
import { useExercise } from '../../../features/exercise/useExercise'
import type { Phrase } from '../../../models/course'
import { isRight } from '../../../models/quiz'
import { isMuted } from '../../../services/mute'
import { quizFinished } from '../../../store/history'
import { useAppDispatch } from '../../../store/hooks'
import { phraseAnswered } from '../../../store/progress'
import { buildQuiz, quizReducer } from '../rules/quiz'
import LeaveGuard from './LeaveGuard'
import QuestionPage from './QuestionPage'

type RunningQuizProps = { phrases: Phrase[]; level: number; unit: number | null }

const RunningQuiz = ({ phrases, level, unit }: RunningQuizProps): ReactElement | undefined => {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [startedAt] = useState(() => new Date().toISOString())
  const [attemptId, setAttemptId] = useState<string>()
  const [quiz, act] = useExercise(quizReducer, ({ course, settings }) =>
    buildQuiz(
      { phrases, scope: unit === null ? 'level' : 'unit', course, muted: isMuted(), autoplay: settings.autoplayAudio },
      shuffle,
    ),
  )

  // The last answer finishes the quiz, so that closing its sheet loses nothing.
  const choose = (chosenIndex: number): void => {
    const answers = act({ type: 'choose', chosenIndex })?.answers ?? []
    const answer = answers.at(-1)
    if (answer) {
      dispatch(phraseAnswered(answer.phraseId, isRight(answer)))
    }
    if (answers.length === quiz.questions.length) {
      setAttemptId(dispatch(quizFinished({ level, unit, startedAt, answers })).payload.id)
    }
  }

  const next = (): void => {
    if (attemptId) {
      navigation.dispatch(StackActions.replace('Result', { attemptId }))
    } else {
      act({ type: 'next' })
    }
  }

  const question = quiz.questions[quiz.index]
  return (
    question && (
      <>
        <QuestionPage
          header={
            <ExerciseBar
              title={labels.unit.quiz}
              done={quiz.index}
              total={quiz.questions.length}
              onClose={navigation.goBack}
            />
          }
          question={question}
          answer={quiz.answers[quiz.index]}
          onChoose={choose}
          onNext={next}
        />
        {!attemptId && <LeaveGuard />}
      </>
    )
  )
}

export default RunningQuiz
