import keyBy from 'lodash/keyBy'
import * as v from 'valibot'

import { unitKeyOfId } from '../../models/courseIndex'
import type { KeyValueStorage } from '../../services/storage'
import type { ProgressState } from '../progress'
import {
  HEAD_KEY,
  KEY_PREFIX,
  PAGE_SIZE,
  type SavedState,
  type Table,
  attemptsSchema,
  headSchema,
  recordsSchema,
  roundsSchema,
  rowKey,
} from './format'

/** Undefined on a fresh install. Rejects unless every row is whole and of this format. */
export const readRows = async (storage: KeyValueStorage): Promise<SavedState | undefined> => {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX))
  if (keys.length === 0) {
    return undefined
  }
  const readRow = async <Row>(key: string, schema: v.GenericSchema<Row>): Promise<Row> =>
    v.parse(schema, JSON.parse((await storage.getItem(key)) ?? 'null'))

  const { generation, settings } = await readRow(HEAD_KEY, headSchema)
  const rowNames = (table: Table): string[] => {
    const prefix = rowKey(generation, table, '')
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length))
  }

  const readProgress = async (): Promise<ProgressState> => {
    const units = rowNames('progress').map(async unit => {
      const inThisUnit = v.pipe(
        recordsSchema,
        v.everyItem(record => unitKeyOfId(record.phraseId) === unit),
      )
      return [unit, keyBy(await readRow(rowKey(generation, 'progress', unit), inThisUnit), 'phraseId')] as const
    })
    return Object.fromEntries(await Promise.all(units))
  }

  // Read by number, and full but for the last, so that a gap fails the read and is not written over.
  const readPages = async <Entry>(table: Table, schema: v.GenericSchema<Entry[]>): Promise<Entry[]> => {
    const pages = rowNames(table).map((_, page, all) => {
      const size =
        page < all.length - 1 ? v.length<Entry[], number>(PAGE_SIZE) : v.maxLength<Entry[], number>(PAGE_SIZE)
      return readRow(rowKey(generation, table, page), v.pipe(schema, size))
    })
    return (await Promise.all(pages)).flat()
  }

  const [progress, attempts, rounds] = await Promise.all([
    readProgress(),
    readPages('attempts', attemptsSchema),
    readPages('rounds', roundsSchema),
  ])
  return { generation, settings, progress, attempts, rounds }
}
