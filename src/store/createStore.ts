import { type EnhancedStore, type Reducer, combineReducers, configureStore } from '@reduxjs/toolkit'
import { FLUSH, PERSIST, type PersistConfig, REHYDRATE, persistReducer, persistStore } from 'redux-persist'
import { v4 as uuid } from 'uuid'

import type { Course } from '../models/courseIndex'
import { withDayLog } from '../models/upgrade'
import type { DeviceStorage } from '../services/keyValueStorage'
import { becomeSoleWriter } from '../services/soleWriter'
import { clockReducer } from './clock'
import { daysReducer } from './days'
import { attemptsReducer, roundsReducer } from './history'
import { FORMAT, NOTHING_SAVED, SAVED_SLICES, type SavedState } from './persistence/format'
import { readStorage } from './persistence/readStorage'
import { createRowWriter } from './persistence/rowWriter'
import { progressReducer } from './progress'
import { dataReplaced } from './replace'
import { settingsReducer } from './settings'
import type { AppDispatch, RootState } from './state'
import { damageFound, otherTabFound, storageStatusReducer } from './storageStatus'
import { toastReducer, toastShown } from './toast'

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch; retrySaving: () => void }

// Redux's checks, which run in development only, pass over the course: it is large and never changes.
const CHECKS = { ignoredPaths: ['course'], warnAfter: Infinity }

const rootReducer = (course: Course): Reducer<RootState> => {
  const slices = combineReducers({
    generation: (generation: string = NOTHING_SAVED.generation) => generation,
    setAside: (rows: SavedState['setAside'] = NOTHING_SAVED.setAside) => rows,
    settings: settingsReducer,
    progress: progressReducer,
    days: daysReducer,
    attempts: attemptsReducer,
    rounds: roundsReducer,
    course: () => course,
    clock: clockReducer,
    toast: toastReducer,
    storageStatus: storageStatusReducer,
  })
  return (state, action) => {
    const next = slices(state, action)
    return dataReplaced.match(action) ? { ...next, ...action.payload } : next
  }
}

export const createStore = (course: Course, storage: DeviceStorage, { hasChecks = true } = {}): AppStore => {
  const writer = createRowWriter(storage)
  let store: Omit<AppStore, 'retrySaving'>

  const read = async (): Promise<SavedState> => {
    await becomeSoleWriter(() => store.dispatch(otherTabFound()))
    const { data, generation, damage, mayBeReset, needsReplacing } = await readStorage(storage, saved =>
      withDayLog(saved, course, Date.now()),
    )
    writer.startBeside(generation)
    if (damage.length > 0) {
      // Nothing is written until the learner has seen this and carries on.
      store.dispatch(damageFound({ damage, mayBeReset }))
      return { ...data, generation: NOTHING_SAVED.generation }
    }
    if (needsReplacing) {
      return { ...data, generation: uuid() }
    }
    const stored = { ...data, generation: generation ?? NOTHING_SAVED.generation }
    writer.startFrom(stored)
    return stored
  }

  const persistence: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'root',
    version: FORMAT,
    whitelist: SAVED_SLICES,
    storage: {
      getItem: read,
      setItem: (_key: string, state: SavedState) => writer.write(state),
      removeItem: () => Promise.reject(new Error('Reset is an action, never a purge')),
    },
    serialize: false,
    deserialize: false,
    // The default gives up on a slow read and starts empty.
    timeout: 0,
    writeFailHandler: () => store.dispatch(toastShown('saveFailed')),
  }

  store = configureStore({
    reducer: persistReducer(persistence, rootReducer(course)) as unknown as Reducer<RootState>,
    middleware: withDefaults =>
      withDefaults({
        immutableCheck: hasChecks && CHECKS,
        serializableCheck: hasChecks && { ...CHECKS, ignoredActions: [PERSIST, REHYDRATE, FLUSH] },
      }),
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
  return { ...store, retrySaving: writer.retry }
}
