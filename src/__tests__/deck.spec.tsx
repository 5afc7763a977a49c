import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { State } from 'react-native-gesture-handler'

import { phraseWith, phrases } from '../testing/course'
import { DAY, recordOf } from '../testing/learners'
import { grade, phraseOnCard } from '../testing/play'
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
  wait,
} from '../testing/renderApp'

const reviewOf = async (text: string) => {
  const app = await renderApp({ learner: { records: [recordOf(phraseWith(text).id, 2, NOW)] } })
  await tapId('tab-review')
  return app
}

const swipe = async (translationX: number, velocityX = 0) => {
  fireEvent(screen.getByTestId('card'), 'handlerStateChange', {
    nativeEvent: { state: State.END, translationX, velocityX },
  })
  await wait()
}

const wordsOnBack = () => screen.getAllByRole('button', { expanded: false }).map(textOf)

describe('the deck', () => {
  it('takes a double tap as one tap', async () => {
    const { record } = await renderApp()
    await openActivity('Flashcards')
    fireEvent.press(screen.getByTestId('card'))
    await wait(80)
    fireEvent.press(screen.getByTestId('card'))
    fireEvent.press(screen.getByText('Knew it'))
    await wait()
    expect(textById('card-english')).toBe('Hello!')
    expect(record('h1-0001')).toBeUndefined()

    fireEvent.press(screen.getByText('Knew it'))
    await wait(80)
    fireEvent.press(screen.getByText('Show answer'))
    await wait()
    expect(record('h1-0001')?.seenCount).toBe(1)
    expect(textById('position')).toBe('2 / 20')
    expect(screen.queryByTestId('card-english')).toBeNull()
  })

  it('grades once when two presses arrive before a render', async () => {
    const { record } = await renderApp()
    await openActivity('Flashcards')
    await tapId('card')
    const knewIt = screen.getByText('Knew it')
    await act(async () => [knewIt, knewIt].forEach(element => fireEvent.press(element)))
    expect(record('h1-0001')).toMatchObject({ box: 1, seenCount: 1 })
    expect(textById('position')).toBe('2 / 20')
  })

  it("never renders the next card's answer", async () => {
    const { store } = await renderApp()
    await openActivity('Flashcards')
    await tapId('card')
    // A face reads its English only to draw it, so this sees every render, however brief.
    const next = store.getState().course.phrasesById.get('h1-0002') as { english: string }
    const { english } = next
    const read = jest.fn(() => english)
    Object.defineProperty(next, 'english', { get: read })
    await tap(screen.getByText('Knew it'))
    expect(read).not.toHaveBeenCalled()
    await tapId('card')
    expect(read).toHaveBeenCalled()
  })

  it('gives a screen reader the answer only after the flip, and the intervals in whole words', async () => {
    await reviewOf('再见！')
    expect(screen.queryByText(/Goodbye|zàijiàn/, { includeHiddenElements: true })).toBeNull()
    await tapButton('Show answer')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Goodbye!')
    expect(button('Knew it, next in 7 days')).toHaveTextContent('Knew itnext in 7 days')
    expect(button('Again, next in 1 day')).toBeOnTheScreen()
  })

  it.each([
    ['你在哪儿工作？', ['nǐ你', 'zài在', 'nǎr哪儿', 'gōngzuò?工作']],
    ['我和女儿都喜欢狗。', ['wǒ我', 'hé和', "nǚ'ér女儿", 'dōu都', 'xǐhuan喜欢', 'gǒu.狗']],
  ])("sets each word's pinyin over it in %s", async (hanzi, words) => {
    await reviewOf(hanzi)
    await tapId('card')
    expect(wordsOnBack()).toEqual(expect.arrayContaining(words))
  })

  it('shows a gloss on tap, and says why a tone changes', async () => {
    await reviewOf('你好！')
    await tapId('card')
    expect(screen.getByText('nǐ')).toHaveStyle({ textDecorationLine: 'underline' })
    await tap(screen.getByText('你好'))
    expect(textById('card')).toMatch(/hello.*third tone is said as a second.*níhǎo/)
  })

  it('marks a new phrase, and explains the boxes only at first', async () => {
    await renderApp()
    await openActivity('Flashcards')
    expect(screen.getByText('New')).toBeOnTheScreen()
    expect(screen.getByText(/moves up a box/)).toBeOnTheScreen()
    for (const knew of [true, false, true]) {
      await grade(knew)
    }
    await tapId('card')
    expect(textById('card')).toContain('comes back tomorrow either way')
    expect(screen.queryByText(/moves up a box/)).toBeNull()
  })

  it.each([
    ['right', 150, 0, 3],
    ['left', -150, 0, 1],
    ['as a quick flick', 50, 900, 3],
    ['that stops dead', 110, -300, 3],
    ['too short', 60, 0, 2],
    ['thrown back', 110, -900, 2],
  ])('reads a swipe %s', async (_, distance, velocity, box) => {
    const { record } = await reviewOf('再见！')
    await tapId('card')
    await swipe(distance, velocity)
    expect(record(phraseWith('再见！').id)?.box).toBe(box)
  })

  it('flips at once with reduced motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true)
    await reviewOf('再见！')
    fireEvent.press(screen.getByTestId('card'))
    expect(textById('card-english')).toBe('Goodbye!')
  })

  it('undoes to any depth, from the summary too, and saves at once', async () => {
    const earlier = recordOf('h1-0150', 4, NOW, 2)
    const app = await renderApp({ learner: { records: [earlier] } })
    await openActivity('Flashcards', 1, 8)
    expect(button('Undo')).toBeDisabled()
    for (let card = 0; card < 10; card += 1) {
      await grade(card % 2 === 0)
    }
    expect(screen.getByText('Session complete')).toBeOnTheScreen()
    for (let card = 10; card > 0; card -= 1) {
      await tapButton('Undo')
      expect(textById('position')).toBe(`${card} / 10`)
    }
    expect((await restartApp(app)).store.getState().progress).toEqual({ '1-8': { 'h1-0150': earlier } })
  })

  it('resumes a killed session with the phrases not answered today', async () => {
    const app = await renderApp()
    await openActivity('Flashcards')
    await grade(true)
    await grade(false)
    await restartApp(app)
    await tapButton(/Continue/)
    await tapButton('Flashcards')
    expect(phraseOnCard().id).toBe('h1-0003')
    expect(textById('position')).toBe('1 / 20')
  })

  it('sums up an early close, and its second look moves no box', async () => {
    const records = phrases.slice(0, 50).map(({ id }) => recordOf(id, 3, NOW - DAY))
    const { store, record } = await renderApp({ learner: { records } })
    await tapId('tab-review')
    const answered = []
    for (let card = 0; card < 12; card += 1) {
      answered.push(await grade(card >= 3))
    }
    const missed = answered.slice(0, 3)
    await tapButton('Close')
    expect([textById('tally-right'), textById('tally-wrong')]).toEqual(['9Known', '3Again'])
    missed.forEach(({ hanzi }) => expect(screen.getByText(hanzi)).toBeOnTheScreen())

    const { progress } = store.getState()
    await tapButton(/second look/)
    const seen = [await grade(false), await grade(true), await grade(true), await grade(true)]
    expect(seen).toEqual([...missed, missed[0]])
    expect(screen.getByText(/Second look done/)).toBeOnTheScreen()
    expect(store.getState().progress).toBe(progress)
    expect(missed.map(({ id }) => record(id)?.box)).toEqual([1, 1, 1])
  })

  it('resumes a closed second look, and undoes within it first', async () => {
    const { record } = await renderApp()
    await openActivity('Flashcards')
    await grade(false)
    await grade(false)
    await tapButton('Close')
    await tapButton(/second look/)
    await grade(true)
    await tapButton('Close')
    await tapButton(/second look/)
    expect((await grade(true)).id).toBe('h1-0002')
    await tapButton('Undo')
    expect(textById('position')).toBe('2 / 2')
    expect(record('h1-0002')?.wrongCount).toBe(1)
  })

  it.each([
    ['Done', 'HSK 1 · Unit 8'],
    [/Next unit/, 'HSK 2 · Unit 1'],
  ])("goes from a unit's summary by %s to %s", async (step, place) => {
    await renderApp()
    await openActivity('Flashcards', 1, 8)
    for (let card = 0; card < 10; card += 1) {
      await grade(true)
    }
    await tapButton(step)
    expect(screen.getByText(place)).toBeOnTheScreen()
    expect(button('Flashcards')).toBeOnTheScreen()
    await tapId('tab-home')
    expect(textById('level-1')).toContain('10 learning')
  })
})
