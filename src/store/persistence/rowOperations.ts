import type { DeviceStorage, KeyValueStorage } from '../../services/keyValueStorage'
import type { RowChange } from './changedRows'
import { HEAD_KEY, KEY_PREFIX, generationPrefix } from './format'

export const ownKeys = async (storage: KeyValueStorage | undefined): Promise<string[]> =>
  ((await storage?.getAllKeys()) ?? []).filter(key => key.startsWith(KEY_PREFIX))

export const isInGeneration = (key: string, generation: string): boolean =>
  key === HEAD_KEY || key.startsWith(generationPrefix(generation))

export const putRow = (storage: KeyValueStorage, [key, value]: RowChange): Promise<void> =>
  value === null ? storage.removeItem(key) : storage.setItem(key, value)

/** Waits for every write, and only then rejects if one failed. */
export const settleAll = async (writes: Promise<void>[]): Promise<void> => {
  await Promise.allSettled(writes)
  await Promise.all(writes)
}

/** Removes every row but this generation's. In the former store the head goes first, which marks the move as done. */
export const removeOtherRows = async (storage: DeviceStorage, generation: string): Promise<void> => {
  const { former } = storage
  const formerKeys = await ownKeys(former)
  if (former && formerKeys.length > 0) {
    await former.removeItem(HEAD_KEY)
    await settleAll(formerKeys.map(key => former.removeItem(key)))
  }
  const others = (await ownKeys(storage)).filter(key => !isInGeneration(key, generation))
  await settleAll(others.map(key => storage.removeItem(key)))
}
