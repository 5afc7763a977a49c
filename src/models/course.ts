/* eslint-disable no-magic-numbers */
export const LEVELS = [1, 2, 3, 4, 5, 6] as const
/* eslint-enable no-magic-numbers */
export const PHRASES_PER_UNIT = 20
export const COURSE_SIZE = 1500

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
  /** For each segment, its index in the pack's dictionary. */
  senses: (number | null)[]
}

export type DictEntry = {
  simplified: string
  traditional: string
  pinyinNumbered: string
  glosses: string[]
}

export type Pack = { units: Unit[]; phrases: Phrase[]; dictionary: DictEntry[] }

const ORDER_DIGITS = 4

export const phraseIdOf = (level: number, order: number): string =>
  `h${level}-${String(order).padStart(ORDER_DIGITS, '0')}`

export const unitOfOrder = (order: number): number => Math.ceil(order / PHRASES_PER_UNIT)
