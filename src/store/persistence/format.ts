import memoize from 'lodash/memoize'
import { NIL, v5 as uuidOf } from 'uuid'

import { type LearnerData, NO_DATA } from '../../models/learnerData'

export const FORMAT = 1
export const PAGE_SIZE = 100
export const KEY_PREFIX = 'hsk-phrases/'
export const HEAD_KEY = `${KEY_PREFIX}head`

/** The generation names the set of rows in use, so that one write of the head replaces them all. */
export type SavedState = LearnerData & { generation: string }

export const NOTHING_SAVED: SavedState = { ...NO_DATA, generation: NIL }

export const SAVED_SLICES = Object.keys(NOTHING_SAVED) as (keyof SavedState)[]

export type Table = Exclude<keyof LearnerData, 'settings'>

export const PAGED_TABLES = ['attempts', 'rounds'] as const

export type PagedTable = (typeof PAGED_TABLES)[number]

export const generationPrefix = (generation: string): string => `${KEY_PREFIX}${generation}/`

export const rowKey = (generation: string, table: Table, name: string | number): string =>
  `${generationPrefix(generation)}${table}/${name}`

export const checksumOf = (text: string): string => uuidOf(text, NIL)

const generationChecksum = memoize(checksumOf)

export const headRow = ({ generation, settings }: SavedState): string =>
  JSON.stringify({ format: FORMAT, generation, checksum: generationChecksum(generation), settings })
