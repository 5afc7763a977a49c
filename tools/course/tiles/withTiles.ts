import groupBy from 'lodash/groupBy'
import mapValues from 'lodash/mapValues'
import sortBy from 'lodash/sortBy'
import { createHash } from 'node:crypto'

import { type DictEntry, type Pack, type Phrase, TILE_COUNT } from '../../../src/models/course'
import { check } from '../sourceFile'
import { findApart } from './apart'
import { distractorJudge } from './distractors'
import { type Lexicon, lexiconOf } from './lexicon'
import { textOf } from './spelling'

/** Enough for puzzles to vary. To list what is barred instead would take half a megabyte. */
const DISTRACTOR_COUNT = 10

const hashOf = (text: string): number => createHash('sha256').update(text).digest().readUInt32BE()

const chooseDistractors = (phrase: Phrase, characters: string[], lexicon: Lexicon): string => {
  const allows = distractorJudge(phrase, lexicon)
  // Each phrase has an order of its own, which a correction to another phrase hardly disturbs.
  const chosen = sortBy(characters, character => hashOf(phrase.id + character)).reduce<string[]>(
    (taken, character) => (taken.length < DISTRACTOR_COUNT && allows(character, taken) ? [...taken, character] : taken),
    [],
  )
  check(
    chosen.length >= TILE_COUNT - 1,
    `${phrase.id}: only ${chosen.length} characters of its level are safe as distractors; bracket fewer of its own`,
  )
  return chosen.join('')
}

/** Gives each phrase what the fill-in game needs to deal puzzles with one right answer. */
export const withTiles = (pack: Pack, dictionary: DictEntry[]): Pack => {
  const lexicon = lexiconOf(pack, dictionary)
  const characters = mapValues(
    groupBy(pack.phrases, phrase => phrase.level),
    phrases => [...new Set(phrases.map(({ hanzi, blankable }) => textOf(hanzi, blankable)).join(''))],
  )
  const phrases = pack.phrases.map(phrase => {
    const apart = findApart(phrase, lexicon)
    const distractors = chooseDistractors(phrase, characters[phrase.level] ?? [], lexicon)
    return { ...phrase, distractors, ...(apart.length > 0 && { apart }) }
  })
  return { ...pack, phrases }
}
