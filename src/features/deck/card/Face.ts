import styled, { css } from 'styled-components/native'

import { Stack, surface } from '../../../components/page/layout'
import { RADIUS, SPACE } from '../../../constants/theme/spacings'

export const face = css`
  ${surface}
  flex-grow: 1;
  gap: ${SPACE.sm}px;
  padding: ${SPACE.md}px;
  border-radius: ${RADIUS.sheet}px;
`

export const FaceMiddle = styled(Stack)`
  flex-grow: 1;
  justify-content: center;
`
