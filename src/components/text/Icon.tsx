import type { ComponentType, ReactElement } from 'react'
import type { SvgProps } from 'react-native-svg'
import { useTheme } from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { SIZE } from '../../constants/theme/spacings'

export type Drawing = ComponentType<SvgProps>

type IconProps = { drawing: Drawing; color: ColorRole; size?: number }

const KEEPS_SIZE = { flexShrink: 0 }

const Icon = ({ drawing: Svg, color, size = SIZE.icon }: IconProps): ReactElement => (
  <Svg aria-hidden color={useTheme().colors[color]} width={size} height={size} style={KEEPS_SIZE} />
)

export default Icon
