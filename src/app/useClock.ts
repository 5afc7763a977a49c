import { useEffect } from 'react'
import { AppState } from 'react-native'

import { nextDueTime } from '../models/schedule'
import { clockRead } from '../store/clock'
import { useAppStore } from '../store/hooks'
import { selectSchedules } from '../store/selectors'

// Also catches midnight and a changed clock. No answer makes a phrase due sooner than this.
const LONGEST_WAIT_MS = 60_000

/** Keeps the store's clock true: on foreground, and at the moment the next phrase falls due. */
export const useClock = (): void => {
  const store = useAppStore()

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const tick = (): void => {
      const { payload: now } = store.dispatch(clockRead())
      const nextDue = nextDueTime(selectSchedules(store.getState()), now) ?? Infinity
      clearTimeout(timer)
      timer = setTimeout(tick, Math.min(nextDue - now, LONGEST_WAIT_MS))
    }
    tick()
    const foreground = AppState.addEventListener('change', tick)
    return () => {
      clearTimeout(timer)
      foreground.remove()
    }
  }, [store])
}
