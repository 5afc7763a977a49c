import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled, { useTheme } from 'styled-components/native'

import { SIZE, SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'
import { Column } from './layout'

const Line = styled(Column)`
  flex-direction: row;
  align-items: center;
  min-height: ${SIZE.bar}px;
  padding: ${SPACE.xxs}px;
`

/** The strip under the status bar, whose icons it keeps readable. */
const TopBar = ({ ground, children }: { ground: 'band' | 'page'; children: ReactNode }): ReactElement => {
  const { colors, isDark } = useTheme()
  const { top, left, right } = useSafeAreaInsets()
  const isSideways = useIsSideways()
  const isFocused = useIsFocused()
  return (
    <View style={{ backgroundColor: colors[ground], paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {isFocused && <StatusBar barStyle={isDark || ground === 'band' ? 'light-content' : 'dark-content'} />}
      <Line style={isSideways && { maxWidth: '100%' }}>{children}</Line>
    </View>
  )
}

export default TopBar
