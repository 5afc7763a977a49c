import { type RootState, type AppStore, createStore } from '../store/createStore'
import { SAVED_SLICES } from '../store/persistence/format'
import { course } from './course'
import type { MemoryStorage } from './memoryStorage'

/** Lets every read and write finish. Needs fake timers. */
export const drain = (): Promise<void> => jest.advanceTimersByTimeAsync(0)

export const openStore = async (storage: MemoryStorage): Promise<AppStore> => {
  const store = createStore(course, storage)
  await drain()
  return store
}

export const savedPart = (store: AppStore): Partial<RootState> =>
  Object.fromEntries(SAVED_SLICES.map(slice => [slice, store.getState()[slice]]))
