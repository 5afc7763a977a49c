import meanBy from 'lodash/meanBy'
import range from 'lodash/range'
import sumBy from 'lodash/sumBy'

import type { Phrase } from '../../../../models/course'
import { indexCourse } from '../../../../models/courseIndex'
import { OPTION_FIELD, QUESTION_TYPES } from '../../../../models/quiz'
import { course, pack, phraseWith, phrases, seededShuffle } from '../../../../testing/course'
import { drawOptions } from '../options'

type Question = { answer: Phrase; options: Phrase[] }
/** A guesser picks the option that it rates highest, and the first of equals. */
type Rating = (option: Phrase, question: Question) => number | boolean

const shuffle = seededShuffle(3)
const first = phrases[0] as Phrase

const successOf = (rate: Rating, questions: Question[]): number =>
  meanBy(questions, question => {
    const ratings = question.options.map(option => Number(rate(option, question)))
    return Number(question.options[ratings.indexOf(Math.max(...ratings))] === question.answer)
  })

const sharedWords = (a: Phrase, b: Phrase): number => a.segments.filter(word => b.segments.includes(word)).length
const openAlike = (a: Phrase, b: Phrase): boolean => a.hanzi.charAt(0) === b.hanzi.charAt(0)

describe.each(QUESTION_TYPES)('a question of type %s', type => {
  const textOf = (phrase: Phrase) => phrase[OPTION_FIELD[type]]
  const promptOf = (answer: Phrase) => (type === 'pinyin' ? answer.english : answer.hanzi)
  const exclaims = (phrase: Phrase) => /[!！]/.test(textOf(phrase))
  const ask = (answers: Phrase[], times: number): Question[] =>
    range(times).flatMap(() => answers.map(answer => ({ answer, options: drawOptions(answer, type, course, shuffle) })))
  const questions = ask(phrases, 2)

  it('has four distinct options of its level, one of them right', () => {
    const faulty = questions.filter(
      ({ answer, options }) =>
        !options.includes(answer) ||
        new Set(options.map(textOf)).size !== 4 ||
        options.some(({ level }) => level !== answer.level),
    )
    expect(faulty).toEqual([])
  })

  it('cannot be answered by the length of its prompt', () => {
    const ratio = meanBy(phrases, phrase => textOf(phrase).length / promptOf(phrase).length)
    const gapOf = (option: Phrase, answer: Phrase) => Math.abs(textOf(option).length - ratio * promptOf(answer).length)
    // Some phrases have no three others of their level with the same punctuation and exactly as many syllables.
    const bound = type === 'audio' ? 0.42 : 0.35
    expect(successOf((option, { answer }) => -gapOf(option, answer), questions)).toBeLessThan(bound)
  })

  it('cannot be answered by place, or by rank in length', () => {
    const byLength = (options: Phrase[]) => [...options].sort((a, b) => textOf(a).length - textOf(b).length)
    const ratings = range(4).flatMap((rank): Rating[] => [
      (option, { options }) => options[rank] === option,
      (option, { options }) => byLength(options)[rank] === option,
    ])
    expect(Math.max(...ratings.map(rate => successOf(rate, questions)))).toBeLessThan(0.29)
  })

  it('cannot be answered by punctuation', () => {
    const ratings = [/[?？]/g, /[!！]/g, /[,，]/g, /[,.?!:;，。？！、：；]/g].map(
      (marks): Rating =>
        (option, { answer }) =>
          textOf(option).match(marks)?.length === promptOf(answer).match(marks)?.length,
    )
    expect(Math.max(...ratings.map(rate => successOf(rate, questions)))).toBeLessThan(0.3)
  })

  it('seldom has its answer marked by the capital of a name', () => {
    const named = phrases.filter(({ pinyin }) => /\p{Lu}/u.test(pinyin))
    const hasCapital: Rating = option => (type === 'meaning' ? / [A-Z][a-z]/ : /\p{Lu}/u).test(textOf(option))
    expect(successOf(hasCapital, ask(named, 20))).toBeLessThan(0.45)
  })

  it('has an answer that is neither the most like the others nor the least', () => {
    const likenesses: ((a: Phrase, b: Phrase) => number)[] = [
      sharedWords,
      (a, b) => Number(openAlike(a, b)),
      (a, b) => -Math.abs(textOf(a).length - textOf(b).length),
    ]
    const ratings = likenesses.flatMap(likeness =>
      [1, -1].map(
        (sign): Rating =>
          (option, { options }) =>
            sign * sumBy(options, other => (other === option ? 0 : likeness(option, other))),
      ),
    )
    expect(Math.max(...ratings.map(rate => successOf(rate, questions)))).toBeLessThan(0.29)
  })

  it('favours distractors that share words with the answer', () => {
    const shared = meanBy(questions, ({ answer, options }) =>
      sumBy(options, option => (option === answer ? 0 : sharedWords(answer, option))),
    )
    expect(shared).toBeGreaterThan(1.6)
  })

  // A third of the phrases open with a character that no other of their level does.
  it('often has a distractor with the same first character', () => {
    const share = meanBy(questions, ({ answer, options }) =>
      Number(options.some(option => option !== answer && openAlike(option, answer))),
    )
    expect(share).toBeGreaterThan(0.18)
  })

  it('never has the only "!" on its answer: 10,000 times for 明天见！, and for every other', () => {
    const asked = [...ask([phraseWith('明天见！')], 10_000), ...ask(phrases.filter(exclaims), 30)]
    expect(asked.filter(({ options }) => options.filter(exclaims).length < 2)).toEqual([])
  })

  it('varies, whatever its phrase', () => {
    const fixed = phrases.filter(answer => {
      const once = drawOptions(answer, type, course, shuffle)
      return range(500).every(() => drawOptions(answer, type, course, shuffle).every(option => once.includes(option)))
    })
    expect(fixed).toEqual([])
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
