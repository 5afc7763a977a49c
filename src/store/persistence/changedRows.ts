import range from 'lodash/range'

import { PAGED_TABLES, PAGE_SIZE, type PagedTable, type SavedState, rowKey } from './format'

/** A null value removes the row. */
export type RowChange = [key: string, value: string | null]

const changedNames = <Row>(before: Record<string, Row>, after: Record<string, Row>): string[] =>
  before === after
    ? []
    : [
        ...Object.keys(after).filter(name => before[name] !== after[name]),
        ...Object.keys(before).filter(name => !(name in after)),
      ]

const changedGroups = (table: 'progress' | 'days', before: SavedState, after: SavedState): RowChange[] =>
  changedNames<object>(before[table], after[table]).map(name => {
    const group = after[table][name]
    return [rowKey(after.generation, table, name), group ? JSON.stringify(Object.values(group)) : null]
  })

const changedPages = (table: PagedTable, before: SavedState, after: SavedState): RowChange[] => {
  const length = before[table] === after[table] ? 0 : Math.max(before[table].length, after[table].length)
  return range(Math.ceil(length / PAGE_SIZE)).flatMap((page): RowChange[] => {
    const pageOf = (state: SavedState): object[] => state[table].slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)
    const [was, is] = [pageOf(before), pageOf(after)]
    const isSame = was.length === is.length && is.every((entry, index) => entry === was[index])
    return isSame ? [] : [[rowKey(after.generation, table, page), is.length > 0 ? JSON.stringify(is) : null]]
  })
}

export const changedAnswerRows = (before: SavedState, after: SavedState): RowChange[] => [
  ...changedGroups('progress', before, after),
  ...changedGroups('days', before, after),
]

/** The rows of `after`, its head aside, that differ from `before`. */
export const changedRows = (before: SavedState, after: SavedState): RowChange[] => [
  ...changedAnswerRows(before, after),
  ...PAGED_TABLES.flatMap(table => changedPages(table, before, after)),
  ...changedNames(before.setAside, after.setAside).map((name): RowChange => [
    rowKey(after.generation, 'setAside', name),
    after.setAside[name] ?? null,
  ]),
]
