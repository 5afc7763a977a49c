import range from 'lodash/range'

import type { Phrase } from '../../../../models/course'
import { indexCourse } from '../../../../models/courseIndex'
import { OPTION_FIELD, QUESTION_TYPES, scorePercent } from '../../../../models/quiz'
import { course, pack, phrases, seededShuffle } from '../../../../testing/course'
import { drawOptions } from '../options'
import { buildQuiz } from '../quiz'

const shuffle = seededShuffle(3)
const first = phrases[0] as Phrase

describe.each(QUESTION_TYPES)('a %s question on each phrase of the course', type => {
  const textOf = (phrase: Phrase) => phrase[OPTION_FIELD[type]]
  const questions = phrases.map(answer => ({ answer, options: drawOptions(answer, type, course, shuffle) }))

  it('has four distinct options of its level, one of them right', () => {
    const faulty = questions.filter(
      ({ answer, options }) =>
        !options.includes(answer) ||
        new Set(options.map(textOf)).size !== 4 ||
        options.some(({ level }) => level !== answer.level),
    )
    expect(faulty).toEqual([])
  })

  it('cannot be answered by length, place or question mark', () => {
    const promptOf = (answer: Phrase) => (type === 'pinyin' ? answer.english : answer.hanzi)
    const ratio =
      phrases.reduce((sum, phrase) => sum + textOf(phrase).length / promptOf(phrase).length, 0) / phrases.length
    const sorted = (options: Phrase[], key: (option: Phrase) => number) => [...options].sort((a, b) => key(a) - key(b))
    const guesses: ((options: Phrase[], answer: Phrase) => Phrase | undefined)[] = [
      ...range(4).map(rank => (options: Phrase[]) => sorted(options, option => textOf(option).length)[rank]),
      ...range(4).map(place => (options: Phrase[]) => options[place]),
      (options, answer) =>
        sorted(options, option => Math.abs(textOf(option).length - ratio * promptOf(answer).length))[0],
      (options, answer) => options.find(option => option.hanzi.includes('？') === answer.hanzi.includes('？')),
    ]
    const scores = guesses.map(
      guess => questions.filter(({ answer, options }) => guess(options, answer) === answer).length,
    )
    expect(Math.max(...scores) / questions.length).toBeLessThan(0.35)
  })
})

describe('distractors', () => {
  const twin = (order: number, hanzi: string, pinyin: string, english: string) => ({
    ...(phrases[order] as Phrase),
    hanzi,
    pinyin,
    english,
  })

  it("never share the answer's sound or meaning, in 10,000 questions", () => {
    const pairs = [
      [twin(0, '他很忙。', 'tā hěn máng.', "He's busy."), twin(1, '她很忙。', 'tā hěn máng.', 'She has a lot to do.')],
      [
        twin(2, '多少钱？', 'duōshao qián?', 'How much is it?'),
        twin(3, '几块钱？', 'jǐ kuài qián?', 'How much is it?'),
      ],
    ]
    const small = indexCourse({ ...pack, phrases: [...pairs.flat(), ...phrases.slice(4, 12)] })
    const clashes = range(10_000).filter(round => {
      const options = drawOptions(
        small.levels[0]?.phrases[round % 4] as Phrase,
        QUESTION_TYPES[round % 3] ?? 'audio',
        small,
        shuffle,
      )
      return options.length !== 4 || pairs.some(pair => pair.every(phrase => options.includes(phrase)))
    })
    expect(clashes).toEqual([])
  })

  it('come from a neighbouring level when their own has too few', () => {
    const thin = indexCourse({ ...pack, phrases: [first, ...phrases.slice(150)] })
    expect(
      drawOptions(first, 'meaning', thin, shuffle)
        .map(({ level }) => level)
        .sort(),
    ).toEqual([1, 2, 2, 2])
  })
})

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
