import { useEffect } from 'react'
import { AppState } from 'react-native'

import { endOfStudyDay } from '../models/studyDay'
import { clockRead } from '../store/clock'
import { useAppStore } from '../store/hooks'
import { selectNextDueTime } from '../store/schedule'

// Often enough to notice a changed clock, and to set the timer for a phrase that was just answered.
const LONGEST_WAIT_MS = 60_000

/** Keeps the store's clock true: on foreground, when the day turns, and at the moment the next phrase falls due. */
export const useClock = (): void => {
  const store = useAppStore()

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const wait = (): void => {
      const state = store.getState()
      const next = Math.min(
        selectNextDueTime(state) ?? Infinity,
        endOfStudyDay(state.clock) + 1,
        state.clock + LONGEST_WAIT_MS,
      )
      clearTimeout(timer)
      // eslint-disable-next-line @typescript-eslint/no-use-before-define
      timer = setTimeout(tick, Math.min(next - Date.now(), LONGEST_WAIT_MS))
    }
    const tick = (): void => {
      store.dispatch(clockRead())
      wait()
    }
    wait()
    const foreground = AppState.addEventListener('change', tick)
    return () => {
      clearTimeout(timer)
      foreground.remove()
    }
  }, [store])
}
