import type { ReactElement } from 'react'

import { Hanzi, heroSize } from '../../components/text/Hanzi'
import Unbroken from '../../components/text/Unbroken'
import { SPACE } from '../../constants/theme/spacings'
import type { Phrase } from '../../models/course'
import { writtenWords } from '../../models/words'

// The closing mark is mostly blank, which pushes a short phrase off centre.
const SHORT_PHRASE = { paddingLeft: SPACE.lg }

/** A phrase's characters, large, on lines that break only between words. */
const PhraseText = ({ phrase, testID }: { phrase: Phrase; testID?: string }): ReactElement => {
  const size = heroSize(phrase.hanzi)
  return (
    <Hanzi testID={testID} $size={size} $centered style={size === 'short' && SHORT_PHRASE}>
      {writtenWords(phrase).map(word => (
        <Unbroken key={word.start} text={word.hanzi} />
      ))}
    </Hanzi>
  )
}

export default PhraseText
