import memoize from 'lodash/memoize'
import range from 'lodash/range'
import sortBy from 'lodash/sortBy'

import type { Phrase } from '../../../models/course'
import { type Course, findLevel } from '../../../models/courseIndex'
import { OPTION_COUNT, OPTION_FIELD, type QuestionType } from '../../../models/quiz'
import type { Shuffle } from '../../../models/shuffle'

/** Lengths within a tenth of each other count as equal, so that the distractors vary. */
const LENGTH_STEP = 1.1
/** With fewer look-alikes than this, the same few would come up every time. */
const SMALLEST_POOL = 12
/** The share of words in common at which two translations may mean the same. */
const SAME_MEANING = 0.8

const printOf = memoize((phrase: Phrase) => ({
  sound: phrase.pinyin.toLowerCase().replace(/[ ,.?!:;']/g, ''),
  words: new Set(phrase.english.toLowerCase().match(/[a-z0-9']+/g)),
}))

const areConfusable = (a: Phrase, b: Phrase): boolean => {
  const [first, second] = [printOf(a), printOf(b)]
  const shared = [...first.words].filter(word => second.words.has(word)).length
  return first.sound === second.sound || (2 * shared) / (first.words.size + second.words.size) >= SAME_MEANING
}

const isQuestion = ({ hanzi }: Phrase): boolean => hanzi.includes('？')
const hasPause = ({ hanzi }: Phrase): boolean => hanzi.includes('，')

/** From the closest look-alikes outward: a lone question mark or comma would give the answer away. */
const poolsFor = (answer: Phrase, course: Course): Phrase[][] => {
  const phrasesOf = (level: number): Phrase[] => findLevel(course, level)?.phrases ?? []
  const sameLevel = phrasesOf(answer.level)
  const sameMood = sameLevel.filter(phrase => isQuestion(phrase) === isQuestion(answer))
  const sameShape = sameMood.filter(phrase => hasPause(phrase) === hasPause(answer))
  const neighbours = [...phrasesOf(answer.level - 1), ...sameLevel, ...phrasesOf(answer.level + 1)]
  return [...[sameShape, sameMood].filter(pool => pool.length >= SMALLEST_POOL), sameLevel, neighbours]
}

// A listener can count syllables, so for audio only the very same length is equal.
const lengthClass = (phrase: Phrase, type: QuestionType): number => {
  const { length } = phrase[OPTION_FIELD[type]]
  return type === 'audio' ? length : Math.round(Math.log(length) / Math.log(LENGTH_STEP))
}

// The answer takes a random place in a run of neighbours by length, so it is as often the longest as the shortest.
const nearestInLength = (answer: Phrase, pool: Phrase[], type: QuestionType, shuffle: Shuffle): Phrase[] => {
  const byLength = sortBy(shuffle(pool), phrase => lengthClass(phrase, type))
  const [place = 0] = shuffle(range(OPTION_COUNT))
  const start = Math.max(0, byLength.indexOf(answer) - place)
  const options = [answer]
  ;[...byLength.slice(start), ...byLength.slice(0, start).reverse()].forEach(phrase => {
    if (options.length < OPTION_COUNT && !options.some(option => areConfusable(option, phrase))) {
      options.push(phrase)
    }
  })
  return options
}

/** The answer and three distractors that differ from it and from each other in sound and meaning, shuffled. */
export const drawOptions = (answer: Phrase, type: QuestionType, course: Course, shuffle: Shuffle): Phrase[] =>
  shuffle(
    poolsFor(answer, course).reduce<Phrase[]>(
      (options, pool) => (options.length === OPTION_COUNT ? options : nearestInLength(answer, pool, type, shuffle)),
      [],
    ),
  )
