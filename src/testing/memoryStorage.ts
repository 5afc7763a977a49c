import type { KeyValueStorage } from '../services/keyValueStorage'

type Operation = keyof KeyValueStorage

export type MemoryStorage = KeyValueStorage & {
  rows: Map<string, string>
  /** Every change that took effect, in order; null for a removal. */
  changes: [key: string, value: string | null][]
  /** Runs before each operation. Throw to reject it, or return a promise to delay it. */
  before: (operation: Operation, key: string) => void | Promise<void>
}

/** Android writes a larger row, but cannot read it back. */
export const ROW_LIMIT = 2_000_000

export const createMemoryStorage = (saved: Iterable<[string, string]> = []): MemoryStorage => {
  const rows = new Map(saved)
  const storage: MemoryStorage = {
    rows,
    changes: [],
    before: () => undefined,
    getAllKeys: async () => {
      await storage.before('getAllKeys', '')
      return [...rows.keys()]
    },
    getItem: async key => {
      await storage.before('getItem', key)
      const value = rows.get(key) ?? null
      if (value !== null && value.length > ROW_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow')
      }
      return value
    },
    setItem: async (key, value) => {
      await storage.before('setItem', key)
      rows.set(key, value)
      storage.changes.push([key, value])
    },
    removeItem: async key => {
      await storage.before('removeItem', key)
      rows.delete(key)
      storage.changes.push([key, null])
    },
  }
  return storage
}

export const rejecting =
  (...operations: Operation[]): MemoryStorage['before'] =>
  operation => {
    if (operations.includes(operation)) {
      throw new Error(`${operation} failed`)
    }
  }
