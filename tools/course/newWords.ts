import type { DictEntry, Phrase } from '../../src/models/course'
import { wordIdOf } from '../../src/models/words'

/** `phrases` are in course order. */
export const withNewWords = (phrases: Omit<Phrase, 'newWords'>[], dictionary: DictEntry[]): Phrase[] => {
  const met = new Set<string>()
  return phrases.map(phrase => {
    const newWords = phrase.senses.flatMap((sense, index) => {
      const entry = dictionary[sense ?? -1]
      if (!entry || met.has(wordIdOf(entry))) {
        return []
      }
      met.add(wordIdOf(entry))
      return [index]
    })
    return { ...phrase, newWords }
  })
}
