import mapValues from 'lodash/mapValues'
import * as v from 'valibot'

import { parseJson } from '../../models/parseJson'
import { type Settings, settingsSchema } from '../../models/settings'
import { FORMAT, checksumOf } from './format'

type Head = {
  /** Undefined if the head is missing, or does not say it beyond doubt. */
  generation: string | undefined
  /** False for a head from version 1.0.0, which has none. */
  hasChecksum: boolean
  settings: Settings
  areSettingsWhole: boolean
}

const objectSchema = v.record(v.string(), v.unknown())

/** Takes what it can from the head. Throws if a newer version wrote it. */
export const readHead = (text: string | undefined): Head => {
  const json = parseJson(text ?? '')
  const { format, generation, checksum, settings } = v.is(objectSchema, json) ? json : ({} as Record<string, unknown>)
  if (typeof format === 'number' && format > FORMAT) {
    throw new Error(`Format ${format} is newer than this version's`)
  }
  const hasChecksum = checksum !== undefined
  const isSound =
    format === FORMAT && typeof generation === 'string' && (!hasChecksum || checksum === checksumOf(generation))
  const saved = v.is(objectSchema, settings) ? settings : {}
  const eachAlone = mapValues(settingsSchema.entries, (schema, name) =>
    v.is(schema, saved[name]) ? saved[name] : undefined,
  )
  return {
    generation: isSound ? generation : undefined,
    hasChecksum,
    settings: v.parse(settingsSchema, eachAlone),
    areSettingsWhole: v.is(settingsSchema, settings),
  }
}
