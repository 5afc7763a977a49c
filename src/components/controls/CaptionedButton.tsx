import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { SIZE } from '../../constants/theme/spacings'
import Icon, { type Drawing } from '../text/Icon'
import { Fine } from '../text/Latin'
import Touchable from './Touchable'

const Target = styled(Touchable)`
  min-width: ${SIZE.play}px;
  min-height: ${SIZE.leastTarget}px;
  align-items: center;
  justify-content: center;
`

type CaptionedButtonProps = { drawing: Drawing; label: string; rapid?: boolean; onPress: () => void }

/** A quiet icon over its name. */
const CaptionedButton = ({ drawing, label, rapid, onPress }: CaptionedButtonProps): ReactElement => (
  <Target rapid={rapid} onPress={onPress}>
    <Icon drawing={drawing} color='textMuted' />
    <Fine $color='textMuted' $centered>
      {label}
    </Fine>
  </Target>
)

export default CaptionedButton
