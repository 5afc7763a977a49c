import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { subscribeToKeys } from '../services/keyboard'

/** Binds lower-case key names while the screen is in view. A key without a handler keeps its usual meaning. */
export const useKeys = (handlers: Record<string, (() => void) | undefined>): void => {
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isFocused) {
      return subscribeToKeys(key => {
        handlers[key]?.()
        return handlers[key] !== undefined
      })
    }
    return undefined
  }, [handlers, isFocused])
}
