import * as v from 'valibot'

import { COURSE_SIZE, type Pack } from './course'
import { type Course, indexCourse } from './courseIndex'

const list = v.custom<unknown[]>(Array.isArray)

// Every field is checked when the pack is built; doing it again here would slow each start.
const packSchema = v.object({
  units: list,
  patterns: list,
  dictionary: list,
  phrases: v.pipe(
    list,
    v.length(COURSE_SIZE),
    v.check(
      phrases => new Set(phrases.map(phrase => (phrase as { id?: string }).id).filter(Boolean)).size === COURSE_SIZE,
    ),
  ),
})

/** Undefined if the pack is corrupt. */
export const loadCourse = (pack: unknown): Course | undefined => {
  try {
    return indexCourse(v.parse(packSchema, pack) as Pack)
  } catch {
    return undefined
  }
}
