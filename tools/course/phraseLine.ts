import { withoutPunctuation } from '../../src/models/pinyin'
import { numberedReading } from './reading'
import { check, fieldsOf } from './sourceFile'

export type WordUse = { segment: string; label: string | undefined; reading: string }

export type PhraseLine = {
  order: number
  hanzi: string
  pinyin: string
  english: string
  words: WordUse[]
  blankable: number[]
}

const PINYIN_PUNCTUATION: Record<string, string> = {
  '，': ',',
  '、': ',',
  '。': '.',
  '？': '?',
  '！': '!',
  '：': ':',
  '；': ';',
}
const PUNCTUATION = `[${Object.keys(PINYIN_PUNCTUATION).join('')}]`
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
    token === withoutPunctuation(token) + (PINYIN_PUNCTUATION[punctuation] ?? ''),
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

export const readPhraseLine = (text: string): PhraseLine => {
  const [number = '', chinese = '', pinyin = '', english = ''] = fieldsOf(text, [
    'number',
    'words',
    'pinyin',
    'English',
  ])
  check(/^\d+$/.test(number), `"${number}" is not a phrase number`)
  const [sources, tokens] = [chinese.split(WORD_BREAK), pinyin.split(' ')]
  check(sources.length === tokens.length, `has ${sources.length} words but ${tokens.length} pinyin tokens`)
  const words = sources.map((source, index) => readWord(source, tokens[index] ?? ''))
  const marked = words.map(word => word.marked).join('')
  const blankable = bracketedIndexes(marked)
  check(/[。？！]$/.test(marked), 'must end in 。, ？ or ！')
  check(blankable.length > 0, 'needs at least one character in [brackets] for the fill-in game')
  check(!/\p{Script=Han}/u.test(english), 'the English holds Chinese characters')
  return {
    order: Number(number),
    hanzi: withoutBrackets(marked),
    pinyin,
    english,
    words: words.map(word => word.use),
    blankable,
  }
}
