import type { DictEntry, Phrase } from './course'
import { type SpokenWord, spokenWords } from './toneChange'

export type WrittenWord = {
  segment: string
  /** Where the word starts in the phrase's `hanzi`. */
  start: number
  /** The segment with the Chinese punctuation after it. */
  hanzi: string
}

export type Word = SpokenWord & WrittenWord & { entry: DictEntry | undefined }

/** The same for every sense of a word and in every build of the pack: `还-huan2`, `女儿-nv3-er2`. */
export const wordIdOf = ({ simplified, pinyinNumbered }: DictEntry): string =>
  [simplified, ...pinyinNumbered.toLowerCase().replaceAll('u:', 'v').split(' ')].join('-')

export const writtenWords = ({ hanzi, segments }: Phrase): WrittenWord[] => {
  let end = 0
  return segments.map((segment, index) => {
    const start = end
    const next = segments[index + 1]
    end = next === undefined ? hanzi.length : hanzi.indexOf(next, start + segment.length)
    return { segment, start, hanzi: hanzi.slice(start, end) }
  })
}

export const wordsOf = (phrase: Phrase, dictionary: DictEntry[]): Word[] => {
  const written = writtenWords(phrase)
  return spokenWords(phrase).map((spoken, index) => ({
    ...(written[index] as WrittenWord),
    ...spoken,
    entry: dictionary[phrase.senses[index] ?? -1],
  }))
}
