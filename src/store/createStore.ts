import { type EnhancedStore, Tuple, combineReducers, configureStore } from '@reduxjs/toolkit'
import { type PersistConfig, persistReducer, persistStore } from 'redux-persist'

import type { Course } from '../models/courseIndex'
import { becomeSoleWriter } from '../services/soleWriter'
import type { KeyValueStorage } from '../services/storage'
import { clockReducer } from './clock'
import { attemptsReducer, roundsReducer } from './history'
import { FORMAT, SAVED_SLICES, type SavedState } from './persistence/format'
import { createRowStorage } from './persistence/rowStorage'
import { progressReducer } from './progress'
import { generationReducer } from './reset'
import { settingsReducer } from './settings'
import { type StorageStatus, otherTabFound, storageStatusReducer } from './storageStatus'
import { type Toast, toastReducer, toastShown } from './toast'

export type RootState = SavedState & {
  course: Course
  clock: number
  toast: Toast | null
  storageStatus: StorageStatus
}

export type AppStore = EnhancedStore<RootState>

export const createStore = (course: Course, storage: KeyValueStorage): AppStore => {
  const rows = createRowStorage(storage)
  let store: AppStore

  const persistence: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'root',
    version: FORMAT,
    whitelist: [...SAVED_SLICES],
    storage: {
      getItem: () => becomeSoleWriter(() => store.dispatch(otherTabFound())).then(rows.read),
      setItem: (_key: string, state: SavedState) => rows.write(state),
      removeItem: () => Promise.reject(new Error('Reset is an action, never a purge')),
    },
    serialize: false,
    deserialize: false,
    // The default gives up on a slow read and starts empty.
    timeout: 0,
    writeFailHandler: () => store.dispatch(toastShown('saveFailed')),
  }

  store = configureStore({
    reducer: persistReducer(
      persistence,
      combineReducers({
        generation: generationReducer,
        settings: settingsReducer,
        progress: progressReducer,
        attempts: attemptsReducer,
        rounds: roundsReducer,
        course: () => course,
        clock: clockReducer,
        toast: toastReducer,
        storageStatus: storageStatusReducer,
      }),
    ),
    // No thunks, and the development checks would walk the whole course on every action.
    middleware: () => new Tuple(),
    devTools: false,
  })

  // redux-persist writes on a timer, which Android pauses in the background.
  const persistor = persistStore(store)
  let flushed = store.getState()
  store.subscribe(() => {
    const state = store.getState()
    if (SAVED_SLICES.some(slice => state[slice] !== flushed[slice])) {
      flushed = state
      void persistor.flush()
    }
  })
  return store
}
