import groupBy from 'lodash/groupBy'
import memoize from 'lodash/memoize'

import type { DictEntry, Pack } from '../../../src/models/course'

export type Lexicon = {
  isWord: (text: string) => boolean
  /** The English words and whole glosses of all the word's senses. */
  meaningsOf: (word: string) => Set<string>
  /** Toneless, and over every reading in the course: a tile shows no pinyin. */
  soundsOf: (character: string) => Set<string>
}

const EMPTY_WORDS = new Set(
  (
    'a an and as at be by for from in is it of on one or s sb sth that the to with etc ' +
    'abbr also bound coll eg esp fig form lit old pr surname used variant'
  ).split(' '),
)

export const keywordsOf = (english: string): string[] =>
  (english.toLowerCase().match(/[a-z]+/g) ?? []).filter(word => !EMPTY_WORDS.has(word))

const meaningsIn = (gloss: string): string[] => [...gloss.split('; '), ...keywordsOf(gloss)]

const readingsIn = ({ simplified, pinyinNumbered }: DictEntry): { character: string; sound: string }[] =>
  pinyinNumbered
    .split(' ')
    .map((syllable, index) => ({ character: simplified.charAt(index), sound: syllable.slice(0, -1).toLowerCase() }))

/** The course's own words, some of which no dictionary lists, together with the dictionary's. */
export const lexiconOf = (pack: Pack, dictionary: DictEntry[]): Lexicon => {
  const entries = groupBy([...pack.dictionary, ...dictionary], entry => entry.simplified)
  const words = new Set([...Object.keys(entries), ...pack.phrases.flatMap(phrase => phrase.segments)])
  const readings = groupBy(pack.dictionary.flatMap(readingsIn), reading => reading.character)
  return {
    isWord: text => words.has(text),
    meaningsOf: memoize(word => new Set(entries[word]?.flatMap(entry => entry.glosses.flatMap(meaningsIn)))),
    soundsOf: memoize(character => new Set(readings[character]?.map(reading => reading.sound))),
  }
}
