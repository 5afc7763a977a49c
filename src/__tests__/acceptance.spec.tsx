import { screen, within } from '@testing-library/react-native'
import { Vibration } from 'react-native'

import { LEVELS } from '../models/course'
import { DEFAULT_SETTINGS } from '../models/settings'
import { pack, phraseWith, phrases } from '../testing/course'
import { speaker } from '../testing/fakeSound'
import { DAY, attemptsOf, recordOf, veteran } from '../testing/learners'
import { answerQuestion, grade, phraseOnCard, solvePuzzle, takeQuiz } from '../testing/play'
import {
  NOW,
  openActivity,
  openUnit,
  renderApp,
  restartApp,
  tap,
  tapButton,
  tapId,
  textById,
  textOf,
} from '../testing/renderApp'

const firstUnit = phrases.slice(0, 20)

describe('the acceptance checks', () => {
  it('1: a fresh install shows six levels at 0%, no Continue and nothing due', async () => {
    await renderApp()
    LEVELS.forEach(level => expect(textById(`level-${level}`)).toContain(`HSK ${level}0%`))
    expect(screen.queryByText('Continue')).toBeNull()
    expect(textById('review-due')).toBe('Review due0 phrases')
  })

  it('2: the levels sum to 1,500 phrases, and no unit exceeds 20', async () => {
    await renderApp()
    let total = 0
    for (const level of LEVELS) {
      const count = Number(/(\d+) phrases/.exec(textById(`level-${level}`))?.[1])
      await tapId(`level-${level}`)
      const sizes = screen.getAllByText(/^0\/\d+ mastered$/).map(text => Number(/\/(\d+)/.exec(textOf(text))?.[1]))
      expect(Math.max(...sizes)).toBe(20)
      expect(sizes.reduce((sum, size) => sum + size)).toBe(count)
      total += count
      await tapButton('Back')
    }
    expect(total).toBe(1500)
  })

  it('3: a card shows only characters until it is flipped', async () => {
    await renderApp()
    await openActivity('Flashcards')
    expect(textById('card')).toContain('你好！')
    expect(textById('card')).not.toMatch(/nǐhǎo|Hello/)
    await tapId('card-hanzi')
    expect(textById('card')).toContain('nǐhǎo!')
    expect(textById('card-english')).toBe('Hello!')
  })

  it('4: "Knew it" moves box 2 to box 3, due in 7 days', async () => {
    const app = await renderApp({ learner: { records: [recordOf('h1-0005', 2, NOW)] } })
    await tapId('review-due')
    await grade(true)
    const record = (await restartApp(app)).record('h1-0005')
    expect(record?.box).toBe(3)
    expect(Date.parse(record?.dueAt ?? '') - Date.parse(record?.lastSeenAt ?? '')).toBe(7 * DAY)
  })

  it('5: a wrong quiz answer moves box 4 to box 1, and mastered drops by one', async () => {
    const app = await renderApp({ learner: { records: firstUnit.map(({ id }) => recordOf(id, 4, NOW + DAY)) } })
    await openActivity('Quiz')
    const phrase = await answerQuestion(false)
    await tapButton('Close')
    await tapButton('Leave')
    await tapId('tab-progress')
    expect(app.record(phrase.id)?.box).toBe(1)
    expect(textById('mastery-1')).toContain('19/150 mastered')
  })

  it('6: a right fill-in is marked correct, plays its audio and vibrates', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear()
    await renderApp({ learner: { settings: { ...DEFAULT_SETTINGS, autoplayAudio: false } } })
    await openActivity('Fill-in Game')
    const phrase = await solvePuzzle(true)
    expect(screen.getByText('Correct')).toBeOnTheScreen()
    expect(speaker.played).toEqual([phrase.audioFile])
    expect(vibrate).toHaveBeenCalledTimes(1)
  })

  it('7: 7 of 10 shows 70% on the Result, on the unit row and at the top of Progress', async () => {
    await renderApp({ learner: { attempts: attemptsOf(phrases.slice(300), 2, NOW) } })
    await openActivity('Quiz')
    await takeQuiz(7)
    expect(screen.getByText('70%')).toBeOnTheScreen()
    expect(screen.getAllByTestId('answer')).toHaveLength(10)
    await tapButton('Done')
    await tapButton('Back')
    expect(textById('unit-1')).toContain('Best quiz 70%')
    await tapId('tab-progress')
    expect(screen.getAllByTestId('attempt').map(textOf)[0]).toContain('HSK 1 · Unit 170%')
  })

  it('8: leaving a quiz and confirming stores no attempt', async () => {
    const app = await renderApp()
    await openActivity('Quiz')
    await answerQuestion(true)
    await tapButton('Close')
    await tapButton('Leave')
    expect(screen.queryByTestId('option')).toBeNull()
    expect((await restartApp(app)).store.getState().attempts).toEqual([])
  })

  it('9: audio and a quiz work with no network', async () => {
    const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'))
    await renderApp()
    await openActivity('Flashcards')
    await tapButton('Play audio')
    expect(speaker.playing).toBe(phraseOnCard().audioFile)
    await tapButton('Close')
    await tapButton('Quiz')
    await takeQuiz(10)
    expect(screen.getByText('100%')).toBeOnTheScreen()
    expect(fetched).not.toHaveBeenCalled()
  })

  it('10: Reset returns every level to 0%, empties the history and keeps the switches', async () => {
    const settings = { ...DEFAULT_SETTINGS, haptics: false, lastUnit: { level: 2, unit: 3 } }
    const app = await renderApp({ learner: { ...veteran(phrases, 3, NOW), settings } })
    expect(textById('level-1')).toContain('40%')
    await tapId('tab-settings')
    await tapButton('Reset all progress')
    await tapButton('Reset')
    const { store } = await restartApp(app)
    LEVELS.forEach(level => expect(textById(`level-${level}`)).toContain(`HSK ${level}0%`))
    await tapId('tab-progress')
    expect(screen.getByText('No quizzes yet.')).toBeOnTheScreen()
    expect(store.getState()).toMatchObject({ rounds: [], settings: { haptics: false, lastUnit: null } })
  })

  it('11: with 60 due, a review holds 50 cards', async () => {
    await renderApp({ learner: { records: phrases.slice(0, 60).map(({ id }) => recordOf(id, 1, NOW - DAY)) } })
    await tapId('tab-review')
    expect(textById('position')).toBe('1 / 50')
  })

  it('12: the breakdown shows each segment with its pinyin and glosses, or no gloss', async () => {
    const phrase = phraseWith('请坐。')
    const withoutEntry = { ...phrase, senses: [phrase.senses[0], null] }
    await renderApp({ content: { ...pack, phrases: phrases.map(other => (other === phrase ? withoutEntry : other)) } })
    await openUnit(1, phrase.unit)
    await tap(screen.getByText(phrase.english))
    const [first, second] = screen.getAllByTestId('word').map(word => within(word).getAllByText(/./).map(textOf))
    expect(first).toEqual(['请', 'qǐng', expect.stringMatching(/^please/)])
    expect(second).toEqual(['坐', 'zuò'])
  })
})
