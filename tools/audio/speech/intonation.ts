import { NEUTRAL, type Tone } from '../../../src/models/pinyin'
import type { SpokenWord } from '../../../src/models/toneChange'
import { INTONATION, type Shape } from '../recipe'

const HALFWAY = 0.5

const asksWithMa = ({ segment, punctuation }: SpokenWord): boolean =>
  segment.endsWith('吗') && punctuation.includes('?')

const shapesOf = (word: SpokenWord, previous: SpokenWord | undefined): Shape[] => {
  const toneBefore: Tone = (previous?.punctuation === '' && previous.syllables.at(-1)?.spokenTone) || NEUTRAL
  return word.syllables.map(({ spokenTone }, index, all) => {
    const endsClause = word.punctuation !== '' && index === all.length - 1
    if (spokenTone !== NEUTRAL) {
      return (endsClause ? INTONATION.endingClause : INTONATION.withinClause)[spokenTone]
    }
    return endsClause && asksWithMa(word)
      ? INTONATION.questionParticle
      : INTONATION.neutralAfter[all[index - 1]?.spokenTone ?? toneBefore]
  })
}

/** Each syllable's three pitches. The voice drifts down in steps, so that a first tone stays level. */
export const pitchTargets = (words: SpokenWord[]): number[][] => {
  const { scale, driftSemitones, driftSteps } = INTONATION
  const shapes = words.flatMap((word, index) => shapesOf(word, words[index - 1]))
  const drift = words.some(asksWithMa) ? 0 : driftSemitones
  const steps = Math.max(shapes.length - 1, driftSteps)
  return shapes.map((shape, index) => shape.map(pitch => pitch * scale - drift * (index / steps - HALFWAY)))
}
