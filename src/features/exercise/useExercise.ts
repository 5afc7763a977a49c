import { useRef, useState } from 'react'

import { useAppStore } from '../../store/hooks'
import type { RootState, Thunk } from '../../store/state'

export type Change<State, Action> = { before: State; after: State; action: Action }

type Exercise<State, Action> = {
  /** Deals from the store as it is when the screen opens. */
  start: (store: RootState) => State
  /** Returns the same state for an action that does not apply. */
  reducer: (state: State, action: Action) => State
  /** Saves what a change stands for. */
  save: (change: Change<State, Action>) => Thunk
}

/** Takes an action, or a function that makes one from the state of the moment. Returns the state if it changed. */
export type Act<State, Action> = (action: Action | ((state: State) => Action | undefined)) => State | undefined

/** Runs a deck, a quiz or a round. It follows actions at once, so two before one render cannot save twice. */
export const useExercise = <State, Action extends { type: string }>({
  start,
  reducer,
  save,
}: Exercise<State, Action>): [State, Act<State, Action>] => {
  const store = useAppStore()
  const [state, setState] = useState(() => start(store.getState()))
  const latest = useRef(state)

  const act: Act<State, Action> = given => {
    const before = latest.current
    const action = typeof given === 'function' ? given(before) : given
    const after = action ? reducer(before, action) : before
    if (!action || after === before) {
      return undefined
    }
    latest.current = after
    setState(after)
    store.dispatch(save({ before, after, action }))
    return after
  }
  return [state, act]
}
