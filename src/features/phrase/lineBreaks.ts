import sumBy from 'lodash/sumBy'

import type { Piece } from '../../components/text/marked'
import type { WrittenWord } from '../../models/words'

const BALANCE_STEP = 8
/** These lean on the word before them, and would look lost at the start of a line. */
const LEANING = new Set('的地得了着过吗呢吧啊个到里')
/** A number or a pointer, which its measure word follows. */
const COUNTS = /^[一二两三四五六七八九十百千万几半这那哪每]+$/
/** Left at the end of a line, it would be cut off from what it denies. */
const NEGATION = '没'

export const endsClause = ({ hanzi, segment }: WrittenWord): boolean => hanzi.length > segment.length

const splitBefore = <Word>(words: Word[], startsGroup: (word: Word, previous: Word) => boolean): Word[][] => {
  const groups: Word[][] = []
  words.forEach((word, index) => {
    if (index === 0 || startsGroup(word, words[index - 1] as Word)) {
      groups.push([])
    }
    groups.at(-1)?.push(word)
  })
  return groups
}

const unbreakable = <Word extends WrittenWord>(words: Word[]): Word[][] =>
  splitBefore(
    words,
    ({ segment }, previous) =>
      !LEANING.has(segment) && previous.hanzi !== NEGATION && !(segment.length === 1 && COUNTS.test(previous.hanzi)),
  )

const clausesOf = <Word extends WrittenWord>(words: Word[]): Word[][] =>
  splitBefore(words, (_, previous) => endsClause(previous))

/** A phrase's clauses, each in the pieces that a line may break between. */
export const piecesOf = (words: WrittenWord[]): Piece[][] =>
  clausesOf(words).map(clause =>
    unbreakable(clause).map(group => ({ start: group[0]?.start ?? 0, hanzi: group.map(word => word.hanzi).join('') })),
  )

const fill = <Item>(items: Item[], widthOf: (item: Item) => number, room: number): Item[][] => {
  const lines: Item[][] = []
  let used = Infinity
  items.forEach(item => {
    used += widthOf(item)
    if (used > room) {
      lines.push([])
      used = widthOf(item)
    }
    lines.at(-1)?.push(item)
  })
  return lines
}

/** As few lines as fit, of about one length, so that no word is left alone on the last. */
const evenLines = <Item>(items: Item[], widthOf: (item: Item) => number, room: number): Item[][] => {
  const fewest = fill(items, widthOf, room)
  for (let width = sumBy(items, widthOf) / fewest.length; width < room; width += BALANCE_STEP) {
    const lines = fill(items, widthOf, width)
    if (lines.length === fewest.length) {
      return lines
    }
  }
  return fewest
}

type Breaker = <Word extends WrittenWord>(words: Word[], widthOf: (word: Word) => number, room: number) => Word[][]

/** The fewest lines, with no regard to clauses. */
export const breakBetweenWords: Breaker = (words, widthOf, room) =>
  evenLines(unbreakable(words), group => sumBy(group, widthOf), room).map(line => line.flat())

/** Breaks at punctuation where it can, otherwise between words, and never inside one. */
export const breakLines: Breaker = (words, widthOf, room) =>
  evenLines(clausesOf(words), clause => sumBy(clause, widthOf), room).flatMap(line =>
    breakBetweenWords(line.flat(), widthOf, room),
  )
