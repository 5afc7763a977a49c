import memoize from 'lodash/memoize'

import type { Phrase } from '../../../models/course'

/** The share of words in common at which two translations may mean the same. */
const SAME_MEANING = 0.8

const printOf = memoize((phrase: Phrase) => ({
  sound: phrase.pinyin.toLowerCase().replace(/[ ,.?!:;']/g, ''),
  words: [...new Set(phrase.english.toLowerCase().match(/[a-z0-9']+/g))],
}))

/** Whether two phrases sound or mean the same, so that both could be right. */
export const areConfusable = (a: Phrase, b: Phrase): boolean => {
  const first = printOf(a)
  const second = printOf(b)
  const shared = first.words.filter(word => second.words.includes(word)).length
  return first.sound === second.sound || (2 * shared) / (first.words.length + second.words.length) >= SAME_MEANING
}
