import noop from 'lodash/noop'
import { v4 as uuid } from 'uuid'

import type { DeviceStorage } from '../../services/keyValueStorage'
import { changedAnswerRows, changedRows } from './changedRows'
import {
  HEAD_KEY,
  NOTHING_SAVED,
  PAGED_TABLES,
  type PagedTable,
  SAVED_SLICES,
  type SavedState,
  headRow,
  rowKey,
} from './format'
import { appendToPages, putRow, removeGeneration, removeOtherRows, settleAll } from './rowOperations'

const RETRY_MS = 10_000

type RowWriter = {
  /** Says what storage holds. Until then, only a state of a new generation is written. */
  startFrom: (stored: SavedState) => void
  /** Names the stored generation, if there is one to believe. It takes the learner's work while a replace fails. */
  startBeside: (generation: string | undefined) => void
  /** Rejects if a row could not be written. It is tried again with the next write, and on a timer. */
  write: (state: SavedState) => Promise<void>
  retry: () => void
}

/** Keeps the state as small rows, and writes only those that changed since they were last written. */
export const createRowWriter = (storage: DeviceStorage): RowWriter => {
  /** The generation that a restart would read. Without a head it reads them all, so any will do. */
  let inUse = { generation: uuid(), hasHead: false }
  /** Rows that the generation in use lacks. */
  const unwritten = new Map<string, string | null>()
  /** Quizzes and rounds that it lacks while a replace waits, whose pages may be cut elsewhere. */
  const unpaged = new Set<[table: PagedTable, entry: object]>()
  let latest = NOTHING_SAVED
  /** The state that the head stands for. Undefined while the rows in storage are damaged or out of date. */
  let committed: SavedState | undefined
  let sweptFor: string | undefined
  let isBehind = false
  let queue = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined

  const markUnwritten = (before: SavedState): void => {
    const { generation } = inUse
    const isInPlace = latest.generation === generation
    const rows = isInPlace ? changedRows(before, latest) : changedAnswerRows(before, { ...latest, generation })
    rows.forEach(([key, value]) => unwritten.set(key, value))
    if (!isInPlace) {
      PAGED_TABLES.forEach(table => latest[table].slice(before[table].length).forEach(end => unpaged.add([table, end])))
    }
  }

  const putUnwritten = (): Promise<void>[] =>
    [...unwritten].map(async ([key, value]) => {
      await putRow(storage, [key, value])
      if (unwritten.get(key) === value) {
        unwritten.delete(key)
      }
    })

  const appendUnpaged = async (): Promise<void> => {
    const [next] = unpaged
    // A page that is still to be written would overwrite what is added to it.
    if (next && unwritten.size === 0) {
      await appendToPages(storage, inUse.generation, ...next)
      unpaged.delete(next)
      await appendUnpaged()
    }
  }

  const commit = async (state: SavedState, storedHead?: string | null): Promise<void> => {
    const head = headRow(state)
    if (head !== storedHead) {
      await storage.setItem(HEAD_KEY, head)
    }
    committed = state
    if (inUse.generation !== state.generation) {
      inUse = { generation: state.generation, hasHead: true }
      unwritten.clear()
      unpaged.clear()
      if (latest.generation === state.generation) {
        markUnwritten(state)
      }
    }
    if (sweptFor !== state.generation) {
      // Other rows are never read, so a failure can wait for the next write.
      sweptFor = await removeOtherRows(storage, state.generation).then(
        () => state.generation,
        () => undefined,
      )
    }
  }

  /** Saves the learner's work since a failed replace among the rows in use. */
  const fallBack = async (): Promise<void> => {
    const { generation, hasHead } = inUse
    // First, as an answer or a setting may overwrite the damaged row.
    await Promise.allSettled(
      Object.entries(latest.setAside)
        .filter(([name]) => !PAGED_TABLES.some(table => name.startsWith(table)))
        .map(([name, text]) => storage.setItem(rowKey(generation, 'setAside', name), text)),
    )
    await Promise.allSettled([
      ...putUnwritten(),
      hasHead && storage.setItem(HEAD_KEY, headRow({ ...latest, generation })),
    ])
    await appendUnpaged()
  }

  /** The one step behind reset, restore, repair and migration. A cut at any point leaves the old state or the new. */
  const replace = async (state: SavedState): Promise<void> => {
    const rows = changedRows(NOTHING_SAVED, state)
    try {
      if (committed && rows.length > 0) {
        // Rows beside a head that is missing, or has no checksum, would be read as progress after a cut.
        await commit(committed)
      }
      await settleAll(rows.map(row => putRow(storage, row)))
      // An earlier try may have left a row that Undo has since emptied.
      await removeGeneration(storage, state.generation, rows)
      await commit(state)
    } catch (error) {
      // A write that reports a failure may have gone through.
      if (!(await storage.getItem(HEAD_KEY))?.includes(state.generation)) {
        await removeGeneration(storage, state.generation)
        await fallBack()
      }
      throw error
    }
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
    await settleAll([commit(latest, storedHead), ...putUnwritten()])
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
      inUse = { generation: stored.generation, hasHead: true }
    },

    startBeside: generation => {
      inUse = generation === undefined ? inUse : { generation, hasHead: true }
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
