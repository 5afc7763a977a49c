import noop from 'lodash/noop'

import type { DeviceStorage } from '../../services/keyValueStorage'
import { type RowChange, changedRows } from './changedRows'
import { HEAD_KEY, NOTHING_SAVED, SAVED_SLICES, type SavedState, generationPrefix, headRow } from './format'
import { ownKeys } from './readStorage'

export const RETRY_MS = 10_000

export type RowWriter = {
  /** Says what storage holds. Until then, only a state of a new generation is written. */
  startFrom: (stored: SavedState) => void
  /** Rejects if a row could not be written. It is tried again with the next write, and on a timer. */
  write: (state: SavedState) => Promise<void>
  retry: () => void
}

const settleAll = async (writes: Promise<void>[]): Promise<void> => {
  await Promise.allSettled(writes)
  await Promise.all(writes)
}

/** Keeps the state as small rows, and writes only those that changed since they were last written. */
export const createRowWriter = (storage: DeviceStorage): RowWriter => {
  const unwritten = new Map<string, string | null>()
  let latest = NOTHING_SAVED
  /** The state whose generation the head in storage names. Undefined while nothing there can be trusted. */
  let committed: SavedState | undefined
  let sweptFor: string | undefined
  let isBehind = false
  let queue = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined

  const markUnwritten = (before: SavedState): void =>
    changedRows(before, latest).forEach(([key, value]) => unwritten.set(key, value))

  const writeRow = async ([key, value]: RowChange): Promise<void> => {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value))
    if (unwritten.get(key) === value) {
      unwritten.delete(key)
    }
  }

  const ensureHead = async (state: SavedState, found: string | null): Promise<void> => {
    const head = headRow(state)
    if (found !== head) {
      await storage.setItem(HEAD_KEY, head)
    }
  }

  const removeReplacedRows = async ({ generation }: SavedState): Promise<void> => {
    const { former } = storage
    if (sweptFor !== generation) {
      const formerKeys = await ownKeys(former)
      if (former && formerKeys.length > 0) {
        await former.removeItem(HEAD_KEY)
        await settleAll(formerKeys.map(key => former.removeItem(key)))
      }
      const stale = (await ownKeys(storage)).filter(
        key => key !== HEAD_KEY && !key.startsWith(generationPrefix(generation)),
      )
      await settleAll(stale.map(key => storage.removeItem(key)))
      sweptFor = generation
    }
  }

  const commit = async (state: SavedState, found: string | null): Promise<void> => {
    await ensureHead(state, found)
    committed = state
    // Replaced rows are never read, and the next write tries again.
    await removeReplacedRows(state).catch(noop)
  }

  /** The one step behind reset, restore, repair and migration. A cut at any point leaves the old state or the new. */
  const replace = async (state: SavedState, rows: RowChange[]): Promise<void> => {
    if (committed && rows.length > 0) {
      // Beside a head without a checksum, or none, the new rows would pass for the learner's own.
      await ensureHead(committed, null)
    }
    await settleAll(rows.map(writeRow))
    await commit(state, null)
  }

  const save = async (): Promise<void> => {
    const isReplacing = (): boolean => latest.generation !== committed?.generation
    const found = isReplacing() ? null : await storage.getItem(HEAD_KEY)
    if (isReplacing()) {
      await replace(latest, [...unwritten])
      return
    }
    if (found === null) {
      // A first write, or the browser has cleared the site's data under the open app.
      markUnwritten(NOTHING_SAVED)
    }
    await settleAll([commit(latest, found), ...[...unwritten].map(writeRow)])
  }

  const enqueue = (): Promise<void> => {
    const saved = queue.then(save)
    const settle = (hasFailed: boolean): void => {
      isBehind = hasFailed
      clearTimeout(timer)
      timer = hasFailed ? setTimeout(() => enqueue().catch(noop), RETRY_MS) : undefined
    }
    queue = saved.then(
      () => settle(false),
      () => settle(true),
    )
    return saved
  }

  return {
    startFrom: stored => {
      latest = stored
      committed = stored
    },

    write: state => {
      const before = latest
      const isNewGeneration = state.generation !== before.generation
      const mayWrite = committed !== undefined || state.generation !== NOTHING_SAVED.generation
      if (!mayWrite || SAVED_SLICES.every(slice => state[slice] === before[slice])) {
        return queue
      }
      latest = { ...state }
      if (isNewGeneration) {
        unwritten.clear()
      }
      markUnwritten(isNewGeneration ? NOTHING_SAVED : before)
      return enqueue()
    },

    retry: () => {
      if (isBehind) {
        enqueue().catch(noop)
      }
    },
  }
}
