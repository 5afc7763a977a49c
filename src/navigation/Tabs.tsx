import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

import type { TabRoutes } from '../@types/routes'
import { asleepOutOfView } from './AsleepOutOfView'
import CourseStack from './CourseStack'
import TabBar from './TabBar'
import { later } from './later'

const Tab = createBottomTabNavigator<TabRoutes>()

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />

const Tabs = (): ReactElement => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name='Course' component={CourseStack} />
    <Tab.Screen {...later('Review')} />
    <Tab.Screen {...later('Progress')} layout={asleepOutOfView} />
    <Tab.Screen {...later('Settings')} />
  </Tab.Navigator>
)

export default Tabs
