import styled from 'styled-components/native'

import { color } from '../../../constants/theme'
import { SPACE } from '../../../constants/theme/spacings'

/** A part of the card's back, under a hairline. */
export const Section = styled.View`
  padding: ${SPACE.xs}px ${SPACE.xxs}px 0;
  border-top-width: 1px;
  border-color: ${color('border')};
`
