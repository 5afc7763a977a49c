import type { ReactElement } from 'react'

import { fill, labels } from '../../constants/wording'
import { INTERVAL_DAYS, boxAfter } from '../../models/boxes'
import type { Card } from '../../models/deck'
import Button from '../Button'
import { Fill, Row } from '../layout'

type GradeButtonsProps = { card: Card; graded: boolean; onAnswer: (knew: boolean) => void }

// Side by side at any text size, as they match the swipe's two directions.
const GradeButtons = ({ card, graded, onAnswer }: GradeButtonsProps): ReactElement => (
  <Row $gap='xs' style={{ alignItems: 'stretch' }}>
    {[false, true].map(knew => {
      const grade = knew ? labels.deck.knewIt : labels.deck.again
      const interval = fill(labels.deck.interval, { days: INTERVAL_DAYS[boxAfter(card.record, knew)] })
      return (
        <Fill key={grade}>
          <Button
            look={knew ? 'right' : 'wrong'}
            label={grade}
            detail={graded ? interval : undefined}
            spokenLabel={graded ? fill(labels.deck.gradeSpoken, { grade, interval }) : undefined}
            onPress={() => onAnswer(knew)}
          />
        </Fill>
      )
    })}
  </Row>
)

export default GradeButtons
