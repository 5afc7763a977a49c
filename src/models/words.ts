import type { DictEntry, Phrase } from './course'
import { type SpokenWord, spokenWords } from './toneChange'

export type Word = SpokenWord & {
  /** Where the word starts in the phrase's `hanzi`. */
  start: number
  /** The segment with the Chinese punctuation after it. */
  hanzi: string
  entry: DictEntry | undefined
}

export const wordsOf = (phrase: Phrase, dictionary: DictEntry[]): Word[] => {
  let end = 0
  return spokenWords(phrase).map((word, index) => {
    const start = end
    end += word.segment.length + word.punctuation.length
    return { ...word, start, hanzi: phrase.hanzi.slice(start, end), entry: dictionary[phrase.senses[index] ?? -1] }
  })
}
