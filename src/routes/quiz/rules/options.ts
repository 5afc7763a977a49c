import sortBy from 'lodash/sortBy'

import type { Phrase } from '../../../models/course'
import { type Course, findLevel } from '../../../models/courseIndex'
import { OPTION_COUNT, type QuestionType } from '../../../models/quiz'
import type { Shuffle } from '../../../models/shuffle'
import { areConfusable } from './confusable'
import { familiesOf } from './families'
import { fourWith } from './fours'
import { type Look, likeness, lookOf } from './looks'

/** How many phrases are compared, at a cost of its square. Audio needs many to find the same first character. */
const REACH: Record<QuestionType, number> = { audio: 65, meaning: 17, pinyin: 17 }

const withMore = (options: Phrase[], candidates: Look[]): Phrase[] =>
  candidates.reduce(
    (taken, { phrase }) =>
      taken.length === OPTION_COUNT || taken.some(option => areConfusable(option, phrase)) ? taken : [...taken, phrase],
    options,
  )

/** The answer and three look-alikes that differ from it and from each other in sound and meaning, shuffled. */
export const drawOptions = (answer: Phrase, type: QuestionType, course: Course, shuffle: Shuffle): Phrase[] => {
  const familiesIn = (level: number): Look[][] => familiesOf(findLevel(course, level)?.phrases ?? [], type)
  const isAnswer = (look: Look): boolean => look.phrase === answer
  const families = familiesIn(answer.level)
  const family = families.find(looks => looks.some(isAnswer)) ?? [lookOf(answer, type)]
  const own = family.find(isAnswer) as Look
  const closestOf = (looks: Look[]): Look[] =>
    sortBy(shuffle(looks).slice(0, REACH[type]), look => -likeness(own, look))

  // The later sources fill what a tiny family, or a pair that means the same, leaves open.
  const sources = [
    () => fourWith(own, family, REACH[type], shuffle),
    () => closestOf(families.flat()),
    () => closestOf([...familiesIn(answer.level - 1), ...familiesIn(answer.level + 1)].flat()),
  ]
  return shuffle(
    sources.reduce(
      (options, source) => (options.length < OPTION_COUNT ? withMore(options, source()) : options),
      [answer],
    ),
  )
}
