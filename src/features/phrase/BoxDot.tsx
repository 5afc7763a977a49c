import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Fine } from '../../components/text/Latin'
import { RADIUS, SIZE } from '../../constants/theme/spacings'
import { formatLabel, labels } from '../../constants/wording'
import type { Box } from '../../models/boxes'

const Dot = styled.View<{ $box: Box }>`
  width: ${SIZE.icon}px;
  height: ${SIZE.icon}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $box }) => theme.colors[`box${$box}`]};
`

/** Carries the box's number, so that colour is not the only signal. */
const BoxDot = ({ box }: { box: Box }): ReactElement => (
  <Dot
    $box={box}
    role='img'
    aria-label={box === 0 ? labels.common.notStudied : formatLabel(labels.common.box, { box })}
  >
    {box > 0 && <Fine aria-hidden>{box}</Fine>}
  </Dot>
)

export default BoxDot
