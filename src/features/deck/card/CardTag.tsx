import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Caption } from '../../../components/text/Latin'
import type { ColorRole } from '../../../constants/theme/colors'
import { RADIUS, SPACE } from '../../../constants/theme/spacings'
import { formatLabel, labels } from '../../../constants/wording'
import type { Box } from '../../../models/boxes'

const Tag = styled.View<{ $fill: ColorRole }>`
  align-self: flex-start;
  padding: ${SPACE.xxs}px ${SPACE.sm}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`

const CardTag = ({ box, graded }: { box: Box; graded: boolean }): ReactElement => {
  const standing = box === 0 ? labels.deck.new : formatLabel(labels.common.box, { box })
  return (
    <Tag $fill={graded && box > 0 ? `box${box}` : 'highlightSoft'}>
      <Caption $color='text'>{graded ? standing : labels.deck.practice}</Caption>
    </Tag>
  )
}

export default CardTag
