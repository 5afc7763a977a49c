import type { ReactElement } from 'react'

import type { Phrase } from '../../models/course'
import PhrasePanel from '../phrase/PhrasePanel'
import { usePhraseSound } from '../phrase/usePhraseSound'

const MissedPhrase = ({ phrase }: { phrase: Phrase }): ReactElement => {
  const play = usePhraseSound(phrase)
  return <PhrasePanel phrase={phrase} onPlay={play} />
}

export default MissedPhrase
