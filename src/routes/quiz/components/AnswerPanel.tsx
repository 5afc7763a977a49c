import type { ReactElement } from 'react'

import { Panel, Spread, Stack } from '../../../components/page/layout'
import { Caption, Lead } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import Verdict from '../../../features/exercise/Verdict'
import PhraseText from '../../../features/phrase/PhraseText'
import PlayButton from '../../../features/phrase/PlayButton'
import type { Phrase } from '../../../models/course'
import { type QuizAnswer, isRight } from '../../../models/quiz'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import OptionText from './OptionText'

type AnswerPanelProps = { answer: QuizAnswer; number: number; onPlay: (phrase: Phrase) => void }

const AnswerPanel = ({ answer, number, onPlay }: AnswerPanelProps): ReactElement => {
  const { phrasesById } = useAppSelector(selectCourse)
  const { phraseId, type, options, chosenIndex } = answer
  const asked = phrasesById.get(phraseId)
  const line = (label: string, id = ''): ReactElement | undefined => {
    const phrase = phrasesById.get(id)
    return (
      phrase && (
        <Stack $gap='none'>
          <Caption>{label}</Caption>
          <OptionText phrase={phrase} type={type} color={id === phraseId ? 'right' : 'wrong'} />
        </Stack>
      )
    )
  }

  return (
    <Panel testID='answer'>
      <Spread style={{ alignItems: 'center' }}>
        <Caption>{formatLabel(labels.quiz.question, { number, task: labels.quiz.tasks[type] })}</Caption>
        <Verdict right={isRight(answer)} />
      </Spread>
      {type === 'meaning' && asked && <PhraseText phrase={asked} />}
      {type === 'audio' && asked && <PlayButton small onPress={() => onPlay(asked)} />}
      {type === 'pinyin' && <Lead>{asked?.english}</Lead>}
      {line(labels.quiz.given, options[chosenIndex])}
      {!isRight(answer) && line(labels.quiz.expected, phraseId)}
    </Panel>
  )
}

export default AnswerPanel
