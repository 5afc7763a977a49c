import type { ReactElement } from 'react'

import type { Phrase } from '../models/course'
import { Hanzi } from './text/Hanzi'
import { Body, Pinyin } from './text/Latin'

const PhraseLines = ({ phrase }: { phrase: Phrase }): ReactElement => (
  <>
    <Hanzi>{phrase.hanzi}</Hanzi>
    <Pinyin>{phrase.pinyin}</Pinyin>
    <Body $color='textMuted'>{phrase.english}</Body>
  </>
)

export default PhraseLines
