import Turtle from 'lucide-static/icons/turtle.svg'
import type { ReactElement, ReactNode } from 'react'

import CaptionedButton from '../../components/controls/CaptionedButton'
import { Row, Stretch } from '../../components/page/layout'
import { labels } from '../../constants/wording'
import PlayButton from './PlayButton'
import type { PhraseSound } from './usePhraseSound'

type SoundControlsProps = PhraseSound & { small?: boolean; children?: ReactNode }

/** The play button in the middle, slow play to its right, and any child to its left. */
const SoundControls = ({ play, playSlowly, small, children }: SoundControlsProps): ReactElement => (
  <Row $gap='none'>
    <Stretch $centered>{children}</Stretch>
    <PlayButton small={small} onPress={play} />
    <Stretch $centered>
      <CaptionedButton rapid drawing={Turtle} label={labels.sound.playSlowly} onPress={playSlowly} />
    </Stretch>
  </Row>
)

export default SoundControls
