import { useNavigation } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Provider } from 'react-redux'

import type { AppStore } from '../store/createStore'
import { useAppStore } from '../store/hooks'

/** Keeps store changes from a hidden screen until it is back in view, so that an answer redraws only the card. */
const AsleepOutOfView = ({ children }: { children: ReactNode }): ReactElement => {
  const store = useAppStore()
  const navigation = useNavigation()
  const [screenStore] = useState((): AppStore => ({
    ...store,
    subscribe: listener => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ]
      return () => subscriptions.forEach(unsubscribe => unsubscribe())
    },
  }))
  return <Provider store={screenStore}>{children}</Provider>
}

export const asleepOutOfView = ({ children }: { children: ReactNode }): ReactElement => (
  <AsleepOutOfView>{children}</AsleepOutOfView>
)
