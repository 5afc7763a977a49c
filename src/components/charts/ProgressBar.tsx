import type { ReactElement } from 'react'
import { type DimensionValue, View } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { color } from '../../constants/theme'
import { RADIUS, SPACE } from '../../constants/theme/spacings'

const Track = styled.View<{ $thin?: boolean }>`
  flex-direction: row;
  height: ${({ $thin }) => ($thin ? SPACE.xxs : SPACE.xs)}px;
  border-radius: ${({ $thin }) => ($thin ? 0 : RADIUS.pill)}px;
  overflow: hidden;
  background-color: ${color('track')};
`

type ProgressBarProps = { done: number; underway?: number; total: number; thin?: boolean }

/** Hidden from screen readers: its figures always stand beside it. */
const ProgressBar = ({ done, underway = 0, total, thin }: ProgressBarProps): ReactElement => {
  const { colors } = useTheme()
  const share = (count: number): DimensionValue => `${(count * 100) / total}%`
  return (
    <Track aria-hidden $thin={thin}>
      <View style={{ width: share(done), backgroundColor: colors.highlight }} />
      <View style={{ width: share(underway), backgroundColor: colors.learning }} />
    </Track>
  )
}

export default ProgressBar
