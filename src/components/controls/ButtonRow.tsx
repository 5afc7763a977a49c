import { Children, type ReactElement, type ReactNode } from 'react'
import styled from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { useTextScale } from '../../hooks/useTextScale'

const NARROWEST_BUTTON = 136

const Wrap = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACE.xs}px;
`

const Share = styled.View<{ $basis: string }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $basis }) => $basis};
`

type ButtonRowProps = {
  /** Each is as wide as its label needs, and they share what is left. */
  fitted?: boolean
  children: ReactNode
}

/** Buttons of equal width, which stack when large text leaves no room. */
const ButtonRow = ({ fitted, children }: ButtonRowProps): ReactElement => {
  const narrowest = NARROWEST_BUTTON * useTextScale()
  const basis = fitted ? 'auto' : `${narrowest}px`
  return <Wrap>{Children.map(children, button => button && <Share $basis={basis}>{button}</Share>)}</Wrap>
}

export default ButtonRow
