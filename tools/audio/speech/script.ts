import { type Tone, withoutPunctuation } from '../../../src/models/pinyin'
import { type SpokenWord, type Utterance, spokenWords } from '../../../src/models/toneChange'
import { LEAD } from '../recipe'
import { pitchTargets } from './intonation'
import { spell } from './phonemes'

/** `first`, `voiced` and `last` are indexes into the script's tokens. */
export type ScriptSyllable = {
  first: number
  voiced: number
  last: number
  tone: Tone
  endsClause: boolean
  /** The three pitches, in semitones. */
  targets: number[]
}

/** All that the voice is told about a phrase. */
export type Script = {
  /** The syllables with their spoken tones, for people: `ni2hao3!` */
  says: string
  /** One character a token. */
  tokens: string
  /** The index of the lead sentence's full stop, in a phrase that has one. */
  leadStop: number | null
  /** The phrase's own, without the lead sentence's. */
  syllables: ScriptSyllable[]
}

type Spelt = { tokens: string; syllables: Omit<ScriptSyllable, 'targets'>[] }

/** The model's token 0, which stands at both ends. */
const EDGE = '$'

const spellAfter = (opening: string, words: SpokenWord[]): Spelt => {
  let tokens = opening
  const syllables: Spelt['syllables'] = []
  for (const word of words) {
    tokens += tokens === EDGE ? '' : ' '
    for (const syllable of word.syllables) {
      const { phonemes, voiceless } = spell(syllable)
      const first = tokens.length
      tokens += phonemes
      const endsClause = word.punctuation !== '' && syllable === word.syllables.at(-1)
      syllables.push({
        first,
        voiced: first + voiceless,
        last: tokens.length - 1,
        tone: syllable.spokenTone,
        endsClause,
      })
    }
    tokens += word.punctuation
  }
  return { tokens, syllables }
}

// The pinyin reader passes over what has no vowel, such as the ǹg of 嗯, and the voice would leave it out.
const checkAllRead = (words: SpokenWord[], pinyin: string): void =>
  pinyin.split(' ').forEach((token, index) => {
    const read = words[index]?.syllables.map(({ text }) => text).join('')
    if (!read || read !== withoutPunctuation(token)) {
      throw new Error(`the voice cannot spell "${token}"`)
    }
  })

const numbered = ({ syllables, punctuation }: SpokenWord): string =>
  syllables.map(({ sound, erhua, spokenTone }) => `${sound}${erhua ? 'r' : ''}${spokenTone}`).join('') + punctuation

export const scriptOf = (phrase: Utterance): Script => {
  const words = spokenWords(phrase)
  checkAllRead(words, phrase.pinyin)
  const targets = pitchTargets(words)
  const lead = targets.length <= LEAD.upToSyllables ? spellAfter(EDGE, spokenWords(LEAD)).tokens : null
  const { tokens, syllables } = spellAfter(lead ?? EDGE, words)
  return {
    says: words.map(numbered).join(' '),
    tokens: tokens + EDGE,
    leadStop: lead === null ? null : lead.length - 1,
    syllables: syllables.map((syllable, index) => ({ ...syllable, targets: targets[index] ?? [] })),
  }
}
