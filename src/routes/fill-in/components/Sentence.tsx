import range from 'lodash/range'
import sumBy from 'lodash/sumBy'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { usePanelWidth } from '../../../components/page/frame'
import { Stack } from '../../../components/page/layout'
import { Hanzi, type HanziSize, hanziWidth } from '../../../components/text/Hanzi'
import { SIZE } from '../../../constants/theme/spacings'
import { formatLabel, labels } from '../../../constants/wording'
import { breakLines } from '../../../features/phrase/lineBreaks'
import { useTextScale } from '../../../hooks/useTextScale'
import { type WrittenWord, writtenWords } from '../../../models/words'
import { type Puzzle, type Round, firstEmptySlot, isSlotRight, placedIn } from '../rules/round'
import Square from './Square'

const GAP = 2

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  column-gap: ${GAP}px;
`

// Level with the character in a blank.
const Given = styled(Hanzi)`
  padding-top: 3px;
`

type SentenceProps = {
  round: Round
  puzzle: Puzzle
  isChecked: boolean
  size: HanziSize
  onLift: (slot: number) => void
}

const Sentence = ({ round, puzzle: { phrase, blanks }, isChecked, size, onLift }: SentenceProps): ReactElement => {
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
          <Hanzi $size={size} $color={isChecked ? mark : 'text'}>
            {character}
          </Hanzi>
        </Square>
        {isWrong && (
          <Hanzi $size={size} $color='right'>
            {missing}
          </Hanzi>
        )}
      </Stack>
    )
  }

  const characterWidth = hanziWidth(size, useTextScale())
  const widthOf = ({ start, hanzi }: WrittenWord): number =>
    sumBy(
      range(start, start + hanzi.length),
      index => GAP + (blanks.includes(index) ? SIZE.leastTarget : characterWidth),
    )
  const lines = breakLines(writtenWords(phrase), widthOf, usePanelWidth('wide'))

  return (
    <Stack testID='sentence' $gap='xxs'>
      {lines.map(line => (
        <Line key={line[0]?.start}>
          {line
            .flatMap(({ start, hanzi }) => range(start, start + hanzi.length))
            .map(index =>
              blanks.includes(index) ? (
                blank(blanks.indexOf(index), phrase.hanzi.charAt(index))
              ) : (
                <Given key={index} $size={size}>
                  {phrase.hanzi.charAt(index)}
                </Given>
              ),
            )}
        </Line>
      ))}
    </Stack>
  )
}

export default Sentence
