import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { SpokenWord } from '../../models/toneChange'

const Changed = styled.Text`
  text-decoration-line: underline;
  text-decoration-style: dotted;
`

/** A word's pinyin, with a light mark under each third tone that is said as a second. Goes inside a text. */
const WordPinyin = ({ word }: { word: SpokenWord }): ReactElement => (
  <>
    {word.syllables.map(({ text, tone, spokenTone }, index) =>
      // eslint-disable-next-line react/no-array-index-key
      tone === spokenTone ? text : <Changed key={index}>{text}</Changed>,
    )}
    {word.punctuation}
  </>
)

export default WordPinyin
