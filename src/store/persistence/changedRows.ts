import range from 'lodash/range'

import { FORMAT, HEAD_KEY, PAGE_SIZE, type SavedState, rowKey } from './format'

/** A null value removes the row. */
export type RowChange = [key: string, value: string | null]

export const headRow = ({ generation, settings }: SavedState): RowChange => [
  HEAD_KEY,
  JSON.stringify({ format: FORMAT, generation, settings }),
]

const changedUnits = (before: SavedState, { generation, progress }: SavedState): RowChange[] =>
  Object.keys({ ...before.progress, ...progress })
    .filter(unit => progress[unit] !== before.progress[unit])
    .map(unit => {
      const records = progress[unit]
      return [rowKey(generation, 'progress', unit), records ? JSON.stringify(Object.values(records)) : null]
    })

// Within a generation these lists only grow.
const changedPages = (table: 'attempts' | 'rounds', before: SavedState, after: SavedState): RowChange[] =>
  before[table].length === after[table].length
    ? []
    : range(Math.floor(before[table].length / PAGE_SIZE), Math.ceil(after[table].length / PAGE_SIZE)).map(page => [
        rowKey(after.generation, table, page),
        JSON.stringify(after[table].slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)),
      ])

/** The rows that differ between two states of one generation. */
export const changedRows = (before: SavedState, after: SavedState): RowChange[] => [
  ...(before.settings === after.settings ? [] : [headRow(after)]),
  ...changedUnits(before, after),
  ...changedPages('attempts', before, after),
  ...changedPages('rounds', before, after),
]
