import type { ReactElement } from 'react'

import { fill, labels } from '../constants/wording'
import { NEUTRAL, fromNumbered, syllablesOf, withTone } from '../models/pinyin'
import type { Word } from '../models/words'
import { Body, Caption } from './text/Latin'

const toneNote = ({ syllables, entry }: Word): string | undefined => {
  const changed = syllables.findIndex(({ tone, spokenTone }) => tone !== spokenTone)
  const pinyin = syllables.map(({ text, spokenTone }) => withTone(text, spokenTone)).join('')
  if (changed >= 0) {
    return fill(syllables[changed + 1]?.tone === NEUTRAL ? labels.word.thirdToneBeforeNeutral : labels.word.thirdTone, {
      pinyin,
    })
  }
  const listed = syllablesOf(fromNumbered(entry?.pinyinNumbered ?? ''))
  const differs = listed.some(({ tone }, index) => tone !== syllables[index]?.tone)
  return differs ? fill(labels.word.saidHere, { pinyin }) : undefined
}

/** A word's glosses, and why it sounds different here, if it does. */
const WordMeaning = ({ word, centered }: { word: Word; centered?: boolean }): ReactElement => {
  const note = toneNote(word)
  return (
    <>
      {word.entry && <Body $centered={centered}>{word.entry.glosses.join('; ')}</Body>}
      {note !== undefined && <Caption $centered={centered}>{note}</Caption>}
    </>
  )
}

export default WordMeaning
