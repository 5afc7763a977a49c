import * as v from 'valibot'

import { count, isoTime } from './fields'

const unit = v.optional(v.nullable(v.object({ level: count, unit: count })), null)

/** Every setting has a default, so that what an older version saved still opens. */
export const settingsSchema = v.object({
  autoplayAudio: v.optional(v.boolean(), true),
  pinyinHint: v.optional(v.boolean(), true),
  haptics: v.optional(v.boolean(), true),
  /** A card's front holds only its sound. */
  listenFirst: v.optional(v.boolean(), false),
  /** The unit last opened, where Continue leads. */
  lastUnit: unit,
  /** Where Today takes new phrases from. */
  currentUnit: unit,
  lastBackupAt: v.optional(v.nullable(isoTime), null),
})

export type Settings = v.InferOutput<typeof settingsSchema>

export type SwitchName = { [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never }[keyof Settings]

export const DEFAULT_SETTINGS: Settings = v.getDefaults(settingsSchema)
