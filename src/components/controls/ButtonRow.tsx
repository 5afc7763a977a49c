import { Children, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import styled from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { TEXT_SCALE } from '../../constants/theme/textScale'

const NARROWEST_BUTTON = 136

const Wrap = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACE.xs}px;
`

const Share = styled.View<{ $basis: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $basis }) => $basis}px;
`

/** Buttons of equal width, which stack when large text leaves no room. */
const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => {
  const basis = NARROWEST_BUTTON * useWindowDimensions().fontScale * TEXT_SCALE
  return <Wrap>{Children.map(children, button => button && <Share $basis={basis}>{button}</Share>)}</Wrap>
}

export default ButtonRow
