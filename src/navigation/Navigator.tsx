import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { type ReactElement, useEffect, useState } from 'react'
import { useTheme } from 'styled-components/native'

import type { RootRoutes } from '../@types/routes'
import { labels } from '../constants/wording'
import FillInScreen from '../routes/fill-in/FillInScreen'
import PatternScreen from '../routes/find/PatternScreen'
import WordScreen from '../routes/find/WordScreen'
import FlashcardsScreen from '../routes/flashcards/FlashcardsScreen'
import LearnScreen from '../routes/learn/LearnScreen'
import PhraseScreen from '../routes/phrase/PhraseScreen'
import MistakesScreen from '../routes/quiz/MistakesScreen'
import QuizScreen from '../routes/quiz/QuizScreen'
import ResultScreen from '../routes/quiz/ResultScreen'
import AboutScreen from '../routes/settings/AboutScreen'
import TodayScreen from '../routes/today/TodayScreen'
import TonesScreen from '../routes/tones/TonesScreen'
import WeakScreen from '../routes/weak/WeakScreen'
import { clockRead } from '../store/clock'
import { useAppDispatch } from '../store/hooks'
import Tabs from './Tabs'
import { followInHistory, stateOnOpening } from './browserHistory'
import { stackOptions } from './stackOptions'

const Stack = createStackNavigator<RootRoutes>()

const DOCUMENT_TITLE = { formatter: () => labels.appName }

/** `atHome` ignores the browser's address, which after a crash would lead to the same screen. */
const Navigator = ({ atHome }: { atHome: boolean }): ReactElement => {
  const { colors, isDark } = useTheme()
  const dispatch = useAppDispatch()
  const base = isDark ? DarkTheme : DefaultTheme
  const navigation = useNavigationContainerRef<RootRoutes>()
  const [initialState] = useState(() => (atHome ? undefined : stateOnOpening()))
  const [isReady, setIsReady] = useState(false)
  useEffect(() => (isReady ? followInHistory(navigation) : undefined), [isReady, navigation])

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      ref={navigation}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={() => dispatch(clockRead())}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name='Tabs' component={Tabs} />
        <Stack.Screen name='Result' component={ResultScreen} />
        <Stack.Screen name='About' component={AboutScreen} />
        <Stack.Screen name='Tones' component={TonesScreen} />
        <Stack.Screen name='Phrase' component={PhraseScreen} />
        <Stack.Screen name='Word' component={WordScreen} />
        <Stack.Screen name='Pattern' component={PatternScreen} />
        {/* Swiping a card to the right must not close its deck. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name='Today' component={TodayScreen} />
          <Stack.Screen name='Learn' component={LearnScreen} />
          <Stack.Screen name='Weak' component={WeakScreen} />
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
