import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled, { useTheme } from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'
import { barHeight } from './frame'
import { Column } from './layout'

const Line = styled(Column)<{ $sideways: boolean }>`
  flex-direction: row;
  align-items: center;
  min-height: ${({ $sideways }) => barHeight($sideways)}px;
  padding: 0 ${SPACE.xxs}px;
  ${({ $sideways }) => $sideways && 'max-width: 100%;'}
`

const TopBar = ({ ground, children }: { ground: 'band' | 'page'; children: ReactNode }): ReactElement => {
  const { colors } = useTheme()
  const { left, right } = useSafeAreaInsets()
  return (
    <View style={{ backgroundColor: colors[ground], paddingLeft: left, paddingRight: right }}>
      <Line $sideways={useIsSideways()}>{children}</Line>
    </View>
  )
}

export default TopBar
