import type { ReactElement } from 'react'

import { Row } from '../../../components/page/layout'
import { Caption } from '../../../components/text/Latin'
import Tag from '../../../components/text/Tag'
import { formatLabel, labels } from '../../../constants/wording'
import { useTurnInView } from '../turnInView'

const UNGRADED = { teach: labels.deck.teach, test: labels.deck.practice, repeat: labels.deck.repeat }

const CardTag = (): ReactElement => {
  const {
    step: { card, role },
    graded,
    isFaceUp,
  } = useTurnInView()
  const box = graded ? (card.record?.box ?? 0) : undefined
  const standing = box ? formatLabel(labels.common.box, { box }) : labels.deck.new
  return (
    <Row $gap='xs'>
      <Tag label={graded ? standing : UNGRADED[role]} fill={box ? `box${box}` : undefined} />
      {box === 0 && isFaceUp && <Caption>{labels.deck.newNote}</Caption>}
    </Row>
  )
}

export default CardTag
