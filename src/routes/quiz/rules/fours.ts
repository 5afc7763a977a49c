import range from 'lodash/range'

import { OPTION_COUNT } from '../../../models/quiz'
import type { Shuffle } from '../../../models/shuffle'
import { type Look, likeness } from './looks'

/** Cuts the family at a random offset, leaving no short end, and gives the piece that holds this place. */
const stretchAround = (place: number, family: Look[], length: number, shuffle: Shuffle): Look[] => {
  const margin = Math.ceil(length / 2)
  if (family.length <= 2 * margin) {
    return family
  }
  const [offset = 0] = shuffle(range(length))
  const cuts = range(margin + offset, family.length, length).filter(cut => cut <= family.length - margin)
  return family.slice(
    cuts.filter(cut => cut <= place).at(-1),
    cuts.find(cut => cut > place),
  )
}

/** Drops a random few, never the answer, to leave a multiple of four. Dropping none would always give the same fours. */
const thinned = (stretch: Look[], answer: Look, shuffle: Shuffle): Look[] => {
  const count = Math.max(OPTION_COUNT * Math.floor((stretch.length - 1) / OPTION_COUNT), OPTION_COUNT - 1)
  const shuffled = shuffle(stretch)
  const out = shuffled.filter(look => look !== answer).slice(count - 1)
  return shuffled.filter(look => !out.includes(look)).sort((a, b) => a.size - b.size)
}

/** Takes a group of four out of `left`: its first phrase, and one by one the three most like the group. */
const takeFour = (left: Look[]): Look[] => {
  const four = left.splice(0, 1)
  let scores: number[] = []
  const scoreAgainst = (last: Look): number[] => left.map((look, place) => (scores[place] ?? 0) + likeness(last, look))
  while (four.length < OPTION_COUNT && left.length > 0) {
    scores = scoreAgainst(four[four.length - 1] as Look)
    const best = scores.indexOf(Math.max(...scores))
    scores.splice(best, 1)
    four.push(...left.splice(best, 1))
  }
  return four
}

/**
 * Splits about `reach` phrases of the family into groups of four look-alikes, and returns the answer's group.
 * The split takes no notice of which is the answer. Picking its three nearest would make it the option most like the others.
 */
export const fourWith = (answer: Look, family: Look[], reach: number, shuffle: Shuffle): Look[] => {
  const left = thinned(stretchAround(family.indexOf(answer), family, reach, shuffle), answer, shuffle)
  let four: Look[] = []
  while (!four.includes(answer)) {
    four = takeFour(left)
  }
  return four
}
