import type { ReactElement } from 'react'

import Clauses from '../../components/text/Clauses'
import { Hanzi, type HanziSize, plainLabel } from '../../components/text/Hanzi'
import type { Span } from '../../components/text/marked'
import type { ColorRole } from '../../constants/theme/colors'
import type { Phrase } from '../../models/course'
import { writtenWords } from '../../models/words'
import { piecesOf } from './lineBreaks'

type PhraseTextProps = {
  phrase: Phrase
  size?: HanziSize
  color?: ColorRole
  centered?: boolean
  mark?: Span
  testID?: string
}

/** A phrase's characters, on lines that break at punctuation or between words. */
const PhraseText = ({ phrase, size, color, centered, mark, testID }: PhraseTextProps): ReactElement => (
  <Hanzi testID={testID} aria-label={plainLabel(phrase.hanzi)} $size={size} $color={color} $centered={centered}>
    <Clauses clauses={piecesOf(writtenWords(phrase))} mark={mark} />
  </Hanzi>
)

export default PhraseText
