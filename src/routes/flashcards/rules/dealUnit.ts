import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'

import { answerTimeOf } from '../../../models/boxes'
import type { Card } from '../../../models/schedule'
import type { Shuffle } from '../../../models/shuffle'
import { answeredToday } from '../../../models/studyDay'

const answerTime = ({ record }: Card): number => answerTimeOf(record)

/**
 * `open` is what a unit's deck holds, so that a closed one resumes: new phrases in order, then the others shuffled.
 * `answered` is today's, longest ago first.
 */
export const dealUnit = (cards: Card[], now: number, shuffle: Shuffle): { open: Card[]; answered: Card[] } => {
  const isToday = answeredToday(now)
  const [answered, others] = partition(cards, card => isToday(answerTime(card)))
  const [studied, unstudied] = partition(others, card => card.record?.box)
  return { open: [...unstudied, ...shuffle(studied)], answered: sortBy(answered, answerTime) }
}
