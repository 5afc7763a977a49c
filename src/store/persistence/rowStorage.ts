import noop from 'lodash/noop'

import type { KeyValueStorage } from '../../services/storage'
import { type RowChange, changedRows, headRow } from './changedRows'
import { HEAD_KEY, KEY_PREFIX, NOTHING_SAVED, type SavedState, generationPrefix, rowKey } from './format'
import { readRows } from './readRows'

type RowStorage = {
  read: () => Promise<SavedState | undefined>
  write: (state: SavedState) => Promise<void>
}

/** Keeps the state as small rows, and writes only those that changed since they were last written. */
export const createRowStorage = (storage: KeyValueStorage): RowStorage => {
  // A row leaves this only once it is written, so the next write makes a failed one good.
  const unwritten = new Map<string, string | null>()
  let latest = NOTHING_SAVED
  let hasRead = false
  let hasHead = false
  let sweptFor: string | undefined
  let queue = Promise.resolve()

  const removeOtherGenerations = async (generation: string): Promise<void> => {
    const isStale = (key: string): boolean =>
      key.startsWith(KEY_PREFIX) && key !== HEAD_KEY && !key.startsWith(generationPrefix(generation))
    await Promise.all((await storage.getAllKeys()).filter(isStale).map(key => storage.removeItem(key)))
  }

  const writeRow = async ([key, value]: RowChange): Promise<void> => {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value))
    if (unwritten.get(key) === value) {
      unwritten.delete(key)
    }
  }

  // The head goes first: it names the generation, so it alone commits a reset.
  const drain = async (): Promise<void> => {
    const head = unwritten.get(HEAD_KEY)
    // Boxes before history, so that a page too large for a full store does not hold them back.
    const rows = [...unwritten]
    const first = rows.find(([key]) => key.startsWith(rowKey(latest.generation, 'progress', ''))) ?? rows[0]
    if (head) {
      await writeRow([HEAD_KEY, head])
    } else if (sweptFor !== latest.generation) {
      sweptFor = latest.generation
      // Stale rows are never read, and the next start tries again.
      await removeOtherGenerations(sweptFor).catch(noop)
    } else if (first) {
      await writeRow(first)
    } else {
      return
    }
    await drain()
  }

  return {
    read: async () => {
      const saved = await readRows(storage)
      latest = saved ?? NOTHING_SAVED
      hasRead = true
      hasHead = saved !== undefined
      return saved
    },

    write: state => {
      const isReset = state.generation !== latest.generation
      // After a failed read, only the learner's own erase may touch what is saved.
      if (!hasRead && !isReset) {
        return queue
      }
      const changes = changedRows(isReset ? NOTHING_SAVED : latest, state)
      if (isReset) {
        unwritten.clear()
      }
      if (isReset || (!hasHead && changes.length > 0)) {
        changes.push(headRow(state))
        hasRead = true
        hasHead = true
      }
      changes.forEach(([key, value]) => unwritten.set(key, value))
      latest = { ...state }
      const written = unwritten.size > 0 ? queue.then(drain) : queue
      queue = written.catch(noop)
      return written
    },
  }
}
