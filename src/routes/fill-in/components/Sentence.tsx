import range from 'lodash/range'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Stack } from '../../../components/page/layout'
import { Hanzi } from '../../../components/text/Hanzi'
import { SPACE } from '../../../constants/theme/spacings'
import { formatLabel, labels } from '../../../constants/wording'
import { writtenWords } from '../../../models/words'
import { type Puzzle, type Round, firstEmptySlot, isSlotRight, placedIn } from '../rules/round'
import Square from './Square'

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

const Cluster = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
  align-items: flex-start;
  column-gap: 2px;
`

type SentenceProps = { round: Round; puzzle: Puzzle; isChecked: boolean; onLift: (slot: number) => void }

const Sentence = ({ round, puzzle: { phrase, blanks }, isChecked, onLift }: SentenceProps): ReactElement => {
  const blank = (slot: number, missing: string): ReactElement => {
    const character = placedIn(round, slot)
    const isWrong = isChecked && !isSlotRight(round, slot)
    const mark = isWrong ? 'wrong' : 'right'
    const openLine = character || slot === firstEmptySlot(round) ? 'highlight' : 'textMuted'
    return (
      <Stack key={`slot-${slot}`} $centered $gap='none'>
        <Square
          testID='slot'
          $fill={isChecked ? `${mark}Soft` : 'highlightSoft'}
          $line={isChecked ? mark : openLine}
          aria-label={formatLabel(character ? labels.fillIn.filledSlot : labels.fillIn.slot, {
            number: slot + 1,
            character: character ?? '',
          })}
          disabled={isChecked}
          onPress={() => onLift(slot)}
        >
          <Hanzi $size='word' $color={isChecked ? mark : 'text'}>
            {character}
          </Hanzi>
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
      {writtenWords(phrase).map(({ start, hanzi }) => (
        <Cluster key={start}>
          {range(start, start + hanzi.length).map(index =>
            blanks.includes(index) ? (
              blank(blanks.indexOf(index), phrase.hanzi.charAt(index))
            ) : (
              <Given key={index} $size='word'>
                {phrase.hanzi.charAt(index)}
              </Given>
            ),
          )}
        </Cluster>
      ))}
    </Line>
  )
}

export default Sentence
