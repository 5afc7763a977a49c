/* eslint-disable no-magic-numbers */
export const LEVELS = [1, 2, 3, 4, 5, 6] as const
/* eslint-enable no-magic-numbers */
export const PHRASES_PER_UNIT = 20
export const COURSE_SIZE = 1500
export const TILE_COUNT = 6
export const MOST_BLANKS = 3

export type UnitRef = { level: number; unit: number }

export type Unit = UnitRef & { title: string }

export type Phrase = UnitRef & {
  id: string
  order: number
  hanzi: string
  /** One token per segment, with the punctuation that follows it. */
  pinyin: string
  english: string
  segments: string[]
  audioFile: string
  /** Indexes into `hanzi`. */
  blankable: number[]
  /** Characters of the level that make no second right answer, whichever blanks are open. */
  distractors: string
  /** Sets of blanks that are never all open at once, as their own tiles could be placed another way. */
  apart?: number[][]
  /** For each segment, its index in the pack's dictionary. */
  senses: (number | null)[]
  /** Indexes of the segments whose word the course first uses here: glossed words only, each once. */
  newWords: number[]
  /** Indexes of the segments that form a tight group with the next one, for the change of third tones. */
  tight?: number[]
  /** Indexes of the segments that end a group of words, and so keep a third tone before another. */
  breaks?: number[]
  /** The ids of the one or two patterns that the phrase shows best. */
  patterns?: string[]
}

export type Pattern = {
  id: string
  level: number
  /** `如果……就……`, or `A 比 B + adjective`. */
  form: string
  /** A few English words, with no Chinese: `if … then`. */
  name: string
  /** One sentence, which may quote characters. */
  note: string
}

export type DictEntry = {
  simplified: string
  traditional: string
  pinyinNumbered: string
  glosses: string[]
}

export type Pack = { units: Unit[]; phrases: Phrase[]; patterns: Pattern[]; dictionary: DictEntry[] }

const ORDER_DIGITS = 4

export const phraseIdOf = (level: number, order: number): string =>
  `h${level}-${String(order).padStart(ORDER_DIGITS, '0')}`

export const unitOfOrder = (order: number): number => Math.ceil(order / PHRASES_PER_UNIT)
