import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { RADIUS, SPACE } from '../../constants/theme/spacings'
import { Caption } from './Latin'

const Pill = styled.View<{ $fill: ColorRole }>`
  align-self: flex-start;
  padding: 3px ${SPACE.sm}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`

const Tag = ({ label, fill = 'highlightSoft' }: { label: string; fill?: ColorRole }): ReactElement => (
  <Pill $fill={fill}>
    <Caption $color='text'>{label}</Caption>
  </Pill>
)

export default Tag
