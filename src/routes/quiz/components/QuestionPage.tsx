import type { ReactElement, ReactNode } from 'react'

import { Lead } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import ExercisePage from '../../../features/exercise/ExercisePage'
import TaskPanel from '../../../features/exercise/TaskPanel'
import PhraseText from '../../../features/phrase/PhraseText'
import PlayButton from '../../../features/phrase/PlayButton'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { type QuizAnswer, isRight } from '../../../models/quiz'
import type { Question } from '../rules/quiz'
import Option, { type Mark } from './Option'

type QuestionPageProps = {
  header: ReactNode
  question: Question
  answer: QuizAnswer | undefined
  onChoose: (index: number) => void
  onNext: () => void
}

const QuestionPage = ({ header, question, answer, onChoose, onNext }: QuestionPageProps): ReactElement => {
  const { phrase, type, options } = question
  const play = usePhraseSound(phrase, type === 'audio')
  const markOf = (index: number): Mark | undefined => {
    if (index === answer?.correctIndex) {
      return 'right'
    }
    return index === answer?.chosenIndex ? 'wrong' : undefined
  }

  return (
    <ExercisePage
      header={header}
      phrase={phrase}
      right={answer && isRight(answer)}
      action={{ label: labels.common.next, disabled: !answer, onPress: onNext }}
      onPlay={play}
    >
      <TaskPanel task={labels.quiz.tasks[type]}>
        {type === 'audio' && <PlayButton onPress={play} />}
        {type === 'meaning' && <PhraseText testID='prompt' phrase={phrase} />}
        {type === 'pinyin' && (
          <Lead testID='prompt' $centered>
            {phrase.english}
          </Lead>
        )}
      </TaskPanel>
      {options.map((option, index) => (
        <Option
          key={option.id}
          phrase={option}
          type={type}
          mark={markOf(index)}
          disabled={answer !== undefined}
          onPress={() => onChoose(index)}
        />
      ))}
    </ExercisePage>
  )
}

export default QuestionPage
