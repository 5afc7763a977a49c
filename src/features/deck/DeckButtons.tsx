import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Button, { type ButtonProps } from '../../components/controls/Button'
import { SPACE } from '../../constants/theme/spacings'
import { formatLabel, labels } from '../../constants/wording'
import { useIsSideways } from '../../hooks/useIsSideways'
import { useKeys } from '../../hooks/useKeys'
import { INTERVAL_DAYS, boxAfter } from '../../models/boxes'
import { useTurnInView } from './turnInView'
import type { ActOnStudy } from './useStudy'

// Under the card they stand side by side at any text size, as they match the swipe's two directions.
const Pair = styled.View<{ $stacked: boolean }>`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  gap: ${SPACE.xs}px;
`

const DeckButtons = ({ act }: { act: ActOnStudy }): ReactElement => {
  const { step, graded, isFaceUp } = useTurnInView()
  const isSideways = useIsSideways()
  const isTaught = step.role === 'teach'
  const answer = (knew: boolean) => (): void => {
    act({ type: 'answer', knew })
  }
  const goOn = isTaught
    ? { label: labels.common.next, onPress: answer(true) }
    : { label: labels.deck.showAnswer, onPress: () => act({ type: 'flip' }) }
  useKeys({ ' ': goOn.onPress, arrowleft: answer(false), arrowright: answer(true) })

  const gradeButton = (knew: boolean): ButtonProps => {
    const grade = knew ? labels.deck.knewIt : labels.deck.again
    const interval = formatLabel(labels.deck.interval, { days: INTERVAL_DAYS[boxAfter(step.card.record, knew)] })
    return {
      look: knew ? 'right' : 'wrong',
      label: grade,
      ...(graded && { detail: interval, spokenLabel: formatLabel(labels.deck.gradeSpoken, { grade, interval }) }),
      onPress: answer(knew),
    }
  }
  const asksGrade = isFaceUp && !isTaught
  // "Show answer" turns into "Knew it" in place, which keeps the focus and spares a layout.
  return (
    <Pair $stacked={isSideways}>
      {asksGrade && <Button sharesRow={!isSideways} {...gradeButton(false)} />}
      <Button sharesRow={!isSideways} {...(asksGrade ? gradeButton(true) : goOn)} />
    </Pair>
  )
}

export default DeckButtons
