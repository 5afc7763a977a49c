import { withoutPunctuation } from '../../src/models/pinyin'
import { numberedReading } from './reading'
import { check, fieldsOf } from './sourceFile'
import { BREAK_MARK, TIGHT_MARK, idleMark } from './thirdTones'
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
  breaks: number[]
  patterns: string[]
}

const FIELDS = { number: kinds.code, words: kinds.chinese, pinyin: kinds.pinyin, English: kinds.english }
const OPTIONAL_FIELDS = { 'pattern ids': kinds.idList }

const PUNCTUATION = `[${Object.keys(kinds.LATIN_MARKS).join('')}]`
const WORD_BREAK = new RegExp(`(?<=${PUNCTUATION}) ?(?!$)| `)
const GROUP_MARK = new RegExp(`[${TIGHT_MARK}${BREAK_MARK}]`, 'g')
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

/** The words, and for each any tight mark or break after it. */
const splitWords = (chinese: string): { sources: string[]; marks: (string | undefined)[] } => {
  const between = chinese.match(GROUP_MARK) ?? []
  const groups = chinese.split(GROUP_MARK).map(group => group.trim().split(WORD_BREAK))
  groups.forEach((group, index) =>
    check(group.every(Boolean), `a ${between[index] ?? between.at(-1)} must stand between two words`),
  )
  return {
    sources: groups.flat(),
    marks: groups.flatMap((group, index) => [...group.slice(1).map(() => undefined), between[index]]),
  }
}

const indexesOf = (wanted: string, marks: (string | undefined)[]): number[] =>
  marks.flatMap((mark, index) => (mark === wanted ? [index] : []))

export const readPhraseLine = (text: string): PhraseLine => {
  const [number = '', chinese = '', pinyin = '', english = '', ids = ''] = fieldsOf(text, FIELDS, OPTIONAL_FIELDS)
  check(/^\d+$/.test(number), `"${number}" is not a phrase number`)
  const { sources, marks } = splitWords(chinese)
  const tokens = pinyin.split(' ')
  check(sources.length === tokens.length, `has ${sources.length} words but ${tokens.length} pinyin tokens`)
  const words = sources.map((source, index) => readWord(source, tokens[index] ?? ''))
  const marked = words.map(word => word.marked).join('')
  const blankable = bracketedIndexes(marked)
  check(/[。？！]$/.test(marked), 'must end in 。, ？ or ！')
  check(blankable.length > 0, 'needs at least one character in [brackets] for the fill-in game')
  check(!/\p{Script=Han}/u.test(english), 'the English holds Chinese characters')
  const segments = words.map(word => word.use.segment)
  const tight = indexesOf(TIGHT_MARK, marks)
  const breaks = indexesOf(BREAK_MARK, marks)
  const idle = idleMark({ segments, pinyin, tight, breaks })
  check(idle === undefined, `the ${marks[idle ?? 0]} after ${segments[idle ?? 0]} changes no tone; put a space there`)
  return {
    order: Number(number),
    hanzi: withoutBrackets(marked),
    pinyin,
    english,
    words: words.map(word => word.use),
    blankable,
    tight,
    breaks,
    patterns: ids ? ids.split(' ') : [],
  }
}
