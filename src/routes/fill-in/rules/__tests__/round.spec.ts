import range from 'lodash/range'
import uniqBy from 'lodash/uniqBy'

import { course, phraseWith, phrases, seededShuffle } from '../../../../testing/course'
import { type Puzzle, type Round, buildPuzzle, roundReducer } from '../round'

const shuffle = seededShuffle(5)

const dealsOf = (text: string, count: number): Puzzle[] => {
  const phrase = phraseWith(text)
  return range(count).map(() => buildPuzzle(phrase, shuffle))
}

/** Every sentence that a puzzle's tiles can build. */
const sentencesOf = ({ phrase, blanks: [blank, ...blanks], tiles }: Puzzle, hanzi = phrase.hanzi): string[] =>
  blank === undefined
    ? [hanzi]
    : tiles.flatMap((tile, used) =>
        sentencesOf(
          { phrase, blanks, tiles: tiles.filter((_, other) => other !== used) },
          hanzi.slice(0, blank) + tile + hanzi.slice(blank + 1),
        ),
      )

describe('the fill-in game', () => {
  it('makes a valid puzzle of every phrase', () => {
    const levelText = course.levels.map(level => level.phrases.map(({ hanzi }) => hanzi).join(''))
    const faulty = phrases.filter(phrase => {
      const { blanks, tiles } = buildPuzzle(phrase, shuffle)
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
    ['她有两个姐姐。', '两', '二'],
    ['你好！', '你', '您'],
    ['请坐。', '坐', '做作昨'],
    ['你在哪儿工作？', '哪', '那这'],
  ])('in %s offers for %s none of %s', (text, character, barred) => {
    const tiles = dealsOf(text, 200)
      .filter(({ phrase, blanks }) => blanks.includes(phrase.hanzi.indexOf(character)))
      .flatMap(puzzle => puzzle.tiles)
    expect(tiles).toContain(character)
    expect(tiles.filter(tile => barred.includes(tile))).toEqual([])
  })

  it.each([
    ['谢谢！', /多谢|感谢/],
    ['午饭你想吃什么？', /[中早晚]饭/],
    ['这是我妈妈。', /老妈/],
    ['桌子和椅子都不贵。', /椅子和|和桌子/],
  ])('in 10,000 deals of %s never builds %s', (text, other) => {
    const deals = uniqBy(dealsOf(text, 10_000), ({ blanks, tiles }) => [...blanks, ...[...tiles].sort()].join())
    expect(deals.length).toBeGreaterThan(200)
    expect(deals.flatMap(deal => sentencesOf(deal)).filter(sentence => other.test(sentence))).toEqual([])
  })

  it('opens 桌 or 椅, but in 10,000 deals never both', () => {
    const opened = dealsOf('桌子和椅子都不贵。', 10_000).map(({ phrase, blanks }) =>
      blanks
        .map(blank => phrase.hanzi.charAt(blank))
        .filter(character => '桌椅'.includes(character))
        .join(''),
    )
    expect(new Set(opened)).toEqual(new Set(['桌', '椅']))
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
