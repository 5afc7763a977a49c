import sumBy from 'lodash/sumBy'

import type { WrittenWord } from '../../models/words'

const BALANCE_STEP = 8

export const endsClause = ({ hanzi, segment }: WrittenWord): boolean => hanzi.length > segment.length

export const clausesOf = <Word extends WrittenWord>(words: Word[]): Word[][] => {
  const clauses: Word[][] = [[]]
  words.forEach((word, index) => {
    clauses.at(-1)?.push(word)
    if (endsClause(word) && index < words.length - 1) {
      clauses.push([])
    }
  })
  return clauses
}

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
export const evenLines = <Item>(items: Item[], widthOf: (item: Item) => number, room: number): Item[][] => {
  const fewest = fill(items, widthOf, room)
  for (let width = sumBy(items, widthOf) / fewest.length; width < room; width += BALANCE_STEP) {
    const lines = fill(items, widthOf, width)
    if (lines.length === fewest.length) {
      return lines
    }
  }
  return fewest
}

/** Breaks at punctuation where it can, otherwise between words, and never inside one. */
export const breakLines = <Word extends WrittenWord>(
  words: Word[],
  widthOf: (word: Word) => number,
  room: number,
): Word[][] =>
  evenLines(clausesOf(words), clause => sumBy(clause, widthOf), room).flatMap(line =>
    evenLines(line.flat(), widthOf, room),
  )
