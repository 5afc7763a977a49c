import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Spread } from '../../components/page/layout'
import { Hanzi, type HanziSize } from '../../components/text/Hanzi'
import { Pinyin } from '../../components/text/Latin'

const Line = styled(Spread)`
  justify-content: flex-start;
`

type HeadwordProps = { hanzi: string; pinyin: string; size?: HanziSize }

const Headword = ({ hanzi, pinyin, size = 'tile' }: HeadwordProps): ReactElement => (
  <Line>
    <Hanzi $size={size}>{hanzi}</Hanzi>
    <Pinyin>{pinyin}</Pinyin>
  </Line>
)

export default Headword
