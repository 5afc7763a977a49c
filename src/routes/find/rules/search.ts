import range from 'lodash/range'

import type { ListedPhrase } from '../../../features/phrase/PhraseList'
import type { Pattern, Phrase } from '../../../models/course'
import type { Course } from '../../../models/courseIndex'
import { FIT, matchApart, matchChinese, matchEnglish } from './matching'
import type { Query } from './query'
import { patternIndexOf, searchIndexOf } from './searchIndex'

const RANKS_PER_FIT = 4

/** Whole words before parts of words, then studied phrases, then any that was typed in full, then the course's order. */
export const findPhrases = (course: Course, { signs, runs, words }: Query, studied: Set<Phrase>): ListedPhrase[] => {
  const ranks = range((FIT.loose + 1) * RANKS_PER_FIT).map((): ListedPhrase[] => [])
  searchIndexOf(course).forEach(indexed => {
    const chinese = matchChinese(indexed, signs) ?? matchApart(indexed, runs)
    const english = matchEnglish(indexed, words)
    const match = chinese && (!english || chinese.fit <= english.fit) ? chinese : english
    if (match) {
      const { phrase } = indexed
      const rank = match.fit * RANKS_PER_FIT + (studied.has(phrase) ? 0 : 2) + Number(!match.coversPhrase)
      ranks[rank]?.push({ phrase, marks: match.marks })
    }
  })
  return ranks.flat()
}

/** The patterns whose form has all the typed characters, or whose name has all the typed words. */
export const findPatterns = (course: Course, { signs, words }: Query): Pattern[] =>
  patternIndexOf(course)
    .filter(({ forms, nameWords }) =>
      words.length > 0
        ? words.every(word => nameWords.has(word))
        : signs.length > 0 && signs.every(({ sign }) => forms.includes(sign)),
    )
    .map(({ pattern }) => pattern)
