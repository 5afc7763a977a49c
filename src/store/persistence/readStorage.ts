import type { LearnerData } from '../../models/learnerData'
import { mergeData } from '../../models/merge'
import type { DeviceStorage, KeyValueStorage } from '../../services/keyValueStorage'
import { HEAD_KEY } from './format'
import { readHead } from './readHead'
import { type Reading, type Rows, readRows } from './readRows'
import { isInGeneration, ownKeys } from './rowOperations'

const rowsInUse = async (storage: KeyValueStorage | undefined): Promise<Rows> => {
  const keys = await ownKeys(storage)
  const read = async (key: string): Promise<[string, string]> => [key, (await storage?.getItem(key)) ?? '']
  const rows = new Map(keys.includes(HEAD_KEY) ? [await read(HEAD_KEY)] : [])
  const { generation, hasChecksum } = readHead(rows.get(HEAD_KEY))
  const isInUse = (key: string): boolean => !hasChecksum || generation === undefined || isInGeneration(key, generation)
  return new Map([...rows, ...(await Promise.all(keys.filter(key => key !== HEAD_KEY && isInUse(key)).map(read)))])
}

/**
 * Rejects if a read fails, or the format is newer. `upgrade` brings an older version's data up to date.
 * `needsReplacing` says that the data differs from the rows, or lies in the former store.
 */
export const readStorage = async (
  storage: DeviceStorage,
  upgrade: (data: LearnerData) => LearnerData,
): Promise<Reading & { needsReplacing: boolean }> => {
  const [rows, formerRows] = await Promise.all([rowsInUse(storage), rowsInUse(storage.former)])
  const reading = readRows(rows)
  // A move writes the new head and then removes the old one, so rows left there after that are copies.
  if (formerRows.size === 0 || (rows.has(HEAD_KEY) && !formerRows.has(HEAD_KEY))) {
    const data = upgrade(reading.data)
    return { ...reading, data, needsReplacing: data !== reading.data }
  }
  const former = readRows(formerRows)
  // Rows without a head are a move that was cut off, which is no damage.
  return rows.has(HEAD_KEY)
    ? {
        ...former,
        generation: reading.generation,
        data: mergeData(reading.data, upgrade(former.data)),
        damage: [...former.damage, ...reading.damage],
        needsReplacing: true,
      }
    : { ...former, generation: undefined, data: mergeData(upgrade(former.data), reading.data), needsReplacing: true }
}
