import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'

import type { CourseRoutes } from '../@types/routes'
import HomeScreen from '../routes/home/HomeScreen'
import { asleepOutOfView } from './AsleepOutOfView'
import { later } from './later'
import { stackOptions } from './stackOptions'

const Stack = createStackNavigator<CourseRoutes>()

const CourseStack = (): ReactElement => (
  <Stack.Navigator screenOptions={stackOptions} screenLayout={asleepOutOfView}>
    <Stack.Screen name='Home' component={HomeScreen} />
    <Stack.Screen {...later('Level')} />
    <Stack.Screen {...later('Unit')} />
    <Stack.Screen {...later('Find')} />
    <Stack.Screen {...later('Phrase')} />
    <Stack.Screen {...later('Word')} />
    <Stack.Screen {...later('Pattern')} />
  </Stack.Navigator>
)

export default CourseStack
