import { MOST_BLANKS, type Phrase, TILE_COUNT } from '../../../models/course'
import type { Score } from '../../../models/quiz'
import type { Shuffle } from '../../../models/shuffle'

const ROUND_SIZE = 10
const CHARACTERS_PER_BLANK = 4

export type Puzzle = {
  phrase: Phrase
  /** Indexes into the phrase's `hanzi`, in reading order. */
  blanks: number[]
  tiles: string[]
}

export type Round = {
  phrases: Phrase[]
  index: number
  puzzle: Puzzle | undefined
  /** For each blank, the index of the tile in it. */
  slots: (number | undefined)[]
  verdicts: boolean[]
}

export type RoundAction =
  | { type: 'place'; tile: number }
  | { type: 'lift'; slot: number }
  | { type: 'check' }
  | { type: 'next'; puzzle: Puzzle | undefined }

const drawBlanks = ({ hanzi, blankable, apart = [] }: Phrase, shuffle: Shuffle): number[] => {
  const count = Math.min(MOST_BLANKS, Math.floor(hanzi.length / CHARACTERS_PER_BLANK) + 1)
  const mayOpen = (blanks: number[]): boolean =>
    blanks.length <= count && !apart.some(set => set.every(blank => blanks.includes(blank)))
  return shuffle(blankable)
    .reduce<number[]>((blanks, blank) => (mayOpen([...blanks, blank]) ? [...blanks, blank] : blanks), [])
    .sort((a, b) => a - b)
}

/** The tiles build one right sentence: the pack's build has worked out which blanks and distractors are safe. */
export const buildPuzzle = (phrase: Phrase, shuffle: Shuffle): Puzzle => {
  const blanks = drawBlanks(phrase, shuffle)
  const distractors = shuffle([...phrase.distractors]).slice(0, TILE_COUNT - blanks.length)
  return { phrase, blanks, tiles: shuffle([...blanks.map(index => phrase.hanzi.charAt(index)), ...distractors]) }
}

export const startRound = (unitPhrases: Phrase[], shuffle: Shuffle): Round => {
  const phrases = shuffle(unitPhrases).slice(0, ROUND_SIZE)
  return { phrases, index: 0, puzzle: phrases[0] && buildPuzzle(phrases[0], shuffle), slots: [], verdicts: [] }
}

export const scoreOf = ({ verdicts }: Round): Score => ({
  correct: verdicts.filter(Boolean).length,
  total: verdicts.length,
})

export const missedIn = ({ phrases, verdicts }: Round): Phrase[] =>
  phrases.filter((_, index) => verdicts[index] === false)

export const placedIn = ({ puzzle, slots }: Round, slot: number): string | undefined => puzzle?.tiles[slots[slot] ?? -1]

/** By character, so that two of the same tile are interchangeable. */
export const isSlotRight = (round: Round, slot: number): boolean =>
  placedIn(round, slot) === round.puzzle?.phrase.hanzi[round.puzzle.blanks[slot] ?? -1]

export const firstEmptySlot = ({ puzzle, slots }: Round): number =>
  puzzle?.blanks.findIndex((_, slot) => slots[slot] === undefined) ?? -1

/** Returns the same round for an action that does not apply, such as a second Check. */
export const roundReducer = (round: Round, action: RoundAction): Round => {
  const { puzzle, slots, index, verdicts } = round
  const isChecked = verdicts.length > index
  if (action.type === 'next') {
    return isChecked ? { ...round, index: index + 1, puzzle: action.puzzle, slots: [] } : round
  }
  if (!puzzle || isChecked) {
    return round
  }
  const emptySlot = firstEmptySlot(round)
  const withSlot = (slot: number, tile: number | undefined): Round => ({
    ...round,
    slots: puzzle.blanks.map((_, other) => (other === slot ? tile : slots[other])),
  })
  switch (action.type) {
    case 'place':
      return emptySlot < 0 || slots.includes(action.tile) ? round : withSlot(emptySlot, action.tile)
    case 'lift':
      return withSlot(action.slot, undefined)
    case 'check':
      return emptySlot < 0
        ? { ...round, verdicts: [...verdicts, puzzle.blanks.every((_, slot) => isSlotRight(round, slot))] }
        : round
  }
}
