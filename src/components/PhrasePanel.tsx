import type { ReactElement } from 'react'

import type { Phrase } from '../models/course'
import PhraseLines from './PhraseLines'
import PlayButton from './PlayButton'
import { Fill, Panel, Row } from './layout'

const PhrasePanel = ({ phrase, onPlay }: { phrase: Phrase; onPlay: () => void }): ReactElement => (
  <Panel>
    <Row>
      <Fill $gap='none'>
        <PhraseLines phrase={phrase} />
      </Fill>
      <PlayButton small onPress={onPlay} />
    </Row>
  </Panel>
)

export default PhrasePanel
