import { useRef } from 'react'

import { useFreshState } from '../../hooks/useFreshState'
import type { RootState } from '../../store/createStore'

/**
 * A reducer whose dispatch returns the new state, or undefined if the action did not apply.
 * It follows actions at once, so two presses before one render cannot grade or save twice.
 */
export const useExercise = <State, Action>(
  reducer: (state: State, action: Action) => State,
  start: (state: RootState) => State,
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
