import memoize from 'lodash/memoize'
import partition from 'lodash/partition'

import type { Phrase } from '../../../models/course'
import type { QuestionType } from '../../../models/quiz'
import { type Look, lookOf } from './looks'

type Trait = {
  has: (look: Look) => boolean
  /** The smallest family that it may split off. A small one has few lengths and words to choose from. */
  fewest: number
}

/** From the most telling to the least. */
const TRAITS: Trait[] = [
  { has: look => look.exclaims, fewest: 1 },
  { has: look => look.asks, fewest: 4 },
  { has: look => look.hasName, fewest: 3 },
  { has: look => look.marks > 1, fewest: 6 },
  { has: look => look.marks > 2, fewest: 6 },
]

const splitBy = (family: Look[], { has, fewest }: Trait): Look[][] => {
  const sides = partition(family, has)
  return sides.every(side => side.length >= fewest) ? sides : [family]
}

const sortIntoFamilies = (phrases: Phrase[], type: QuestionType): Look[][] =>
  TRAITS.reduce(
    (families, trait) => families.flatMap(family => splitBy(family, trait)),
    [phrases.map(phrase => lookOf(phrase, type)).sort((a, b) => a.size - b.size)],
  )

const familiesByType = memoize((phrases: Phrase[]) => memoize((type: QuestionType) => sortIntoFamilies(phrases, type)))

/** The phrases in families of like punctuation and capitals, each from short to long. */
export const familiesOf = (phrases: Phrase[], type: QuestionType): Look[][] => familiesByType(phrases)(type)
