import type { ReactElement } from 'react'

import { Panel, Row, Stretch } from '../../components/page/layout'
import { Body, Figure, Strong } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import Cheer from '../exercise/Cheer'
import { type Deck, missedCards, testTurns } from './rules/deck'

type TallyProps = { deck: Deck; cheers: boolean; remark: string | undefined }

/** A miss is not shown in red: it is how phrases are learned. */
const Tally = ({ deck, cheers, remark }: TallyProps): ReactElement => {
  const [answered, missed] = [testTurns(deck).length, missedCards(deck).length]
  const isLesson = deck.kind === 'lesson'
  const figure = (count: number, label: string, role: 'right' | 'wrong'): ReactElement => (
    <Stretch accessible $gap='none' testID={`tally-${role}`}>
      <Figure $color={role === 'right' ? 'right' : 'textMuted'} $centered>
        {count}
      </Figure>
      <Body $centered>{label}</Body>
    </Stretch>
  )
  return (
    <Panel $gap='sm'>
      {cheers && <Cheer wentWell={missed < answered / 2} />}
      {isLesson && <Strong $centered>{formatLabel(labels.summary.met, { count: answered })}</Strong>}
      <Row>
        {figure(answered - missed, labels.summary.known, 'right')}
        {figure(missed, labels.deck.again, 'wrong')}
      </Row>
      {remark !== undefined && <Strong $centered>{remark}</Strong>}
    </Panel>
  )
}

export default Tally
