import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import PlayButton from '../PlayButton'
import { Hanzi, heroSize } from '../text/Hanzi'
import { Caption } from '../text/Latin'
import { FaceMiddle, face } from './Face'

const Front = styled.Pressable`
  ${face}
`

// The closing mark is mostly blank, which pushes a short phrase off centre.
const SHORT_PHRASE = { paddingLeft: SPACE.lg }

type CardFrontProps = { hanzi: string; tag: ReactNode; onFlip: () => void; onPlay: () => void }

// Not a button itself, which would hide the play button from screen readers: they use "Show answer".
const CardFront = ({ hanzi, tag, onFlip, onPlay }: CardFrontProps): ReactElement => (
  <Front testID='card' accessible={false} tabIndex={-1} onPress={onFlip}>
    {tag}
    <FaceMiddle>
      <Hanzi testID='card-hanzi' $size={heroSize(hanzi)} $centered style={heroSize(hanzi) === 'short' && SHORT_PHRASE}>
        {hanzi}
      </Hanzi>
    </FaceMiddle>
    <PlayButton onPress={onPlay} />
    <Caption aria-hidden $centered>
      {labels.deck.tapToFlip}
    </Caption>
  </Front>
)

export default CardFront
