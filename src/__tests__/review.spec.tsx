import { screen } from '@testing-library/react-native'

import { phrases } from '../testing/course'
import { DAY, recordOf } from '../testing/learners'
import { grade, phraseOnCard } from '../testing/play'
import {
  NOW,
  button,
  restartApp,
  openActivity,
  renderApp,
  setAppState,
  tapButton,
  tapId,
  textById,
  wait,
} from '../testing/renderApp'

const HOUR = DAY / 24
const due = (count: number, time = NOW - DAY) => phrases.slice(0, count).map(({ id }) => recordOf(id, 1, time))
const homeCount = () => Number(/\d+/.exec(textById('review-due')))

describe('due counts', () => {
  it('go up at the moment a phrase falls due', async () => {
    await renderApp({ learner: { records: due(1, NOW + 60_000) } })
    await wait(59_999)
    expect(homeCount()).toBe(0)
    await wait(1)
    expect(homeCount()).toBe(1)
  })

  it('are true on foreground, though no timer ran', async () => {
    await renderApp({ learner: { records: due(3, NOW + DAY) } })
    await setAppState('background')
    jest.setSystemTime(NOW + 2 * DAY)
    await setAppState('active')
    expect(homeCount()).toBe(3)
  })

  it('agree on Home, on the badge and in the session', async () => {
    const records = [
      recordOf('h1-0001', 1, NOW - 1),
      recordOf('h1-0002', 1, NOW),
      recordOf('h1-0003', 1, NOW + 1),
      recordOf('h1-0999', 1, NOW - DAY),
    ]
    // The clock stands still, as the third phrase is due a millisecond later.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(NOW)
    const { record } = await renderApp({ learner: { records } })
    expect(homeCount()).toBe(2)
    expect(screen.getByLabelText('Review, 2 due')).toBeOnTheScreen()
    await tapId('review-due')
    expect(textById('position')).toBe('1 / 2')
    expect(['h1-0001', 'h1-0002']).toContain(phraseOnCard().id)
    clock.mockRestore()
    expect(record('h1-0999')).toEqual(records[3])
  })
})

describe('a review', () => {
  it('holds tomorrow what was studied today', async () => {
    await renderApp()
    await openActivity('Flashcards')
    const studied = [await grade(true), await grade(false)]
    await tapButton('Close')
    await tapButton('Done')
    await tapId('tab-review')
    expect(screen.getByText('Nothing due — study a new unit.')).toBeOnTheScreen()
    expect(screen.getByText('The next phrase is due tomorrow at 12:00.')).toBeOnTheScreen()
    jest.setSystemTime(NOW + DAY + HOUR)
    await setAppState('active')
    expect([await grade(true), await grade(true)]).toEqual(expect.arrayContaining(studied))
    await tapButton('Done')
    expect(homeCount()).toBe(0)
  })

  it('offers the phrases that fall due later today', async () => {
    jest.setSystemTime(NOW + 7 * HOUR)
    const { record } = await renderApp({
      learner: {
        records: [
          ...due(20, NOW + 9 * HOUR),
          recordOf('h2-0001', 1, NOW + 15 * HOUR),
          recordOf('h2-0002', 1, NOW + 17 * HOUR),
        ],
      },
    })
    await tapId('tab-review')
    expect(screen.getByText('Nothing due — study a new unit.')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: '21 come due later today' })).toBeOnTheScreen()
    await tapButton('Review 21 phrases')
    expect(textById('position')).toBe('1 / 21')
    expect(record((await grade(true)).id)?.box).toBe(2)
  })

  it('works through a backlog 50 at a time', async () => {
    await renderApp({ learner: { records: due(912) } })
    await tapId('review-due')
    for (let card = 0; card < 50; card += 1) {
      await grade(true)
    }
    expect(screen.getByText('862 still due')).toBeOnTheScreen()
    expect(screen.getByLabelText('Review, 862 due')).toHaveTextContent(/99\+/)
    await tapButton('Next 50')
    expect(textById('position')).toBe('1 / 50')
  })

  it('carries on after another tab, and takes in a phrase that fell due', async () => {
    await renderApp({ learner: { records: [...due(3), recordOf('h2-0001', 1, NOW + 30_000)] } })
    await tapId('tab-review')
    await grade(true)
    const second = phraseOnCard()
    await tapId('tab-home')
    await wait(30_000)
    expect(homeCount()).toBe(3)
    await tapId('tab-review')
    expect(phraseOnCard()).toBe(second)
    expect(textById('position')).toBe('2 / 4')
  })

  it('drops a phrase answered elsewhere, and cannot undo over that answer', async () => {
    const records = [141, 142, 143].map(order => recordOf(`h1-0${order}`, 1, NOW - DAY))
    await renderApp({ learner: { records: [...records, recordOf('h2-0001', 1, NOW + 20_000)] } })
    await tapId('tab-review')
    await grade(true)
    await tapId('tab-home')
    await openActivity('Flashcards', 1, 8)
    await tapButton('Study all 10')
    for (let card = 0; card < 10; card += 1) {
      await grade(true)
    }
    await tapButton('Done')
    await wait(20_000)
    await tapId('tab-review')
    expect(textById('position')).toBe('1 / 1')
    expect(phraseOnCard().id).toBe('h2-0001')
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled()
  })

  it('keeps a summary with misses across tabs while nothing is due', async () => {
    await renderApp({ learner: { records: due(1) } })
    await tapId('tab-review')
    await grade(false)
    await tapId('tab-settings')
    await tapId('tab-review')
    expect(button(/second look/)).toBeOnTheScreen()
  })

  it.each([
    ['the next day', 2 * DAY],
    ['a minute later', 60_000],
  ])('never comes back to an old summary while cards are due, %s', async (_, pause) => {
    await renderApp({ learner: { records: [...due(31, NOW + 50_000).slice(1), ...due(1)] } })
    await tapId('tab-review')
    await grade(false)
    await tapId('tab-home')
    jest.setSystemTime(NOW + pause)
    await tapId('tab-review')
    expect(textById('position')).toBe(pause > DAY ? '1 / 31' : '1 / 30')
  })

  it("drops its summary when the learner has gone Home by way of Today's step", async () => {
    await renderApp({ learner: { records: [...due(3, NOW + 50_000).slice(1), ...due(1)] } })
    await tapId('tab-review')
    await grade(true)
    await tapButton('Review 2 phrases')
    await tapButton('Close')
    await wait(60_000)
    await tapId('tab-review')
    expect(textById('position')).toBe('1 / 2')
  })

  it('brings back first a phrase that was answered under a clock a year ahead', async () => {
    const app = await renderApp({ learner: { records: [recordOf('h2-0001', 3, NOW + 365 * DAY)] } })
    await restartApp(app)
    expect(homeCount()).toBe(1)
    expect(textById('today')).toContain('1 review left today')
    await tapId('review-due')
    expect(phraseOnCard().id).toBe('h2-0001')
  })

  it('starts afresh when it was left open overnight', async () => {
    await renderApp({ learner: { records: due(3) } })
    await tapId('tab-review')
    await grade(false)
    jest.setSystemTime(NOW + 2 * DAY)
    await setAppState('active')
    expect(textById('position')).toBe('1 / 3')
  })

  it('is emptied by a reset', async () => {
    await renderApp({ learner: { records: due(3) } })
    await tapId('tab-review')
    await grade(true)
    await tapId('tab-settings')
    await tapButton('Reset all progress')
    await tapButton('Reset')
    await tapId('tab-review')
    expect(screen.getByText('Nothing due — study a new unit.')).toBeOnTheScreen()
  })
})

describe('with nothing due', () => {
  const records = [
    recordOf('h1-0001', 1, NOW + DAY, 3),
    recordOf('h1-0002', 2, NOW + 2 * DAY),
    recordOf('h1-0003', 4, NOW + 7 * DAY, 5),
  ]

  it('reads each chart as one sentence', async () => {
    await renderApp({ learner: { records } })
    await tapId('tab-review')
    expect(
      screen.getByLabelText('Phrases in each box. Box 1: 1, Box 2: 1, Box 3: 0, Box 4: 1, Box 5: 0.'),
    ).toBeOnTheScreen()
    expect(
      screen.getByLabelText(
        /^Today and the next seven days\. Today: 0, Thursday: 1, Friday: 1, Saturday: 0.*Wednesday: 1\.$/,
      ),
    ).toBeOnTheScreen()
  })

  it('practises the missed phrases that are not mastered, ungraded', async () => {
    const { store } = await renderApp({ learner: { records } })
    const { progress } = store.getState()
    await tapId('tab-review')
    await tapButton(/Weak phrases/)
    expect(textById('position')).toBe('1 / 1')
    expect((await grade(true)).id).toBe('h1-0001')
    expect(store.getState().progress).toBe(progress)
  })

  it("has Today's step as its one button, and draws no chart of zeros", async () => {
    await renderApp()
    await tapId('tab-review')
    expect(screen.queryByRole('img')).toBeNull()
    await tapButton(/Learn the first phrases/)
    expect(textById('card-english')).toBe('Hello!')
  })
})
