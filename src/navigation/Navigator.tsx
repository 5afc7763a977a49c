import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

import type { RootRoutes } from '../@types/routes'
import { useClock } from '../app/useClock'
import { labels } from '../constants/wording'
import FillInScreen from '../routes/fill-in/FillInScreen'
import FlashcardsScreen from '../routes/flashcards/FlashcardsScreen'
import MistakesScreen from '../routes/quiz/MistakesScreen'
import QuizScreen from '../routes/quiz/QuizScreen'
import ResultScreen from '../routes/quiz/ResultScreen'
import AboutScreen from '../routes/settings/AboutScreen'
import { clockRead } from '../store/clock'
import { useAppDispatch } from '../store/hooks'
import Tabs from './Tabs'
import { linking } from './linking'
import { stackOptions } from './stackOptions'

const Stack = createStackNavigator<RootRoutes>()

const DOCUMENT_TITLE = { formatter: () => labels.appName }

/** `atHome` ignores the browser's address, which after a crash would lead to the same screen. */
const Navigator = ({ atHome }: { atHome: boolean }): ReactElement => {
  const { colors, isDark } = useTheme()
  const dispatch = useAppDispatch()
  const base = isDark ? DarkTheme : DefaultTheme
  useClock()

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      linking={linking}
      initialState={atHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={() => dispatch(clockRead())}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name='Tabs' component={Tabs} />
        <Stack.Screen name='Result' component={ResultScreen} />
        <Stack.Screen name='About' component={AboutScreen} />
        {/* Swiping a card to the right must not close its deck. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name='Flashcards' component={FlashcardsScreen} />
          <Stack.Screen name='Mistakes' component={MistakesScreen} />
          <Stack.Screen name='FillIn' component={FillInScreen} />
          <Stack.Screen name='Quiz' component={QuizScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export default Navigator
