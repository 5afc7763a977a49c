import { type ReactElement, useEffect, useState } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { ThemeProvider } from 'styled-components/native'

import Notice from '../components/page/Notice'
import { DARK_THEME, LIGHT_THEME } from '../constants/theme'
import { labels } from '../constants/wording'
import { loadCourse } from '../models/loadCourse'
import Navigator from '../navigation/Navigator'
import { pack } from '../services/packFile'
import { watchReducedMotion } from '../services/reducedMotion'
import { type KeyValueStorage, deviceStorage } from '../services/storage'
import { type AppStore, createStore } from '../store/createStore'
import CrashBoundary from './CrashBoundary'
import StorageGate from './StorageGate'
import Toasts from './Toasts'

/** Undefined if the pack is corrupt, in which case the saved progress is not even read. */
export const openStore = (content: unknown, storage: KeyValueStorage): AppStore | undefined => {
  const course = loadCourse(content)
  return course && createStore(course, storage)
}

type AppWithProps = { store: AppStore | undefined; onReadAgain: () => void }

export const AppWith = ({ store, onReadAgain }: AppWithProps): ReactElement => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  useEffect(() => watchReducedMotion(), [])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.band }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          {store ? (
            <Provider store={store}>
              <StorageGate onReadAgain={onReadAgain}>
                <CrashBoundary>{hasRecovered => <Navigator atHome={hasRecovered} />}</CrashBoundary>
              </StorageGate>
              <Toasts />
            </Provider>
          ) : (
            <Notice message={labels.notices.corruptPack} />
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

// Android remounts the app without ending its process, and two working stores would write over each other.
let opened: AppStore | undefined

const openDeviceStore = (): AppStore | undefined => {
  opened = openStore(pack, deviceStorage)
  return opened
}

const App = (): ReactElement => {
  const [store, setStore] = useState(() => opened ?? openDeviceStore())
  return <AppWith store={store} onReadAgain={() => setStore(openDeviceStore())} />
}

export default App
