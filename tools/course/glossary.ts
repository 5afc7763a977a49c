import { existsSync } from 'node:fs'

import type { DictEntry } from '../../src/models/course'
import type { WordUse } from './phraseLine'
import { check, fieldsOf, readEach, readLines } from './sourceFile'

/** Null for a word that is shown without a gloss. */
export type Glossary = Map<string, DictEntry | null>

const NO_ENTRY = '-'

export const glossKey = ({ segment, label, reading }: WordUse): string =>
  `${segment}${label ? `@${label}` : ''} | ${reading}`

export const glossRow = (use: WordUse, entry: DictEntry | undefined): string =>
  `${glossKey(use)} | ${entry?.traditional ?? NO_ENTRY} | ${entry?.glosses.join(' / ') ?? NO_ENTRY}`

export const readGlossary = (path: string): Glossary => {
  const glossary: Glossary = new Map()
  readEach(existsSync(path) ? readLines(path) : [], ({ text }) => {
    const [word = '', reading = '', traditional = '', glosses = ''] = fieldsOf(text, [
      'word',
      'numbered pinyin',
      'traditional',
      'glosses',
    ])
    const [segment = '', label] = word.split('@')
    const key = glossKey({ segment, label, reading })
    check(/^[A-Za-z:]+[1-5]( [a-z:]+[1-5])*$/.test(reading), `"${reading}" is not numbered pinyin`)
    check(!glossary.has(key), `repeats the row for ${key}`)
    check(!/\p{Script=Han}/u.test(glosses), 'a gloss holds Chinese characters')
    check(
      glosses === NO_ENTRY || traditional.length === segment.length,
      `"${traditional}" is not a spelling of ${segment}`,
    )
    const entry = { simplified: segment, traditional, pinyinNumbered: reading, glosses: glosses.split(' / ') }
    glossary.set(key, glosses === NO_ENTRY ? null : entry)
  })
  return glossary
}
