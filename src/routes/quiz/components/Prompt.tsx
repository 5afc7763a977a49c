import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import TextLink from '../../../components/controls/TextLink'
import { heroSize } from '../../../components/text/Hanzi'
import { Body, Lead } from '../../../components/text/Latin'
import { SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import TaskPanel from '../../../features/exercise/TaskPanel'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
import PhraseText from '../../../features/phrase/PhraseText'
import PlayButton from '../../../features/phrase/PlayButton'
import type { Question } from '../rules/quiz'

const Sound = styled.View<{ $inRow: boolean }>`
  flex-direction: ${({ $inRow }) => ($inRow ? 'row' : 'column')};
  align-items: center;
  justify-content: center;
  column-gap: ${SPACE.sm}px;
`

type PromptProps = { question: Question; onPlay: () => void; onCannotListen: (() => void) | undefined }

const Prompt = ({ question: { phrase, type }, onPlay, onCannotListen }: PromptProps): ReactElement => {
  const isShort = useIsShortScreen()
  const hero = heroSize(phrase.hanzi)
  const lesser = hero === 'long' ? 'row' : 'tile'
  const English = isShort && hero === 'long' ? Body : Lead
  return (
    <TaskPanel task={labels.quiz.tasks[type]}>
      {type === 'audio' && (
        <Sound $inRow={isShort}>
          <PlayButton onPress={onPlay} />
          {onCannotListen && <TextLink label={labels.quiz.cannotListen} onPress={onCannotListen} />}
        </Sound>
      )}
      {type === 'meaning' && <PhraseText centered testID='prompt' phrase={phrase} size={isShort ? lesser : hero} />}
      {type === 'pinyin' && (
        <English testID='prompt' $centered>
          {phrase.english}
        </English>
      )}
    </TaskPanel>
  )
}

export default Prompt
