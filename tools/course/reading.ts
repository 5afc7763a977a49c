import { NEUTRAL, TONE_MARKS, syllablesOf, withoutPunctuation } from '../../src/models/pinyin'
import { check } from './sourceFile'

const OWN_TONES: Record<string, number> = { 一: 1, 不: 4 }

/** A word's dictionary reading, from the pinyin it has in a phrase: 一点儿 yìdiǎnr is `yi1 dian3 r5`. */
export const numberedReading = (segment: string, token: string): string => {
  const syllables = syllablesOf(token)
  check(
    syllables.map(({ text }) => text).join('') === withoutPunctuation(token),
    `"${token}" is not pinyin with tone marks`,
  )
  check(
    syllables.every(({ text }) => (text.normalize('NFD').match(TONE_MARKS) ?? []).length <= 1),
    `"${token}" has two tone marks in a syllable; is an apostrophe missing?`,
  )
  const parts = syllables.flatMap(({ sound, tone, erhua }) => [
    { sound, tone },
    ...(erhua ? [{ sound: 'r', tone: NEUTRAL }] : []),
  ])
  const characters = [...segment]
  check(parts.length === characters.length, `"${token}" needs one syllable for each character of ${segment}`)
  const reading = parts
    .map(({ sound, tone }, index) => {
      const ownTone = tone === NEUTRAL ? tone : (OWN_TONES[characters[index] ?? ''] ?? tone)
      return `${sound.replace('ü', 'u:')}${ownTone}`
    })
    .join(' ')
  return /^\p{Lu}/u.test(token) ? reading.charAt(0).toUpperCase() + reading.slice(1) : reading
}
