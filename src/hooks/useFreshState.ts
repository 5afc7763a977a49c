import { type Dispatch, type SetStateAction, useState } from 'react'

import type { RootState } from '../store/createStore'
import { useAppStore } from '../store/hooks'

/** Local state that starts from the store as it is when the screen opens, and does not follow it. */
export const useFreshState = <Value>(start: (state: RootState) => Value): [Value, Dispatch<SetStateAction<Value>>] => {
  const store = useAppStore()
  return useState(() => start(store.getState()))
}
