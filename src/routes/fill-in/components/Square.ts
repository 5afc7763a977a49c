import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import type { ColorRole } from '../../../constants/theme/colors'
import { RADIUS, SIZE } from '../../../constants/theme/spacings'

const Square = styled(Touchable).attrs({ rapid: true })<{ $fill: ColorRole; $line: ColorRole }>`
  min-width: ${SIZE.leastTarget}px;
  min-height: ${SIZE.leastTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.small}px;
  border: 2px solid ${({ theme, $line }) => theme.colors[$line]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`

export default Square
