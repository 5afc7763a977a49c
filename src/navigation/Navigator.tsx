import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { type ReactElement, useEffect, useState } from 'react'
import { useTheme } from 'styled-components/native'

import type { RootRoutes } from '../@types/routes'
import { labels } from '../constants/wording'
import { clockRead } from '../store/clock'
import { useAppDispatch } from '../store/hooks'
import Tabs from './Tabs'
import { followInHistory, stateOnOpening } from './browserHistory'
import { later } from './later'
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
  // The container, as a child, is ready before this runs.
  useEffect(() => followInHistory(navigation), [navigation])

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      ref={navigation}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={() => dispatch(clockRead())}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name='Tabs' component={Tabs} />
        <Stack.Screen {...later('Result')} />
        <Stack.Screen {...later('About')} />
        <Stack.Screen {...later('Tones')} />
        <Stack.Screen {...later('Phrase')} />
        <Stack.Screen {...later('Word')} />
        <Stack.Screen {...later('Pattern')} />
        {/* Swiping a card to the right must not close its deck. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen {...later('Today')} />
          <Stack.Screen {...later('Learn')} />
          <Stack.Screen {...later('Weak')} />
          <Stack.Screen {...later('Flashcards')} />
          <Stack.Screen {...later('Mistakes')} />
          <Stack.Screen {...later('FillIn')} />
          <Stack.Screen {...later('Quiz')} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export default Navigator
