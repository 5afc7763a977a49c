import type { ReactElement } from 'react'

import { Stretch, Panel, Row } from '../../components/page/layout'
import type { Phrase } from '../../models/course'
import PhraseLines from './PhraseLines'
import PlayButton from './PlayButton'

const PhrasePanel = ({ phrase, onPlay }: { phrase: Phrase; onPlay: () => void }): ReactElement => (
  <Panel>
    <Row>
      <Stretch $gap='none'>
        <PhraseLines phrase={phrase} />
      </Stretch>
      <PlayButton small onPress={onPlay} />
    </Row>
  </Panel>
)

export default PhrasePanel
