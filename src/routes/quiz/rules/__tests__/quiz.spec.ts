import range from 'lodash/range'

import { scorePercent } from '../../../../models/quiz'
import { course, phrases, seededShuffle } from '../../../../testing/course'
import { buildQuiz } from '../quiz'

const shuffle = seededShuffle(3)

describe('a quiz', () => {
  const typesIn = (muted: boolean, autoplay: boolean) =>
    range(200).map(() => {
      const { questions } = buildQuiz(
        { phrases: phrases.slice(0, 20), scope: 'unit', course, muted, autoplay },
        shuffle,
      )
      return [...new Set(questions.map(question => question.type))].sort().join()
    })

  it.each([
    [true, false, 'meaning,pinyin'],
    [true, true, 'audio,meaning,pinyin'],
    [false, false, 'audio,meaning,pinyin'],
  ])('when muted is %s and autoplay is %s asks %s', (muted, autoplay, types) => {
    expect(new Set(typesIn(muted, autoplay))).toEqual(new Set([types]))
  })

  it('rounds its percent', () => {
    expect([scorePercent({ correct: 2, total: 3 }), scorePercent({ correct: 1, total: 3 })]).toEqual([67, 33])
  })
})
