import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Touchable from '../../components/controls/Touchable'
import { surface } from '../../components/page/layout'
import { SPACE } from '../../constants/theme/spacings'
import type { Phrase } from '../../models/course'
import { useAppSelector } from '../../store/hooks'
import { selectRecord } from '../../store/selectors'
import BoxDot from './BoxDot'
import PhraseLines, { type PhraseMarks } from './PhraseLines'
import PlayButton from './PlayButton'

const Frame = styled.View`
  ${surface}
  flex-direction: row;
`

const Lines = styled(Touchable)`
  flex: 1;
  justify-content: center;
  padding: ${SPACE.sm}px ${SPACE.xs}px ${SPACE.sm}px ${SPACE.md}px;
`

const Side = styled.View`
  align-items: center;
  justify-content: center;
  gap: ${SPACE.xs}px;
  padding: ${SPACE.xs}px ${SPACE.sm}px ${SPACE.xs}px 0;
`

type PhraseRowProps = {
  phrase: Phrase
  marks?: PhraseMarks
  testID?: string
  onOpen: (phrase: Phrase) => void
  onPlay: (phrase: Phrase) => void
}

const PhraseRow = ({ phrase, marks, testID, onOpen, onPlay }: PhraseRowProps): ReactElement => {
  const box = useAppSelector(state => selectRecord(state, phrase.id)?.box ?? 0)
  return (
    <Frame testID={testID}>
      <Lines onPress={() => onOpen(phrase)}>
        <PhraseLines phrase={phrase} marks={marks} />
      </Lines>
      <Side>
        <BoxDot box={box} />
        <PlayButton small onPress={() => onPlay(phrase)} />
      </Side>
    </Frame>
  )
}

export default PhraseRow
