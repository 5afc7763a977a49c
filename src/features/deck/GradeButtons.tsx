import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import { Stretch, Row } from '../../components/page/layout'
import { formatLabel, labels } from '../../constants/wording'
import { INTERVAL_DAYS, boxAfter } from '../../models/boxes'
import type { Card } from './rules/deck'

type GradeButtonsProps = { card: Card; graded: boolean; onAnswer: (knew: boolean) => void }

// Side by side at any text size, as they match the swipe's two directions.
const GradeButtons = ({ card, graded, onAnswer }: GradeButtonsProps): ReactElement => (
  <Row $gap='xs' style={{ alignItems: 'stretch' }}>
    {[false, true].map(knew => {
      const grade = knew ? labels.deck.knewIt : labels.deck.again
      const interval = formatLabel(labels.deck.interval, { days: INTERVAL_DAYS[boxAfter(card.record, knew)] })
      return (
        <Stretch key={grade}>
          <Button
            look={knew ? 'right' : 'wrong'}
            label={grade}
            detail={graded ? interval : undefined}
            spokenLabel={graded ? formatLabel(labels.deck.gradeSpoken, { grade, interval }) : undefined}
            onPress={() => onAnswer(knew)}
          />
        </Stretch>
      )
    })}
  </Row>
)

export default GradeButtons
