import memoize from 'lodash/memoize'

import type { DictEntry, Phrase } from '../../../models/course'
import { type Course, findLevel } from '../../../models/courseIndex'
import type { Shuffle } from '../../../models/shuffle'
import { wordsOf } from '../../../models/words'

/** Characters that the English cannot tell apart. */
const INTERCHANGEABLE = (
  '他她它 的得地 你您 二两俩 我咱 儿里 边面 块元 号日天 不没别 能会可 想要 吗吧呢啊呀 很真太挺好 和跟与同 也还又再 ' +
  '次遍回趟 个位名 看见读 说讲谈 做作干办 买购 给送 疼痛 楼层 但可却 被让叫 把将 向往朝 从自 到去 周星 完好 住待'
).split(' ')

// Toneless, and over every reading in the course: a tile shows no pinyin.
const soundsByCharacter = memoize((dictionary: DictEntry[]): Map<string, Set<string>> => {
  const sounds = new Map<string, Set<string>>()
  dictionary.forEach(({ simplified, pinyinNumbered }) => {
    pinyinNumbered.split(' ').forEach((syllable, index) => {
      const character = simplified.charAt(index)
      sounds.set(character, (sounds.get(character) ?? new Set<string>()).add(syllable.slice(0, -1).toLowerCase()))
    })
  })
  return sounds
})

/** The characters of words that share a gloss with a blanked word, as they could spell a second right answer. */
const synonymCharacters = (phrase: Phrase, blanks: number[], dictionary: DictEntry[]): string => {
  const glosses = new Set(
    wordsOf(phrase, dictionary)
      .filter(({ start, segment }) => blanks.some(blank => blank >= start && blank < start + segment.length))
      .flatMap(word => word.entry?.glosses ?? []),
  )
  return dictionary
    .filter(entry => entry.glosses.some(gloss => glosses.has(gloss)))
    .map(entry => entry.simplified)
    .join('')
}

const levelCharacters = memoize((phrases: Phrase[]): string[] => [
  ...new Set(phrases.flatMap(({ hanzi, blankable }) => blankable.map(index => hanzi.charAt(index)))),
])

/** Distinct characters of the phrase's level that neither sound like a missing one nor could stand in for it. */
export const drawDistractors = (
  phrase: Phrase,
  blanks: number[],
  count: number,
  course: Course,
  shuffle: Shuffle,
): string[] => {
  const sounds = soundsByCharacter(course.dictionary)
  const soundsOf = (character: string): string[] => [...(sounds.get(character) ?? [])]
  const missing = blanks.map(index => phrase.hanzi.charAt(index))
  const missingSounds = missing.flatMap(soundsOf)
  const standIns = INTERCHANGEABLE.filter(group => missing.some(character => group.includes(character)))
  const barred = [phrase.hanzi, ...standIns, synonymCharacters(phrase, blanks, course.dictionary)].join('')

  const distractors: string[] = []
  shuffle(levelCharacters(findLevel(course, phrase.level)?.phrases ?? [])).some(character => {
    if (!barred.includes(character) && !soundsOf(character).some(sound => missingSounds.includes(sound))) {
      distractors.push(character)
    }
    return distractors.length === count
  })
  return distractors
}
