import { LEVELS, type Pattern } from '../../src/models/course'
import { check, fieldsOf, readEach, readRows } from './sourceFile'
import * as kinds from './typing'

/** By id, in the file's order. */
type Patterns = Map<string, Pattern>

const FIELDS = { id: kinds.code, level: kinds.code, form: kinds.chinese, name: kinds.english, note: kinds.english }
const MOST_PER_PHRASE = 2

export const readPatterns = (path: string): Patterns => {
  const patterns: Patterns = new Map()
  readEach(readRows(path), ({ text }) => {
    const [id = '', level = '', form = '', name = '', note = ''] = fieldsOf(text, FIELDS)
    check(/^[a-z][a-z0-9-]*$/.test(id), `"${id}" is not an id of small letters, digits and hyphens`)
    check(!patterns.has(id), `repeats the id ${id}`)
    check(LEVELS.map(String).includes(level), `"${level}" is not a level from 1 to ${LEVELS.length}`)
    check(!/\p{Script=Han}/u.test(name), 'the name holds Chinese characters')
    patterns.set(id, { id, level: Number(level), form, name, note })
  })
  return patterns
}

/** Fails unless a phrase of this level may name these patterns. */
export const checkPatternIds = (ids: string[], level: number, patterns: Patterns): void => {
  check(ids.length <= MOST_PER_PHRASE, `names ${ids.length} patterns; keep the ${MOST_PER_PHRASE} that it shows best`)
  ids.forEach((id, index) => {
    const pattern = patterns.get(id)
    check(pattern, `"${id}" is not an id in patterns.txt`)
    check(pattern.level <= level, `the pattern ${id} is HSK ${pattern.level}, above this phrase's level`)
    check(ids.indexOf(id) === index, `names the pattern ${id} twice`)
  })
}
