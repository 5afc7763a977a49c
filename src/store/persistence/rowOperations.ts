import { parseJson } from '../../models/parseJson'
import type { DeviceStorage, KeyValueStorage } from '../../services/keyValueStorage'
import type { RowChange } from './changedRows'
import { HEAD_KEY, KEY_PREFIX, PAGE_SIZE, type PagedTable, generationPrefix, rowKey } from './format'

export const ownKeys = async (storage: KeyValueStorage | undefined): Promise<string[]> =>
  ((await storage?.getAllKeys()) ?? []).filter(key => key.startsWith(KEY_PREFIX))

export const isInGeneration = (key: string, generation: string): boolean =>
  key === HEAD_KEY || key.startsWith(generationPrefix(generation))

export const putRow = (storage: KeyValueStorage, [key, value]: RowChange): Promise<void> =>
  value === null ? storage.removeItem(key) : storage.setItem(key, value)

/** Adds an entry after the stored ones. It overwrites nothing, even among damaged pages. */
export const appendToPages = async (
  storage: KeyValueStorage,
  generation: string,
  table: PagedTable,
  entry: object,
): Promise<void> => {
  const prefix = rowKey(generation, table, '')
  const pages = (await ownKeys(storage)).filter(key => key.startsWith(prefix))
  const last = Math.max(-1, ...pages.map(key => Number(key.slice(prefix.length)) || 0))
  const page = parseJson((await storage.getItem(`${prefix}${last}`)) ?? '')
  await (Array.isArray(page) && page.length < PAGE_SIZE
    ? storage.setItem(`${prefix}${last}`, JSON.stringify([...(page as unknown[]), entry]))
    : storage.setItem(`${prefix}${last + 1}`, JSON.stringify([entry])))
}

/** Waits for every write, and only then rejects if one failed. */
export const settleAll = async (writes: Promise<void>[]): Promise<void> => {
  await Promise.allSettled(writes)
  await Promise.all(writes)
}

export const removeGeneration = async (
  storage: KeyValueStorage,
  generation: string,
  except: RowChange[] = [],
): Promise<void> => {
  const kept = new Map(except)
  const keys = (await ownKeys(storage)).filter(key => key.startsWith(generationPrefix(generation)) && !kept.has(key))
  await settleAll(keys.map(key => storage.removeItem(key)))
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
