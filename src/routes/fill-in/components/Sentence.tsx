import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Row, Stack } from '../../../components/layout'
import { Hanzi } from '../../../components/text/Hanzi'
import { SPACE } from '../../../constants/theme/spacings'
import { fill, labels } from '../../../constants/wording'
import { type Puzzle, type Round, firstEmptySlot, isSlotRight, placedIn } from '../services/round'
import Square from './Square'

// Kept together, so that punctuation never starts a line.
const CHARACTER_AND_PUNCTUATION = /(.)([，。？！、：；]?)/g

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  row-gap: ${SPACE.xs}px;
  column-gap: 2px;
`

// Level with the character in a blank.
const Given = styled(Hanzi)`
  padding-top: 3px;
`

const Mistaken = styled(Hanzi)`
  text-decoration-line: line-through;
`

type SentenceProps = { round: Round; puzzle: Puzzle; isChecked: boolean; onLift: (slot: number) => void }

const Sentence = ({ round, puzzle: { phrase, blanks }, isChecked, onLift }: SentenceProps): ReactElement => {
  const blank = (slot: number, missing: string): ReactElement => {
    const character = placedIn(round, slot)
    const isWrong = isChecked && !isSlotRight(round, slot)
    const mark = isWrong ? 'wrong' : 'right'
    const Placed = isWrong ? Mistaken : Hanzi
    const openLine = character || slot === firstEmptySlot(round) ? 'highlight' : 'textMuted'
    return (
      <Stack $centered $gap='none'>
        <Square
          testID='slot'
          $fill={isChecked ? `${mark}Soft` : 'highlightSoft'}
          $line={isChecked ? mark : openLine}
          aria-label={fill(character ? labels.fillIn.filledSlot : labels.fillIn.slot, {
            number: slot + 1,
            character: character ?? '',
          })}
          disabled={isChecked}
          onPress={() => onLift(slot)}
        >
          <Placed $size='word' $color={isChecked ? mark : 'text'}>
            {character}
          </Placed>
        </Square>
        {isWrong && (
          <Hanzi $size='word' $color='right'>
            {missing}
          </Hanzi>
        )}
      </Stack>
    )
  }

  return (
    <Line testID='sentence'>
      {[...phrase.hanzi.matchAll(CHARACTER_AND_PUNCTUATION)].map(match => {
        const [text, character = '', punctuation] = match
        const slot = blanks.indexOf(match.index)
        return slot < 0 ? (
          <Given key={match.index} $size='word'>
            {text}
          </Given>
        ) : (
          <Row key={match.index} $gap='none' style={{ alignItems: 'flex-start' }}>
            {blank(slot, character)}
            <Given $size='word'>{punctuation}</Given>
          </Row>
        )
      })}
    </Line>
  )
}

export default Sentence
