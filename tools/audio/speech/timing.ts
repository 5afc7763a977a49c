import { RECIPE } from '../recipe'
import { FRAME_MS, UNIT_MS, frameAt } from '../units'
import type { Script, ScriptSyllable } from './script'

/** Where a syllable's tone sounds, in milliseconds. */
export type Span = { start: number; end: number; syllable: ScriptSyllable }

const PUNCTUATION = /[,.!?;:]/

// These must turn and rise before the voice stops, which takes longer than the model gives them.
const endsRising = ({ endsClause, tone }: ScriptSyllable): boolean => endsClause && (tone === 2 || tone === 3)

/** Each token's length in units, from the model's at the recipe's speed and at its own. */
export const tokenLengths = (
  { tokens, leadStop, syllables }: Script,
  slowed: Float32Array,
  natural: Float32Array,
): Float32Array =>
  slowed.map((length, index) => {
    const { keptAtEnd, pauseUnits, leadPauseUnits, risingEndUnits } = RECIPE.lengths
    // Shortening the ends can eat a syllable, and stretching them adds noise.
    if (index === 0 || index >= tokens.length - keptAtEnd) {
      return natural[index] ?? length
    }
    if (syllables.some(syllable => endsRising(syllable) && index === syllable.last - 1)) {
      return length + risingEndUnits
    }
    if (index === leadStop) {
      return length + leadPauseUnits
    }
    return PUNCTUATION.test(tokens.charAt(index)) ? length + pauseUnits : length
  })

export const startOf = (lengths: Float32Array, token: number): number =>
  lengths.subarray(0, Math.max(token, 0)).reduce((sum, length) => sum + length, 0) * UNIT_MS

// The model sounds each token ahead of its place.
const onsetOf = (lengths: Float32Array, token: number): number =>
  Math.max(startOf(lengths, token - 1), startOf(lengths, token) - RECIPE.span.earliestOnsetMs)

const clauseEnd = ({ last }: ScriptSyllable, lengths: Float32Array, energy: Float32Array): number => {
  const { loudPercentile, energyDrop, longestEndingMs } = RECIPE.span
  const loud = energy.toSorted()[Math.floor((energy.length - 1) * loudPercentile)] ?? 0
  const from = frameAt(startOf(lengths, last - 1))
  const limit = frameAt(startOf(lengths, last) + longestEndingMs)
  const quiet = energy.subarray(from, limit).findIndex(value => value < loud - energyDrop)
  return (quiet === -1 ? limit : from + quiet) * FRAME_MS
}

export const toneSpans = ({ syllables }: Script, lengths: Float32Array, energy: Float32Array): Span[] =>
  syllables.map((syllable, index) => {
    const next = syllable.endsClause ? undefined : syllables[index + 1]
    const start = onsetOf(lengths, syllable.voiced)
    const end = next ? onsetOf(lengths, next.first) : clauseEnd(syllable, lengths, energy)
    return { start, end: Math.max(end, start + UNIT_MS), syllable }
  })

/** When the phrase begins: at the quietest moment after a lead sentence, or else at once. */
export const phraseStart = ({ leadStop }: Script, lengths: Float32Array, energy: Float32Array): number => {
  if (leadStop === null) {
    return 0
  }
  const from = frameAt(startOf(lengths, leadStop - 1))
  const pause = energy.subarray(from, frameAt(startOf(lengths, leadStop + 1)) + 1)
  return (from + pause.indexOf(Math.min(...pause))) * FRAME_MS
}
