import type { ReactElement } from 'react'

import SoundControls from '../../phrase/SoundControls'
import FrontSwitch from './FrontSwitch'
import { useSoundOfCard } from './soundOfCard'

const CardControls = ({ small }: { small: boolean }): ReactElement => {
  const { play, playSlowly, isTaught } = useSoundOfCard()
  return (
    <SoundControls small={small} play={play} playSlowly={playSlowly}>
      {!isTaught && <FrontSwitch />}
    </SoundControls>
  )
}

export default CardControls
