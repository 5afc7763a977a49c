import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { SIZE } from '../../constants/theme/spacings'
import Icon, { type Drawing } from '../text/Icon'
import Touchable from './Touchable'

const DISABLED_OPACITY = 0.3

const Target = styled(Touchable)`
  width: ${SIZE.target}px;
  height: ${SIZE.target}px;
  align-items: center;
  justify-content: center;
  opacity: ${({ disabled }) => (disabled ? DISABLED_OPACITY : 1)};
`

type IconButtonProps = {
  drawing: Drawing
  label: string
  color: ColorRole
  onPress: () => void
  disabled?: boolean
  rapid?: boolean
}

const IconButton = ({ drawing, label, color, onPress, disabled, rapid }: IconButtonProps): ReactElement => (
  <Target aria-label={label} onPress={onPress} rapid={rapid} disabled={disabled}>
    <Icon drawing={drawing} color={color} />
  </Target>
)

export default IconButton
