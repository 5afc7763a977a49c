import meanBy from 'lodash/meanBy'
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

  it('asks by ear those phrases whose first character does not settle the answer, where it can', () => {
    const quizzes = range(4).flatMap(() =>
      course.units.map(unit =>
        buildQuiz({ phrases: unit.phrases, scope: 'unit', course, muted: false, autoplay: true }, shuffle),
      ),
    )
    expect(new Set(quizzes.map(({ questions }) => new Set(questions.map(({ phrase }) => phrase)).size))).toEqual(
      new Set([10]),
    )
    const heard = quizzes
      .flatMap(({ questions }) => questions)
      .filter(({ type }) => type === 'audio')
      .map(({ phrase, options }) => ({
        answer: options.indexOf(phrase),
        alike: options.map(option => options.filter(other => other.hanzi[0] === option.hanzi[0]).length),
      }))
    expect(meanBy(heard, ({ answer, alike }) => Number(alike[answer] === 1))).toBeLessThan(0.47)
    // Nor does it pay to pick the commonest opening without listening.
    expect(meanBy(heard, ({ answer, alike }) => Number(alike.indexOf(Math.max(...alike)) === answer))).toBeLessThan(
      0.29,
    )
  })

  it('rounds its percent', () => {
    expect([scorePercent({ correct: 2, total: 3 }), scorePercent({ correct: 1, total: 3 })]).toEqual([67, 33])
  })
})
