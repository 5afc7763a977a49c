import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { TYPEFACES } from '../../constants/theme/fonts'
import Clauses from './Clauses'
import { UNPADDED } from './Hanzi'
import { Body } from './Latin'
import { CHINESE } from './chinese'

// A run ends at a comma, so that a line can.
const CHINESE_RUN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uff0b\uff0d-\uffef…]+，?|，)/

const Line = styled(Body)`
  ${UNPADDED}
`

const Characters = styled.Text.attrs(CHINESE)`
  font-family: '${TYPEFACES.hanzi}';
`

/** English that quotes characters, which get the Chinese font. */
const MixedText = ({ text, color }: { text: string; color?: ColorRole }): ReactElement => (
  <Line $color={color}>
    {text.split(CHINESE_RUN).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        // eslint-disable-next-line react/no-array-index-key
        <Characters key={index}>
          <Clauses clauses={[[{ hanzi: part, start: 0 }]]} />
        </Characters>
      ),
    )}
  </Line>
)

export default MixedText
