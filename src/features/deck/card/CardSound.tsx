import { type ReactElement, type ReactNode, useState } from 'react'

import { useKeys } from '../../../hooks/useKeys'
import { usePhraseSound } from '../../phrase/usePhraseSound'
import type { Step } from '../rules/deck'
import { useTurnInView } from '../turnInView'
import { SoundContext } from './soundOfCard'

/** Gives the card in view its voice, wherever on the page its controls stand. */
const CardSound = ({ children }: { children: ReactNode }): ReactElement => {
  const { step } = useTurnInView()
  const [unheard, setUnheard] = useState<Step>()
  const { play, playSlowly } = usePhraseSound(step.card.phrase, {
    mayAutoplay: true,
    turn: step,
    onFailure: () => setUnheard(step),
  })
  useKeys({ r: play, s: playSlowly })
  const hasFailed = unheard === step
  const isTaught = step.role === 'teach'

  return <SoundContext value={{ play, playSlowly, hasFailed, isTaught }}>{children}</SoundContext>
}

export default CardSound
