import type { DictEntry } from '../../src/models/course'
import type { WordUse } from './phraseLine'
import { check, fieldsOf, readRows, tryEach } from './sourceFile'
import * as kinds from './typing'

/** Null for a word that is shown without a gloss. */
export type Glossary = Map<string, DictEntry | null>

const NO_ENTRY = '-'
const FIELDS = {
  word: kinds.code,
  'numbered pinyin': kinds.code,
  traditional: kinds.traditional,
  glosses: kinds.glosses,
}

export const glossKey = ({ segment, label, reading }: WordUse): string =>
  `${segment}${label ? `@${label}` : ''} | ${reading}`

export const glossRow = (use: WordUse, entry: DictEntry | undefined): string =>
  `${glossKey(use)} | ${entry?.traditional ?? NO_ENTRY} | ${entry?.glosses.join(' / ') ?? NO_ENTRY}`

export const readGlossary = (path: string): { glossary: Glossary; faults: string[] } => {
  const glossary: Glossary = new Map()
  const { faults } = tryEach(readRows(path), ({ text }) => {
    const [word = '', reading = '', traditional = '', glosses = ''] = fieldsOf(text, FIELDS)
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
  return { glossary, faults }
}
