import type { ReactElement } from 'react'

import { Body, Caption, Pinyin } from '../../components/text/Latin'
import { type Span, marked } from '../../components/text/marked'
import type { Phrase } from '../../models/course'
import PhraseText from './PhraseText'

export type PhraseMarks = { hanzi?: Span; pinyin?: Span; english?: Span }

type PhraseLinesProps = { phrase: Phrase; marks?: PhraseMarks; small?: boolean }

const PhraseLines = ({ phrase, marks, small }: PhraseLinesProps): ReactElement => {
  const [Reading, English] = small ? [Body, Caption] : [Pinyin, Body]
  return (
    <>
      <PhraseText phrase={phrase} size={small ? 'small' : 'row'} mark={marks?.hanzi} />
      <Reading $color='highlight'>{marked(phrase.pinyin, marks?.pinyin)}</Reading>
      <English $color='textMuted'>{marked(phrase.english, marks?.english)}</English>
    </>
  )
}

export default PhraseLines
