import noop from 'lodash/noop'

import type { DeviceStorage } from '../../services/keyValueStorage'
import { type RowChange, changedRows } from './changedRows'
import { HEAD_KEY, NOTHING_SAVED, SAVED_SLICES, type SavedState, generationPrefix, headRow } from './format'
import { putRow, removeOtherRows, settleAll } from './rowOperations'

const RETRY_MS = 10_000
const ANSWER_ROW = /\/(progress|days)\//

type RowWriter = {
  /** Says what storage holds. Until then, only a state of a new generation is written. */
  startFrom: (stored: SavedState) => void
  /** Says which generation the head names, where its rows have to be replaced. */
  startBeside: (generation: string | undefined) => void
  /** Rejects if a row could not be written. It is tried again with the next write, and on a timer. */
  write: (state: SavedState) => Promise<void>
  retry: () => void
}

/** Keeps the state as small rows, and writes only those that changed since they were last written. */
export const createRowWriter = (storage: DeviceStorage): RowWriter => {
  const unwritten = new Map<string, string | null>()
  let latest = NOTHING_SAVED
  /** The state whose rows are in use. Undefined while those in storage are damaged or out of date. */
  let committed: SavedState | undefined
  let namedByHead: string | undefined
  let sweptFor: string | undefined
  let isBehind = false
  let queue = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined

  const markUnwritten = (before: SavedState): void =>
    changedRows(before, latest).forEach(([key, value]) => unwritten.set(key, value))

  const markWritten = ([key, value]: RowChange): void => {
    if (unwritten.get(key) === value) {
      unwritten.delete(key)
    }
  }

  const commit = async (state: SavedState, storedHead?: string | null): Promise<void> => {
    const head = headRow(state)
    if (head !== storedHead) {
      await storage.setItem(HEAD_KEY, head)
    }
    committed = state
    namedByHead = state.generation
    if (sweptFor !== state.generation) {
      // Other rows are never read, so a failure can wait for the next write.
      sweptFor = await removeOtherRows(storage, state.generation).then(
        () => state.generation,
        () => undefined,
      )
    }
  }

  /** Frees the room that a failed replace took, and saves the answers given since among the rows that will be read. */
  const fallBack = async ({ generation }: SavedState, rows: RowChange[], since: RowChange[]): Promise<void> => {
    if (!(await storage.getItem(HEAD_KEY))?.includes(generation)) {
      const answers = new Map(since.filter(([key]) => ANSWER_ROW.test(key)))
      const moved = (key: string): string =>
        key.replace(generationPrefix(generation), generationPrefix(namedByHead ?? generation))
      await settleAll(rows.filter(([key]) => !answers.has(key)).map(([key]) => storage.removeItem(key)))
      await settleAll([...answers].map(([key, value]) => putRow(storage, [moved(key), value])))
    }
  }

  /** The one step behind reset, restore, repair and migration. A cut at any point leaves the old state or the new. */
  const replace = async (state: SavedState): Promise<void> => {
    const since = [...unwritten]
    const rows = changedRows(NOTHING_SAVED, state)
    if (committed && rows.length > 0) {
      // Rows beside a head that is missing, or has no checksum, would be read as progress after a cut.
      await commit(committed)
    }
    try {
      const removals = since.filter(([, value]) => value === null)
      await settleAll([...rows, ...removals].map(row => putRow(storage, row)))
    } catch (error) {
      await fallBack(state, rows, since)
      throw error
    }
    await commit(state)
    since.forEach(markWritten)
  }

  const save = async (): Promise<void> => {
    const isReplacing = (): boolean => latest.generation !== committed?.generation
    const storedHead = isReplacing() ? undefined : await storage.getItem(HEAD_KEY)
    if (isReplacing()) {
      await replace(latest)
      return
    }
    if (storedHead === null) {
      // A first write, or the browser has cleared the site's data under the open app.
      markUnwritten(NOTHING_SAVED)
    }
    await settleAll([
      commit(latest, storedHead),
      ...[...unwritten].map(row => putRow(storage, row).then(() => markWritten(row))),
    ])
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

    startBeside: generation => {
      namedByHead = generation
    },

    write: state => {
      const before = latest
      const mayWrite = committed !== undefined || state.generation !== NOTHING_SAVED.generation
      if (!mayWrite || SAVED_SLICES.every(slice => state[slice] === before[slice])) {
        return queue
      }
      latest = { ...state }
      if (state.generation === before.generation) {
        markUnwritten(before)
      } else {
        unwritten.clear()
      }
      return enqueue()
    },

    retry: () => {
      if (isBehind) {
        enqueue().catch(noop)
      }
    },
  }
}
