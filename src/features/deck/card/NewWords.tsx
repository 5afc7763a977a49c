import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Hanzi } from '../../../components/text/Hanzi'
import { Body, Fine } from '../../../components/text/Latin'
import { SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import type { Word } from '../../../models/words'
import { Section } from './Section'

const Line = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: ${SPACE.xs}px;
`

const Headword = styled(Hanzi)`
  flex-shrink: 0;
  min-width: 40px;
`

/** The words that the course first uses in this phrase, each with the sense that it has here. */
const NewWords = ({ words }: { words: Word[] }): ReactElement | false =>
  words.length > 0 && (
    <Section testID='new-words'>
      <Fine $color='textMuted'>{labels.word.newWords}</Fine>
      {words.map(({ start, segment, entry }) => (
        <Line key={start}>
          <Headword $size='small'>{segment}</Headword>
          <Body>{entry?.glosses[0]}</Body>
        </Line>
      ))}
    </Section>
  )

export default NewWords
