import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'

import type { CourseRoutes } from '../@types/routes'
import FindScreen from '../routes/find/FindScreen'
import PatternScreen from '../routes/find/PatternScreen'
import WordScreen from '../routes/find/WordScreen'
import HomeScreen from '../routes/home/HomeScreen'
import LevelScreen from '../routes/level/LevelScreen'
import PhraseScreen from '../routes/phrase/PhraseScreen'
import UnitScreen from '../routes/unit/UnitScreen'
import { asleepOutOfView } from './AsleepOutOfView'
import { stackOptions } from './stackOptions'

const Stack = createStackNavigator<CourseRoutes>()

const CourseStack = (): ReactElement => (
  <Stack.Navigator screenOptions={stackOptions} screenLayout={asleepOutOfView}>
    <Stack.Screen name='Home' component={HomeScreen} />
    <Stack.Screen name='Level' component={LevelScreen} />
    <Stack.Screen name='Unit' component={UnitScreen} />
    <Stack.Screen name='Find' component={FindScreen} />
    <Stack.Screen name='Phrase' component={PhraseScreen} />
    <Stack.Screen name='Word' component={WordScreen} />
    <Stack.Screen name='Pattern' component={PatternScreen} />
  </Stack.Navigator>
)

export default CourseStack
