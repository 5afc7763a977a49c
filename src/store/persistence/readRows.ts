import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'
import * as v from 'valibot'

import { recordSchema } from '../../models/boxes'
import { unitKeyOfId } from '../../models/courseIndex'
import { dayEntrySchema, monthOf } from '../../models/dayLog'
import { type LearnerData, NO_DATA, dayLogOf, progressOf } from '../../models/learnerData'
import { mergeData } from '../../models/merge'
import { packedAttemptSchema } from '../../models/packedAttempt'
import { parseJson } from '../../models/parseJson'
import { roundSchema } from '../../models/quiz'
import { HEAD_KEY, KEY_PREFIX, PAGE_SIZE, type PagedTable, type Table, checksumOf, rowKey } from './format'
import { readHead } from './readHead'

export type Rows = Map<string, string>

/** What could not be read. `name` is the row's: a unit, a month or a page. */
export type Damage = { part: Exclude<Table, 'setAside'> | 'settings' | 'head'; name?: string }

export type Reading = {
  data: LearnerData
  /** The generation that the head names, if it can be believed. */
  generation: string | undefined
  damage: Damage[]
  /** A head from 1.0.0 names none of the rows: it is damaged, or a reset was cut off. */
  mayBeReset: boolean
}

type Report = (damage: Damage, key?: string) => void

const readGeneration = (rows: Rows, generation: string, report: Report): LearnerData => {
  const namesIn = (table: Table): string[] => {
    const prefix = rowKey(generation, table, '')
    return [...rows.keys()].filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length))
  }

  const readRow = <Entry>(
    part: Damage['part'] & Table,
    name: string,
    schema: v.GenericSchema<Entry>,
    belongs?: (entry: Entry) => boolean,
  ): Entry[] => {
    const key = rowKey(generation, part, name)
    const json = parseJson(rows.get(key) ?? '')
    const all: unknown[] = Array.isArray(json) ? json : [undefined]
    const sound = all.filter((entry): entry is Entry => v.is(schema, entry) && belongs?.(entry) !== false)
    if (sound.length < all.length) {
      report({ part, name }, key)
    }
    return sound
  }

  const readPages = <Entry>(part: PagedTable, schema: v.GenericSchema<Entry>): Entry[] => {
    const names = sortBy(namesIn(part), Number)
    const pages = names.map(name => readRow(part, name, schema))
    const isInPlace = (page: Entry[], index: number): boolean =>
      names[index] === String(index) &&
      (index === pages.length - 1 ? page.length <= PAGE_SIZE : page.length === PAGE_SIZE)
    if (!pages.every(isInPlace)) {
      report({ part })
    }
    return pages.flat()
  }

  return {
    ...NO_DATA,
    progress: progressOf(
      namesIn('progress').flatMap(unit =>
        readRow('progress', unit, recordSchema, record => unitKeyOfId(record.phraseId) === unit),
      ),
    ),
    days: dayLogOf(
      namesIn('days').flatMap(month => readRow('days', month, dayEntrySchema, entry => monthOf(entry.day) === month)),
    ),
    attempts: readPages('attempts', packedAttemptSchema),
    rounds: readPages('rounds', roundSchema),
    setAside: Object.fromEntries(
      namesIn('setAside').map(name => [name, rows.get(rowKey(generation, 'setAside', name)) ?? '']),
    ),
  }
}

/** Takes everything that is whole, and sets aside each row that is not. Throws only on a newer format. */
export const readRows = (rows: Rows): Reading => {
  const damage: Damage[] = []
  const setAside: LearnerData['setAside'] = {}
  const report: Report = (found, key = '') => {
    const text = rows.get(key)
    damage.push(found)
    if (text !== undefined) {
      setAside[[found.part, found.name, checksumOf(text)].filter(Boolean).join('-')] = text
    }
  }

  const head = readHead(rows.get(HEAD_KEY))
  const keys = [...rows.keys()].filter(key => key !== HEAD_KEY)
  const found = uniq(keys.map(key => key.slice(KEY_PREFIX.length).split('/', 1).join('')))
  const mayBeReset =
    head.generation !== undefined && !head.hasChecksum && found.length > 0 && !found.includes(head.generation)
  const generation = mayBeReset ? undefined : head.generation
  if (rows.size > 0 && generation === undefined) {
    report({ part: 'head' }, HEAD_KEY)
  }
  if (rows.size > 0 && !head.areSettingsWhole) {
    report({ part: 'settings' }, generation === undefined ? undefined : HEAD_KEY)
  }

  // Without a head to say which rows are in use, all of them are.
  const [first = NO_DATA, ...others] = (generation === undefined ? found : [generation]).map(name =>
    readGeneration(rows, name, report),
  )
  const data = others.reduce(mergeData, first)
  return {
    data: { ...data, settings: head.settings, setAside: { ...data.setAside, ...setAside } },
    generation,
    damage,
    mayBeReset,
  }
}
