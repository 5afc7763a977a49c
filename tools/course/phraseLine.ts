import { withoutPunctuation } from '../../src/models/pinyin'
import { numberedReading } from './reading'
import { check, fieldsOf } from './sourceFile'
import { TIGHT_MARK, idleMark } from './thirdTones'
import * as kinds from './typing'

export type WordUse = { segment: string; label: string | undefined; reading: string }

export type PhraseLine = {
  order: number
  hanzi: string
  pinyin: string
  english: string
  words: WordUse[]
  blankable: number[]
  tight: number[]
  patterns: string[]
}

const FIELDS = { number: kinds.code, words: kinds.chinese, pinyin: kinds.pinyin, English: kinds.english }
const OPTIONAL_FIELDS = { 'pattern ids': kinds.idList }

const PUNCTUATION = `[${Object.keys(kinds.LATIN_MARKS).join('')}]`
const WORD_BREAK = new RegExp(`(?<=${PUNCTUATION}) ?(?!$)| `)
const WORD = new RegExp(`^((?:\\p{Script=Han}|\\[\\p{Script=Han}+\\])+)(?:@([a-z0-9-]+))?(${PUNCTUATION}?)$`, 'u')

const withoutBrackets = (text: string): string => text.replace(/[[\]]/g, '')

const readWord = (source: string, token: string): { use: WordUse; marked: string } => {
  const [, marked, label, punctuation = ''] = WORD.exec(source) ?? []
  check(
    marked,
    `"${source}" must be characters with closed [brackets], then any @label, then any one of ${PUNCTUATION}`,
  )
  check(
    token === withoutPunctuation(token) + (kinds.LATIN_MARKS[punctuation] ?? ''),
    `the punctuation of "${source}" and "${token}" differs`,
  )
  const segment = withoutBrackets(marked)
  return { use: { segment, label, reading: numberedReading(segment, token) }, marked: marked + punctuation }
}

const bracketedIndexes = (marked: string): number[] =>
  [...marked.matchAll(/\[(.+?)\]/g)].flatMap(({ index, 1: inside = '' }) => {
    const start = [...withoutBrackets(marked.slice(0, index))].length
    return [...inside].map((_, offset) => start + offset)
  })

/** The words, and the indexes of those that a tight mark joins to the next. */
const splitWords = (chinese: string): { sources: string[]; tight: number[] } => {
  const groups = chinese.split(TIGHT_MARK).map(group => group.trim().split(WORD_BREAK))
  const sources = groups.flat()
  check(sources.every(Boolean), `a ${TIGHT_MARK} must stand between two words`)
  return { sources, tight: groups.slice(1).map((_, index) => groups.slice(0, index + 1).flat().length - 1) }
}

export const readPhraseLine = (text: string): PhraseLine => {
  const [number = '', chinese = '', pinyin = '', english = '', ids = ''] = fieldsOf(text, FIELDS, OPTIONAL_FIELDS)
  check(/^\d+$/.test(number), `"${number}" is not a phrase number`)
  const { sources, tight } = splitWords(chinese)
  const tokens = pinyin.split(' ')
  check(sources.length === tokens.length, `has ${sources.length} words but ${tokens.length} pinyin tokens`)
  const words = sources.map((source, index) => readWord(source, tokens[index] ?? ''))
  const marked = words.map(word => word.marked).join('')
  const blankable = bracketedIndexes(marked)
  check(/[。？！]$/.test(marked), 'must end in 。, ？ or ！')
  check(blankable.length > 0, 'needs at least one character in [brackets] for the fill-in game')
  check(!/\p{Script=Han}/u.test(english), 'the English holds Chinese characters')
  const segments = words.map(word => word.use.segment)
  const idle = idleMark({ segments, pinyin, tight })
  check(idle === undefined, `the ${TIGHT_MARK} after ${segments[idle ?? 0]} changes no tone; put a space there`)
  return {
    order: Number(number),
    hanzi: withoutBrackets(marked),
    pinyin,
    english,
    words: words.map(word => word.use),
    blankable,
    tight,
    patterns: ids ? ids.split(' ') : [],
  }
}
