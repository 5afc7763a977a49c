import styled from 'styled-components/native'

import { SIZE, SPACE } from '../../constants/theme/spacings'
import { surface } from '../page/layout'
import Touchable from './Touchable'

const ListRow = styled(Touchable)<{ $marked?: boolean }>`
  ${surface}
  ${({ theme, $marked }) => $marked && `border-color: ${theme.colors.highlight};`}
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.sm}px;
  min-height: ${SIZE.bar}px;
  padding: ${SPACE.sm}px ${SPACE.md}px;
`

export default ListRow
