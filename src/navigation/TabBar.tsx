import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { TabRoutes } from '../@types/routes'
import { Column } from '../components/page/layout'
import { color } from '../constants/theme'
import Tab from './Tab'

const Strip = styled.View`
  background-color: ${color('band')};
`

const Tabs = styled(Column)`
  flex-direction: row;
`

// The library's own bar takes its badge from the navigator's options, so each answer would redraw the navigator.
const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const open = (name: keyof TabRoutes): void =>
    navigation.navigate(name, name === 'Course' ? { screen: 'Home', pop: true } : undefined)
  return (
    <Strip style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Tabs role='tablist'>
        {state.routes.map(({ key, name }, index) => (
          <Tab key={key} name={name as keyof TabRoutes} selected={index === state.index} onOpen={open} />
        ))}
      </Tabs>
    </Strip>
  )
}

export default TabBar
