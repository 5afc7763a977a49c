import type { ReactElement } from 'react'

import { Body, Caption } from '../../components/text/Latin'
import type { Phrase } from '../../models/course'
import PhraseText from '../phrase/PhraseText'

export type PhraseLine = 'hanzi' | 'pinyin' | 'english'

/** A phrase without the lines that are already `shown`, for a sheet with no room to repeat them. */
const OtherLines = ({ phrase, shown }: { phrase: Phrase; shown: PhraseLine[] }): ReactElement => (
  <>
    {!shown.includes('hanzi') && <PhraseText phrase={phrase} size='small' />}
    {!shown.includes('pinyin') && <Body $color='highlight'>{phrase.pinyin}</Body>}
    {!shown.includes('english') && <Caption>{phrase.english}</Caption>}
  </>
)

export default OtherLines
