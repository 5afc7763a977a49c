import { NEUTRAL } from '../../../models/pinyin'

export const LONGEST_QUERY = 100

/** A typed letter or character. ü is `v`. */
export type Sign = { sign: string; tone: number | undefined; endsSyllable: boolean }

/** What was typed, read both ways. Either is empty where that reading is impossible. */
export type Query = {
  signs: Sign[]
  /** The signs again, cut at each gap after a character: 虽然…但是 has two runs. */
  runs: Sign[][]
  words: string[]
}

// The last is a breve, which many keyboards give for a third tone.
const TONE_OF_MARK: Record<string, number> = { '\u0304': 1, '\u0301': 2, '\u030c': 3, '\u0300': 4, '\u0306': 3 }
const CHARACTER = /[\u3007\u3400-\u9fff]/
const APOSTROPHES = /['‘’ʼ`]/g
const MARKS = /[\u0300-\u036f]/g

export const ENGLISH_WORD = /[a-z0-9\u00c0-\u024f'’]+/gi

/** Lower case, with no accents or apostrophes. */
export const bareWord = (word: string): string =>
  word.toLowerCase().normalize('NFD').replace(MARKS, '').replace(APOSTROPHES, '')

const signsOf = (text: string): Sign[] => {
  const signs: Sign[] = []
  const isChinese = [...text.replace(/u\u0308|u:(?! )/g, 'v')].every(sign => {
    const last = signs.at(-1)
    if (/[a-z]/.test(sign) || CHARACTER.test(sign)) {
      signs.push({ sign, tone: undefined, endsSyllable: false })
    } else if (/\d/.test(sign)) {
      if (!last || last.endsSyllable || Number(sign) > NEUTRAL) {
        return false
      }
      Object.assign(last, { tone: Number(sign) || NEUTRAL, endsSyllable: true })
    } else if (last) {
      Object.assign(last, sign in TONE_OF_MARK ? { tone: TONE_OF_MARK[sign] } : { endsSyllable: true })
    }
    return true
  })
  return isChinese ? signs : []
}

const runsOf = (signs: Sign[]): Sign[][] => {
  const end = signs.findIndex(({ sign, endsSyllable }) => endsSyllable && CHARACTER.test(sign)) + 1
  return end > 0 && end < signs.length ? [signs.slice(0, end), ...runsOf(signs.slice(end))] : [signs]
}

export const readQuery = (typed: string): Query => {
  // Also makes full-width letters, digits and spaces plain.
  const text = typed.slice(0, LONGEST_QUERY).normalize('NFKD').toLowerCase().trim()
  const hasCharacters = CHARACTER.test(text)
  const hasOtherScript = /[\u0370-\u1fff\u3040-\u30ff\u{20000}-\u{3ffff}]/u.test(text)
  const signs = hasOtherScript ? [] : signsOf(text)
  return {
    signs,
    runs: runsOf(signs),
    words: hasCharacters || hasOtherScript ? [] : (bareWord(text).match(ENGLISH_WORD) ?? []),
  }
}
