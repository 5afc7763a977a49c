import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Hanzi, hanziWidth } from '../../../components/text/Hanzi'
import { Body, Fine } from '../../../components/text/Latin'
import { SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useTextScale } from '../../../hooks/useTextScale'
import type { Word } from '../../../models/words'
import { Section } from './Section'

const Line = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: ${SPACE.xs}px;
`

const Headword = styled(Hanzi)`
  flex-shrink: 0;
`

/** The words that the course first uses in this phrase, each with the sense that it has here. */
const NewWords = ({ words }: { words: Word[] }): ReactElement | false => {
  // As wide as the longest word, so that the glosses line up.
  const minWidth = hanziWidth('small', useTextScale()) * Math.max(2, ...words.map(({ segment }) => segment.length))
  return (
    words.length > 0 && (
      <Section testID='new-words'>
        <Fine $color='textMuted'>{labels.word.newWords}</Fine>
        {words.map(({ start, segment, entry }) => (
          <Line key={start}>
            <Headword $size='small' style={{ minWidth }}>
              {segment}
            </Headword>
            <Body>{entry?.glosses[0]}</Body>
          </Line>
        ))}
      </Section>
    )
  )
}

export default NewWords
