import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { Caption } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import type { Phrase } from '../../../models/course'
import PhraseText from '../../phrase/PhraseText'
import PlayButton from '../../phrase/PlayButton'
import { FaceMiddle, face } from './Face'

const Front = styled.Pressable`
  ${face}
`

// Stands in for the back's English and gloss, so that the characters stay put through the flip.
const Balance = styled.View`
  flex-grow: 1;
  max-height: 112px;
`

type CardFrontProps = { phrase: Phrase; tag: ReactNode; onFlip: () => void; onPlay: () => void }

// Not a button itself, which would hide the play button from screen readers: they use "Show answer".
const CardFront = ({ phrase, tag, onFlip, onPlay }: CardFrontProps): ReactElement => (
  <Front testID='card' accessible={false} tabIndex={-1} onPress={onFlip}>
    {tag}
    <FaceMiddle>
      <PhraseText testID='card-hanzi' phrase={phrase} />
      <Balance />
    </FaceMiddle>
    <PlayButton onPress={onPlay} />
    <Caption aria-hidden $centered>
      {labels.deck.tapToFlip}
    </Caption>
  </Front>
)

export default CardFront
