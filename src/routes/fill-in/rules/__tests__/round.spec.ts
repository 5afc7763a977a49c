import range from 'lodash/range'

import { course, phraseWith, phrases, seededShuffle } from '../../../../testing/course'
import { drawDistractors } from '../distractors'
import { type Round, buildPuzzle, roundReducer } from '../round'

const shuffle = seededShuffle(5)

describe('the fill-in game', () => {
  it('makes a valid puzzle of every phrase', () => {
    const levelText = course.levels.map(level => level.phrases.map(({ hanzi }) => hanzi).join(''))
    const faulty = phrases.filter(phrase => {
      const { blanks, tiles } = buildPuzzle(phrase, course, shuffle)
      const missing = blanks.map(index => phrase.hanzi.charAt(index))
      const distractors = tiles.filter(tile => !missing.includes(tile))
      return !(
        [1, 2, 3].includes(blanks.length) &&
        blanks.every(index => phrase.blankable.includes(index)) &&
        tiles.length === 6 &&
        tiles
          .filter(tile => missing.includes(tile))
          .sort()
          .join() === missing.sort().join() &&
        new Set(distractors).size === 6 - blanks.length &&
        distractors.every(tile => levelText[phrase.level - 1]?.includes(tile))
      )
    })
    expect(faulty).toEqual([])
  })

  it.each([
    ['她有两个姐姐。', '她', '他它'],
    ['她有两个姐姐。', '两', '二'],
    ['你好！', '你', '您'],
    ['请坐。', '坐', '做作昨'],
    ['你在哪儿工作？', '儿', '里'],
  ])('in %s offers for %s none of %s', (text, character, barred) => {
    const phrase = phraseWith(text)
    const all = drawDistractors(phrase, [phrase.hanzi.indexOf(character)], Infinity, course, shuffle)
    expect(all.length).toBeGreaterThan(100)
    expect(all.filter(tile => barred.includes(tile))).toEqual([])
  })

  it.each([
    [[0, 3], true],
    [[3, 0], true],
    [[0, 1], false],
  ])('grades 谢谢 from tiles %j as %s, once', (order, verdict) => {
    const phrase = phraseWith('谢谢！')
    const start: Round = {
      phrases: [phrase],
      index: 0,
      puzzle: { phrase, blanks: [0, 1], tiles: [...'谢不大谢人天'] },
      slots: [],
      verdicts: [],
    }
    const filled = order.reduce((round, tile) => roundReducer(round, { type: 'place', tile }), start)
    expect(roundReducer(start, { type: 'check' })).toBe(start)
    expect(range(2).reduce(round => roundReducer(round, { type: 'check' }), filled).verdicts).toEqual([verdict])
  })
})
