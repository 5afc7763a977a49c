import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import type { ColorRole } from '../../../constants/theme/colors'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'

const Square = styled(Touchable)<{ $fill: ColorRole; $line: ColorRole }>`
  min-width: ${SIZE.target}px;
  min-height: ${SIZE.target}px;
  padding: 0 ${SPACE.xxs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.small}px;
  border: 2px solid ${({ theme, $line }) => theme.colors[$line]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`

export default Square
