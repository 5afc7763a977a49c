import type { DeviceStorage } from '../services/keyValueStorage'
import { type AppStore, createStore } from '../store/createStore'
import { SAVED_SLICES, type SavedState } from '../store/persistence/format'
import { course } from './course'

/** Lets every read and write finish. Needs fake timers. */
export const drain = (): Promise<void> => jest.advanceTimersByTimeAsync(0)

export const openStore = async (storage: DeviceStorage): Promise<AppStore> => {
  // Without Redux's development checks, which walk the whole state on each of a simulation's thousands of actions.
  const store = createStore(course, storage, { hasChecks: false })
  await drain()
  return store
}

export const savedPart = (store: AppStore): SavedState =>
  Object.fromEntries(SAVED_SLICES.map(slice => [slice, store.getState()[slice]])) as SavedState
