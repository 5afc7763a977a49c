import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

import type { TabRoutes } from '../@types/routes'
import ProgressScreen from '../routes/progress/ProgressScreen'
import ReviewScreen from '../routes/review/ReviewScreen'
import SettingsScreen from '../routes/settings/SettingsScreen'
import { asleepOutOfView } from './AsleepOutOfView'
import CourseStack from './CourseStack'
import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />

const Tabs = (): ReactElement => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name='Course' component={CourseStack} />
    <Tab.Screen name='Review' component={ReviewScreen} />
    <Tab.Screen name='Progress' component={ProgressScreen} layout={asleepOutOfView} />
    <Tab.Screen name='Settings' component={SettingsScreen} />
  </Tab.Navigator>
)

export default Tabs
