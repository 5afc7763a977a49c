import { act, fireEvent, screen } from '@testing-library/react-native'
import { Vibration } from 'react-native'

import { unpackAttempt } from '../models/packedAttempt'
import { DEFAULT_SETTINGS } from '../models/settings'
import { phrases } from '../testing/course'
import { speaker } from '../testing/fakeSound'
import { setDeviceMuted } from '../testing/fakeVolume'
import { DAY, attemptsOf, recordOf } from '../testing/learners'
import { answerQuestion, grade, phraseAsked, solvePuzzle, takeQuiz } from '../testing/play'
import {
  NOW,
  button,
  openActivity,
  renderApp,
  restartApp,
  tap,
  tapButton,
  tapId,
  textById,
  textOf,
} from '../testing/renderApp'

describe('the fill-in game', () => {
  it('fills the next blank, returns a tile, and checks only when full', async () => {
    await renderApp()
    await openActivity('Fill-in Game', 2, 1)
    expect(screen.getByText(phraseAsked().pinyin)).toBeOnTheScreen()
    const tiles = screen.getAllByTestId('tile').map(textOf)
    expect(tiles).toHaveLength(6)
    expect(button('Check')).toBeDisabled()
    await tap(screen.getAllByTestId('tile')[2])
    expect(screen.getAllByTestId('slot').map(textOf)[0]).toBe(tiles[2])
    await tap(screen.getAllByTestId('slot')[0])
    expect(screen.getAllByTestId('tile').map(textOf)).toEqual(tiles)
    expect(button('Check')).toBeDisabled()
  })

  it('moves the boxes, saves the round with its score, and lists its misses', async () => {
    const app = await renderApp()
    await openActivity('Fill-in Game')
    const asked: string[] = []
    for (let puzzle = 0; puzzle < 10; puzzle += 1) {
      const right = puzzle < 8
      const { id, english } = await solvePuzzle(right)
      asked.push(english)
      expect(screen.getByText(right ? 'Correct' : 'Not quite')).toBeOnTheScreen()
      expect(app.record(id)).toMatchObject({ box: 1, seenCount: 1, wrongCount: right ? 0 : 1 })
      await tapButton('Next')
    }
    expect(screen.getByText('8 of 10 correct')).toBeOnTheScreen()
    expect(asked.filter(english => screen.queryByText(english))).toEqual(asked.slice(8))
    expect(speaker.played).toHaveLength(8)
    expect((await restartApp(app)).store.getState().rounds).toMatchObject([
      { level: 1, unit: 1, correct: 8, total: 10 },
    ])
  })

  it('follows the hint and haptics switches', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear()
    const app = await renderApp()
    await tapId('tab-settings')
    await tap(screen.getByRole('switch', { name: /Pinyin hint/, checked: true }))
    await tap(screen.getByRole('switch', { name: /Haptics/, checked: true }))
    await restartApp(app)
    await openActivity('Fill-in Game')
    expect(screen.queryByText(phraseAsked().pinyin)).toBeNull()
    await solvePuzzle(true)
    expect(vibrate).not.toHaveBeenCalled()
  })
})

describe('a quiz', () => {
  it('grades one option, however many are pressed', async () => {
    const { record } = await renderApp()
    await openActivity('Quiz')
    const { id } = phraseAsked()
    const options = screen.getAllByTestId('option')
    await act(async () => options.forEach(option => fireEvent.press(option)))
    expect(record(id)?.seenCount).toBe(1)
  })

  it('is saved by its last answer', async () => {
    const app = await renderApp()
    await openActivity('Quiz')
    await takeQuiz(9, 9)
    await tap(screen.getAllByTestId('option')[0])
    await tapButton('Close')
    expect(button('Flashcards')).toBeOnTheScreen()
    expect((await restartApp(app)).store.getState().attempts).toMatchObject([{ total: 10 }])
  })

  it('carries on when leaving is cancelled', async () => {
    await renderApp()
    await openActivity('Quiz')
    await answerQuestion(true)
    await tapButton('Close')
    expect(screen.getByText(/attempt will be discarded/)).toBeOnTheScreen()
    await tapButton('Cancel')
    expect(textById('position')).toBe('2 / 10')
  })

  it('of a level has 20 questions, counts toward no unit, and offers no review at 100%', async () => {
    await renderApp()
    await tapId('level-2')
    await tapButton(/Level quiz/)
    const asked = await takeQuiz(20, 20)
    expect(new Set(asked).size).toBe(20)
    expect(screen.queryByText('Review mistakes')).toBeNull()
    await tapButton('Done')
    expect(screen.getAllByText('Best quiz —')).toHaveLength(8)
  })

  it('reviews its mistakes as flashcards, which grade each of them once', async () => {
    const { record } = await renderApp()
    await openActivity('Quiz')
    const missed = (await takeQuiz(8)).slice(8)
    await tapButton('Review mistakes')
    expect(screen.getByText('These are graded again.')).toBeOnTheScreen()
    expect(button('Practise without grading')).toBeOnTheScreen()
    expect([await grade(true), await grade(true)]).toEqual(missed)
    await tapButton('Done')
    expect(screen.getByText('80%')).toBeOnTheScreen()
    await tapButton('Review mistakes')
    await grade(true)
    expect(missed.map(({ id }) => record(id)?.seenCount)).toEqual([2, 2])
  })

  it.each([
    ['"Can\'t listen now"', () => tapButton("Can't listen now")],
    [
      'a clip that fails',
      () => {
        speaker.setLoadOutcome('fail')
        return tapButton('Play audio')
      },
    ],
  ])('turns its audio questions into meaning questions after %s, and moves no box', async (_, cannotListen) => {
    const records = phrases.slice(0, 20).map(({ id }) => recordOf(id, 4, NOW + DAY))
    const { store, record } = await renderApp({ learner: { records } })
    await openActivity('Quiz')
    let answered = 0
    for (; !screen.queryByText('Choose what you hear'); answered += 1) {
      await answerQuestion(true)
    }
    const heard = phraseAsked()
    await cannotListen()
    expect(screen.getByText('Choose the meaning')).toBeOnTheScreen()
    expect([phraseAsked(), record(heard.id)?.box]).toEqual([heard, 4])
    await takeQuiz(10, 10 - answered)
    const [attempt] = store.getState().attempts.map(unpackAttempt)
    expect(attempt?.answers.map(answer => answer.type)).not.toContain('audio')
  })

  it('plays an audio question again on the Result', async () => {
    const { store } = await renderApp()
    await openActivity('Quiz')
    await takeQuiz(0)
    await tap(screen.getAllByLabelText('Play audio')[0])
    const missed = store
      .getState()
      .attempts.map(unpackAttempt)[0]
      ?.answers.find(({ type }) => type === 'audio')
    expect(speaker.playing).toBe(`${missed?.phraseId}.mp3`)
  })

  it('asks a muted learner no audio question', async () => {
    setDeviceMuted(true)
    const { store } = await renderApp({ learner: { settings: { ...DEFAULT_SETTINGS, autoplayAudio: false } } })
    await openActivity('Quiz')
    await takeQuiz(10)
    expect(store.getState().attempts).toHaveLength(1)
    expect(screen.queryByText(/what you hear/)).toBeNull()
  })
})

describe('the history', () => {
  it('draws few of its rows, newest first, and opens a Result', async () => {
    const attempts = attemptsOf(phrases, 3000, NOW)
    await renderApp({ learner: { attempts } })
    await tapId('tab-progress')
    const rows = screen.getAllByTestId('attempt')
    expect(rows.length).toBeLessThan(50)
    expect(rows.slice(0, 2).map(textOf)).toEqual([
      expect.stringContaining('9 Mar 2027'),
      expect.stringContaining('8 Mar 2027'),
    ])
    expect(screen.getByLabelText(/^Last 10 quiz scores/).props['aria-label'].split(': ')).toHaveLength(11)
    await tap(rows[0])
    expect(screen.getAllByTestId('answer')).toHaveLength(20)
  })
})
