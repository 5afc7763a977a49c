import type { ReactElement, ReactNode } from 'react'

import { Stack } from '../../../components/page/layout'
import { labels } from '../../../constants/wording'
import ExercisePage from '../../../features/exercise/ExercisePage'
import type { PhraseLine } from '../../../features/exercise/OtherLines'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { useIsSideways } from '../../../hooks/useIsSideways'
import { type QuestionType, type QuizAnswer, isRight } from '../../../models/quiz'
import type { Question } from '../rules/quiz'
import Option, { type Mark } from './Option'
import Prompt from './Prompt'

/** What the prompt and the right option say between them. */
const SHOWN: Record<QuestionType, PhraseLine[]> = {
  meaning: ['hanzi', 'english'],
  audio: ['hanzi'],
  pinyin: ['english', 'pinyin'],
}

const SPLIT = { page: { flexDirection: 'row' }, prompt: { flex: 2 }, options: { flex: 3 } } as const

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
  // Once the question is answered, the sheet is the second column.
  const isSplit = useIsSideways() && !answer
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
      shown={SHOWN[type]}
      right={answer && isRight(answer)}
      action={answer && { label: labels.common.next, onPress: onNext }}
      onPlay={play}
    >
      <Stack style={isSplit && SPLIT.page}>
        <Stack style={isSplit && SPLIT.prompt}>
          <Prompt question={question} onPlay={play} onCannotListen={answer ? undefined : onCannotListen} />
        </Stack>
        <Stack $gap={isShort ? 'xxs' : 'xs'} style={isSplit && SPLIT.options}>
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
        </Stack>
      </Stack>
    </ExercisePage>
  )
}

export default QuestionPage
