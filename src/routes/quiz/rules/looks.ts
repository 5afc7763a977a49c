import type { Phrase } from '../../../models/course'
import { OPTION_FIELD, type QuestionType } from '../../../models/quiz'

/** What a learner can tell of an option without understanding it. */
export type Look = {
  phrase: Phrase
  /** Its length, in steps that can be noticed. */
  size: number
  opening: string
  exclaims: boolean
  asks: boolean
  hasName: boolean
  /** The number of punctuation marks. */
  marks: number
}

/** Written lengths within a tenth of each other look the same. */
const LENGTH_STEP = 1.1
/** Punctuation and length come first, as they give an answer away to someone who understands nothing. */
const WEIGHT = { word: 1, size: 8, trait: 12, opening: 8 }

const MARKS = /[,.?!:;，。？！、：；]/g
const CAPITAL_IN_SENTENCE = /[a-z,] [A-Z][a-z]/

export const lookOf = (phrase: Phrase, type: QuestionType): Look => {
  const text = phrase[OPTION_FIELD[type]]
  const isChinese = type === 'audio'
  return {
    phrase,
    // A listener can count syllables.
    size: isChinese ? text.length : Math.round(Math.log(text.length) / Math.log(LENGTH_STEP)),
    opening: phrase.hanzi.charAt(0),
    exclaims: text.includes(isChinese ? '！' : '!'),
    asks: text.includes(isChinese ? '？' : '?'),
    hasName: type === 'meaning' ? CAPITAL_IN_SENTENCE.test(text) : !isChinese && text !== text.toLowerCase(),
    marks: text.match(MARKS)?.length ?? 0,
  }
}

const sharedWords = (a: Phrase, b: Phrase): number => a.segments.filter(word => b.segments.includes(word)).length

/** Higher for options that are harder to tell apart. Words are slow to compare, so they count only at equal size. */
export const likeness = (a: Look, b: Look): number => {
  const gap = a.size > b.size ? a.size - b.size : b.size - a.size
  return (
    (a.opening === b.opening ? WEIGHT.opening : 0) +
    (a.asks === b.asks ? WEIGHT.trait : 0) +
    (a.hasName === b.hasName ? WEIGHT.trait : 0) +
    (a.marks === b.marks ? WEIGHT.trait : 0) +
    (gap === 0 ? WEIGHT.word * sharedWords(a.phrase, b.phrase) : -WEIGHT.size * gap)
  )
}
