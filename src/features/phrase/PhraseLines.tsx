import type { ReactElement } from 'react'

import { Body, Pinyin } from '../../components/text/Latin'
import { type Span, marked } from '../../components/text/marked'
import type { Phrase } from '../../models/course'
import PhraseText from './PhraseText'

export type PhraseMarks = { hanzi?: Span; pinyin?: Span; english?: Span }

const PhraseLines = ({ phrase, marks }: { phrase: Phrase; marks?: PhraseMarks }): ReactElement => (
  <>
    <PhraseText phrase={phrase} mark={marks?.hanzi} />
    <Pinyin>{marked(phrase.pinyin, marks?.pinyin)}</Pinyin>
    <Body $color='textMuted'>{marked(phrase.english, marks?.english)}</Body>
  </>
)

export default PhraseLines
