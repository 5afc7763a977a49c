import { useEffectEvent, useLayoutEffect, useRef } from 'react'

/** Calls `toTop` when `key` changes, but only if the view has moved, as scrolling forces a layout. Returns its `onScroll`. */
export const useScrollReset = (key: unknown, toTop: () => void): (() => void) => {
  const hasMoved = useRef(false)
  const reset = useEffectEvent(toTop)
  useLayoutEffect(() => {
    if (hasMoved.current) {
      hasMoved.current = false
      reset()
    }
  }, [key])
  return () => {
    hasMoved.current = true
  }
}
