import type { ReactElement } from 'react'

import { Body, Caption } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import { NEUTRAL, fromNumbered, syllablesOf, withTone } from '../../models/pinyin'
import type { Word } from '../../models/words'

const toneNote = ({ syllables, entry }: Word): string | undefined => {
  const changed = syllables.findIndex(({ tone, spokenTone }) => tone !== spokenTone)
  const pinyin = syllables.map(({ text, spokenTone }) => withTone(text, spokenTone)).join('')
  if (changed >= 0) {
    return formatLabel(
      syllables[changed + 1]?.tone === NEUTRAL ? labels.word.thirdToneBeforeNeutral : labels.word.thirdTone,
      {
        pinyin,
      },
    )
  }
  const listed = syllablesOf(fromNumbered(entry?.pinyinNumbered ?? ''))
  const differs = listed.some(({ tone }, index) => tone !== syllables[index]?.tone)
  return differs ? formatLabel(labels.word.saidHere, { pinyin }) : undefined
}

/** A word's glosses, and why it sounds different here, if it does. */
const WordMeaning = ({ word }: { word: Word }): ReactElement => {
  const note = toneNote(word)
  return (
    <>
      {word.entry && <Body>{word.entry.glosses.join('; ')}</Body>}
      {note !== undefined && <Caption>{note}</Caption>}
    </>
  )
}

export default WordMeaning
