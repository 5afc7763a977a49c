import type { ReactElement } from 'react'

import { usePhraseSound } from '../../hooks/usePhraseSound'
import type { Phrase } from '../../models/course'
import PhrasePanel from '../PhrasePanel'

const MissedPhrase = ({ phrase }: { phrase: Phrase }): ReactElement => {
  const play = usePhraseSound(phrase)
  return <PhrasePanel phrase={phrase} onPlay={play} />
}

export default MissedPhrase
