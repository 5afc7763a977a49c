import { mergeData } from '../../models/merge'
import type { DeviceStorage, KeyValueStorage } from '../../services/keyValueStorage'
import { HEAD_KEY, KEY_PREFIX } from './format'
import { type Reading, type Rows, readRows } from './readRows'

export const ownKeys = async (storage: KeyValueStorage | undefined): Promise<string[]> =>
  ((await storage?.getAllKeys()) ?? []).filter(key => key.startsWith(KEY_PREFIX))

const allRows = async (storage: KeyValueStorage | undefined): Promise<Rows> => {
  const keys = await ownKeys(storage)
  return new Map(await Promise.all(keys.map(async key => [key, (await storage?.getItem(key)) ?? ''] as const)))
}

/** `hasToMove` says that some of it is in the former store. Rejects if a read fails, or the format is newer. */
export const readStorage = async (storage: DeviceStorage): Promise<Reading & { hasToMove: boolean }> => {
  const [rows, formerRows] = await Promise.all([allRows(storage), allRows(storage.former)])
  const reading = readRows(rows)
  // A move writes the new head and then removes the old one, so what is left after that is only waiting to go.
  if (formerRows.size === 0 || (rows.has(HEAD_KEY) && !formerRows.has(HEAD_KEY))) {
    return { ...reading, hasToMove: false }
  }
  const former = readRows(formerRows)
  return {
    ...former,
    data: mergeData(former.data, reading.data),
    generation: reading.generation,
    // Rows without a head are a move that was cut off, which is no damage.
    damage: [...former.damage, ...(rows.has(HEAD_KEY) ? reading.damage : [])],
    hasToMove: true,
  }
}
