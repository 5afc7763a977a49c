import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { labels } from '../../../constants/wording'
import ExerciseBar from '../../../features/exercise/ExerciseBar'
import { type QuizSource, useQuiz } from '../hooks/useQuiz'
import { isFinished } from '../rules/quiz'
import LeaveGuard from './LeaveGuard'
import QuestionPage from './QuestionPage'

const RunningQuiz = (source: QuizSource): ReactElement | undefined => {
  const navigation = useNavigation()
  const { quiz, attemptId, choose, next, stopListening } = useQuiz(source)
  const { questions, answers, index } = quiz
  const question = questions[index]
  return (
    question && (
      <>
        <QuestionPage
          header={
            <ExerciseBar
              title={labels.unit.quiz}
              current={index + 1}
              total={questions.length}
              onClose={navigation.goBack}
            />
          }
          question={question}
          answer={answers[index]}
          onChoose={choose}
          onCannotListen={stopListening}
          onNext={isFinished(quiz) ? () => navigation.dispatch(StackActions.replace('Result', { attemptId })) : next}
        />
        {!isFinished(quiz) && <LeaveGuard />}
      </>
    )
  )
}

export default RunningQuiz
