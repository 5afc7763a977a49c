import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import TextLink from '../../components/controls/TextLink'
import { Caption } from '../../components/text/Latin'
import { SIZE, SPACE } from '../../constants/theme/spacings'

/** With the gap below it. */
export const NOTE_HEIGHT = SIZE.leastTarget + SPACE.xs

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: ${SPACE.xxs}px;
`

export type DeckNoteProps = { text: string; offer: string; onAccept: () => void }

/** One line over the deck's buttons, with something else that the learner may want instead. */
const DeckNote = ({ text, offer, onAccept }: DeckNoteProps): ReactElement => (
  <Line>
    <Caption $centered>{text}</Caption>
    <TextLink label={offer} onPress={onAccept} />
  </Line>
)

export default DeckNote
