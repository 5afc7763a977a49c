import type { ReactElement } from 'react'

import { Hanzi } from '../../components/text/Hanzi'
import { Body, Pinyin } from '../../components/text/Latin'
import type { Phrase } from '../../models/course'

const PhraseLines = ({ phrase }: { phrase: Phrase }): ReactElement => (
  <>
    <Hanzi>{phrase.hanzi}</Hanzi>
    <Pinyin>{phrase.pinyin}</Pinyin>
    <Body $color='textMuted'>{phrase.english}</Body>
  </>
)

export default PhraseLines
