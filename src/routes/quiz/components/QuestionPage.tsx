import type { ReactElement, ReactNode } from 'react'

import TextLink from '../../../components/controls/TextLink'
import { Stack } from '../../../components/page/layout'
import { heroSize } from '../../../components/text/Hanzi'
import { Lead } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import ExercisePage from '../../../features/exercise/ExercisePage'
import TaskPanel from '../../../features/exercise/TaskPanel'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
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
  onCannotListen: () => void
  onNext: () => void
}

const QuestionPage = ({
  header,
  question,
  answer,
  onChoose,
  onCannotListen,
  onNext,
}: QuestionPageProps): ReactElement => {
  const { phrase, type, options } = question
  const isHeard = type === 'audio'
  const { play } = usePhraseSound(phrase, { mayAutoplay: isHeard, turn: type, onFailure: onCannotListen })
  const isShort = useIsShortScreen()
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
        {isHeard && (
          <Stack $centered $gap='none'>
            <PlayButton onPress={play} />
            {!answer && <TextLink label={labels.quiz.cannotListen} onPress={onCannotListen} />}
          </Stack>
        )}
        {type === 'meaning' && (
          <PhraseText centered testID='prompt' phrase={phrase} size={isShort ? 'tile' : heroSize(phrase.hanzi)} />
        )}
        {type === 'pinyin' && (
          <Lead testID='prompt' $centered>
            {phrase.english}
          </Lead>
        )}
      </TaskPanel>
      {/* On a short screen the sheet leaves room for the marked options only. */}
      {options.map(
        (option, index) =>
          !(answer && isShort && !markOf(index)) && (
            <Option
              key={option.id}
              phrase={option}
              type={type}
              mark={markOf(index)}
              disabled={answer !== undefined}
              onPress={() => onChoose(index)}
            />
          ),
      )}
    </ExercisePage>
  )
}

export default QuestionPage
