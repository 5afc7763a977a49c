import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import { Row, Stack, Stretch } from '../../components/page/layout'
import { formatLabel, labels } from '../../constants/wording'
import { useIsSideways } from '../../hooks/useIsSideways'
import { INTERVAL_DAYS, boxAfter } from '../../models/boxes'
import type { Card } from '../../models/schedule'

const EQUAL_HEIGHTS = { alignItems: 'stretch' } as const

type GradeButtonsProps = { card: Card; graded: boolean; onAnswer: (knew: boolean) => void }

/** Under the card they stand side by side at any text size, as they match the swipe's two directions. */
const GradeButtons = ({ card, graded, onAnswer }: GradeButtonsProps): ReactElement => {
  const button = (knew: boolean): ReactElement => {
    const grade = knew ? labels.deck.knewIt : labels.deck.again
    const interval = formatLabel(labels.deck.interval, { days: INTERVAL_DAYS[boxAfter(card.record, knew)] })
    return (
      <Button
        look={knew ? 'right' : 'wrong'}
        label={grade}
        detail={graded ? interval : undefined}
        spokenLabel={graded ? formatLabel(labels.deck.gradeSpoken, { grade, interval }) : undefined}
        onPress={() => onAnswer(knew)}
      />
    )
  }
  return useIsSideways() ? (
    <Stack>
      {button(false)}
      {button(true)}
    </Stack>
  ) : (
    <Row $gap='xs' style={EQUAL_HEIGHTS}>
      <Stretch>{button(false)}</Stretch>
      <Stretch>{button(true)}</Stretch>
    </Row>
  )
}

export default GradeButtons
