import type { LearnerData } from '../../models/learnerData'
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

/**
 * Rejects if a read fails, or the format is newer. `upgrade` brings an older version's data up to date.
 * `isMigrated` says that the data differs from the rows, or lies in the former store, and has to be saved afresh.
 */
export const readStorage = async (
  storage: DeviceStorage,
  upgrade: (data: LearnerData) => LearnerData,
): Promise<Reading & { isMigrated: boolean }> => {
  const [rows, formerRows] = await Promise.all([allRows(storage), allRows(storage.former)])
  const reading = readRows(rows)
  // A move writes the new head and then removes the old one, so what is left after that is only waiting to go.
  if (formerRows.size === 0 || (rows.has(HEAD_KEY) && !formerRows.has(HEAD_KEY))) {
    const data = upgrade(reading.data)
    return { ...reading, data, isMigrated: data !== reading.data }
  }
  const former = readRows(formerRows)
  // Rows without a head are a move that was cut off, which is no damage.
  return rows.has(HEAD_KEY)
    ? {
        ...former,
        data: mergeData(reading.data, upgrade(former.data)),
        damage: [...former.damage, ...reading.damage],
        isMigrated: true,
      }
    : { ...former, data: mergeData(upgrade(former.data), reading.data), isMigrated: true }
}
