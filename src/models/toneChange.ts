import type { Phrase } from './course'
import { NEUTRAL, type Syllable, type Tone, syllablesOf, withoutPunctuation } from './pinyin'

/** All that settles how a phrase is said. */
export type Utterance = Pick<Phrase, 'segments' | 'pinyin' | 'tight' | 'breaks'>

export type SpokenSyllable = Syllable & {
  /** Differs from `tone` where a third tone is said as a second. */
  spokenTone: Tone
}

export type SpokenWord = {
  segment: string
  syllables: SpokenSyllable[]
  /** The ASCII punctuation after the word, or ''. */
  punctuation: string
}

// Their neutral syllable is a third tone underneath, and still raises the one before it.
const RISES_BEFORE_NEUTRAL = new Set(
  '哪里 想想 走走 等等 找找 洗洗 写写 讲讲 跑跑 比比 数数 改改 想法 打扫 小姐 可以'.split(' '),
)

const sayAlone = (segment: string, token: string): SpokenWord => {
  const syllables = syllablesOf(token).map((syllable, index, all): SpokenSyllable => {
    const next = all[index + 1]?.tone
    const rises = syllable.tone === 3 && (next === 3 || (next === NEUTRAL && RISES_BEFORE_NEUTRAL.has(segment)))
    return { ...syllable, spokenTone: rises ? 2 : syllable.tone }
  })
  return { segment, syllables, punctuation: token.slice(withoutPunctuation(token).length) }
}

const sayBefore = (word: SpokenWord, next: SpokenWord | undefined): SpokenWord => {
  const last = word.syllables.at(-1)
  if (word.punctuation || last?.spokenTone !== 3 || next?.syllables[0]?.spokenTone !== 3) {
    return word
  }
  return { ...word, syllables: [...word.syllables.slice(0, -1), { ...last, spokenTone: 2 }] }
}

/**
 * The tones that the voice says: changed inside words, then inside tight groups, then between words from the right,
 * and never across punctuation or a break.
 */
export const spokenWords = ({ segments, pinyin, tight, breaks }: Utterance): SpokenWord[] =>
  pinyin
    .split(' ')
    .map((token, index) => sayAlone(segments[index] ?? '', token))
    .map((word, index, words) => (tight?.includes(index) ? sayBefore(word, words[index + 1]) : word))
    .reduceRight<SpokenWord[]>(
      (later, word, index) => [breaks?.includes(index) ? word : sayBefore(word, later[0]), ...later],
      [],
    )
