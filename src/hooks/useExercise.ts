import { useRef } from 'react'

import type { AppState } from '../store/createStore'
import { useFreshState } from './useFreshState'

/**
 * A reducer whose dispatch returns the new state, or undefined if the action did not apply.
 * It follows actions at once, so two presses before one render cannot grade or save twice.
 */
export const useExercise = <State, Action>(
  reducer: (state: State, action: Action) => State,
  start: (state: AppState) => State,
): [State, (action: Action) => State | undefined] => {
  const [state, setState] = useFreshState(start)
  const latest = useRef(state)

  const act = (action: Action): State | undefined => {
    const next = reducer(latest.current, action)
    if (next === latest.current) {
      return undefined
    }
    latest.current = next
    setState(next)
    return next
  }
  return [state, act]
}
