import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { subscribeToKeys } from '../services/keyboard'

/** Binds lower-case key names while the screen is in view. A key without a handler keeps its usual meaning. */
export const useKeys = (handlers: Record<string, (() => void) | undefined>): void => {
  const navigation = useNavigation()
  const handle = useEffectEvent((key: string): boolean => {
    const handler = navigation.isFocused() ? handlers[key] : undefined
    handler?.()
    return handler !== undefined
  })
  useEffect(() => subscribeToKeys(key => handle(key)), [])
}

/** Space or Enter takes the screen's main step. */
export const useMainKey = (step: (() => void) | undefined): void => useKeys({ ' ': step, enter: step })
