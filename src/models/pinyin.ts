import memoize from 'lodash/memoize'

export const NEUTRAL = 5

export type Tone = 1 | 2 | 3 | 4 | typeof NEUTRAL

export type Syllable = {
  /** As written, with any apostrophe or hyphen before it and erhua after it. */
  text: string
  /** Lower case and toneless, without erhua: `lü`, `na`. */
  sound: string
  tone: Tone
  erhua: boolean
}

const MARKED: Record<string, string> = { a: 'āáǎà', e: 'ēéěè', i: 'īíǐì', o: 'ōóǒò', u: 'ūúǔù', ü: 'ǖǘǚǜ' }
const UNMARKED = new Map(
  Object.entries(MARKED).flatMap(([vowel, marks]) =>
    [...marks].map((mark, index) => [mark, { vowel, tone: (index + 1) as Tone }] as const),
  ),
)
export const TONE_MARKS = /[\u0300\u0301\u0304\u030C]/g
const VOWEL = `[${Object.entries(MARKED).flat().join('')}]`
// An n, g or r before a vowel opens the next syllable; otherwise pinyin writes an apostrophe.
const SYLLABLE = new RegExp(
  `['-]?(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?${VOWEL}+(?:ng?(?!${VOWEL}))?(?:r(?!${VOWEL}))?`,
  'gi',
)

const readSyllable = memoize((text: string): Syllable => {
  const signs = [...text.toLowerCase().replace(/['-]/, '')]
  const letters = signs.map(sign => UNMARKED.get(sign)?.vowel ?? sign).join('')
  const tone = signs.map(sign => UNMARKED.get(sign)?.tone).find(Boolean) ?? NEUTRAL
  const erhua = letters.endsWith('r') && letters !== 'er'
  return { text, sound: erhua ? letters.slice(0, -1) : letters, tone, erhua }
})

export const syllablesOf = (pinyin: string): Syllable[] => (pinyin.match(SYLLABLE) ?? []).map(readSyllable)

export const withoutPunctuation = (token: string): string => token.replace(/[,.?!:;]+$/, '')

/** A syllable with this tone's mark in place of any that it has. */
export const withTone = (syllable: string, tone: number): string =>
  syllable
    .normalize('NFD')
    .replace(TONE_MARKS, '')
    .normalize('NFC')
    .replace(/[ae]|o(?=u)|[iouü](?=[^aeiouü]*$)/i, vowel => {
      const marked = MARKED[vowel.toLowerCase()]?.[tone - 1] ?? vowel
      return vowel === vowel.toLowerCase() ? marked : marked.toUpperCase()
    })

/** `nu:3 er2` becomes `nǚ'ér`. */
export const fromNumbered = (numbered: string): string =>
  numbered
    .split(' ')
    .map((syllable, index) => {
      const sound = syllable.slice(0, -1).replace('u:', 'ü')
      return (index > 0 && /^[aeo]/.test(sound) ? "'" : '') + withTone(sound, Number(syllable.slice(-1)))
    })
    .join('')
