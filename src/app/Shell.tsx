import { type ReactElement, useEffect } from 'react'
import { AppState, useColorScheme } from 'react-native'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { ThemeProvider } from 'styled-components/native'

import Button from '../components/controls/Button'
import Notice from '../components/page/Notice'
import { DARK_THEME, LIGHT_THEME } from '../constants/theme'
import { labels } from '../constants/wording'
import Navigator from '../navigation/Navigator'
import { watchReducedMotion } from '../services/reducedMotion'
import { restartApp } from '../services/restart'
import type { AppStore } from '../store/createStore'
import { useAppStore } from '../store/hooks'
import CrashBoundary from './CrashBoundary'
import StorageGate from './StorageGate'
import Toasts from './Toasts'
import { useClock } from './useClock'

export type Obstacle = 'insecure' | 'notFetched' | 'corruptPack'

const Running = (): ReactElement => {
  const { retrySaving } = useAppStore()
  useClock()
  useEffect(() => {
    const leaveOrReturn = AppState.addEventListener('change', retrySaving)
    return () => leaveOrReturn.remove()
  }, [retrySaving])
  return <CrashBoundary>{hasRecovered => <Navigator atHome={hasRecovered} />}</CrashBoundary>
}

type ShellProps = { store: AppStore | Obstacle; onReadAgain: () => void }

/** The providers, around the app or around the reason why it cannot start. */
const Shell = ({ store, onReadAgain }: ShellProps): ReactElement => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  useEffect(() => watchReducedMotion(), [])

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: theme.colors.band }}>
      <ThemeProvider theme={theme}>
        {typeof store === 'string' ? (
          <Notice message={labels.notices[store]}>
            {store === 'notFetched' && (
              <Button label={labels.notices.tryAgain} onPress={() => restartApp?.(onReadAgain)} />
            )}
          </Notice>
        ) : (
          <Provider store={store}>
            <StorageGate onReadAgain={onReadAgain}>
              <Running />
            </StorageGate>
            <Toasts />
          </Provider>
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  )
}

export default Shell
