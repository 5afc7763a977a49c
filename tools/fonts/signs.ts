import { readFileSync } from 'node:fs'

import type { Pack } from '../../src/models/course'

export const PACK_PATH = 'assets/content/pack.json'
const LABELS_PATH = 'src/constants/labels.json'

const CHINESE_PUNCTUATION = '，。？！、：；…'
/** These look different in a Japanese font, so they show at a glance which font drew them. */
const TELLTALE_HANZI = '直骨今画门'
const CHINESE_SIGN = /[\p{Script=Han}\u3000-\u303f\uff00-\uffef]/u

/** The distinct signs of the app's text, by the font that draws them. */
type Signs = { chinese: string[]; latin: string[] }

const stringsIn = (value: unknown): string[] => {
  if (typeof value === 'string') {
    return [value]
  }
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(stringsIn) : []
}

const distinctSigns = (texts: string[]): string[] => [...new Set(texts.join('').replaceAll('\n', ''))].sort()

/** The dictionary's traditional forms are never shown, so they are left out. */
export const signsOf = (pack: Pack, labels: unknown): Signs => {
  const mixedSigns = distinctSigns([...stringsIn(labels), ...pack.patterns.flatMap(({ form, note }) => [form, note])])
  return {
    chinese: distinctSigns([
      CHINESE_PUNCTUATION,
      TELLTALE_HANZI,
      ...pack.phrases.map(phrase => phrase.hanzi),
      ...pack.dictionary.map(entry => entry.simplified),
      ...mixedSigns.filter(sign => CHINESE_SIGN.test(sign)),
    ]),
    latin: distinctSigns([
      ...pack.units.map(unit => unit.title),
      ...pack.patterns.map(pattern => pattern.name),
      ...pack.phrases.flatMap(phrase => [phrase.pinyin, phrase.english]),
      ...pack.dictionary.flatMap(entry => entry.glosses),
      ...mixedSigns.filter(sign => !CHINESE_SIGN.test(sign)),
    ]),
  }
}

const readJson = (path: string): unknown => JSON.parse(readFileSync(path, 'utf8'))

export const readSigns = (packPath: string): Signs => signsOf(readJson(packPath) as Pack, readJson(LABELS_PATH))
