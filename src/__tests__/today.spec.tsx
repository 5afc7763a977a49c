import { act, fireEvent, screen } from '@testing-library/react-native'

import { TONE_EXAMPLES } from '../routes/tones/examples'
import { course, phrases } from '../testing/course'
import { speaker } from '../testing/fakeSound'
import { DAY, daysOf, recordOf, veteran } from '../testing/learners'
import { flip, grade, phraseOnCard, takeQuiz } from '../testing/play'
import {
  NOW,
  button,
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

const passTeaching = async () => {
  for (let card = 0; card < 5; card += 1) {
    await tapButton('Next')
  }
}

const gradeAll = async (count: number) => {
  for (let card = 0; card < count; card += 1) {
    await grade(true)
  }
}

describe('Learn', () => {
  it('is one tap from a fresh install, and teaches face up with sound, saving nothing', async () => {
    const { storage } = await renderApp()
    await tapId('today-action')
    expect(textById('card')).toMatch(/nǐhǎo.*你好.*Hello!.*New words/)
    await passTeaching()
    expect(speaker.played).toEqual([1, 2, 3, 4, 5, 1].map(order => `h1-000${order}.mp3`))
    expect([textById('card-hanzi'), textById('position'), storage.changes]).toEqual(['你好！', '1 / 5', []])
  })

  it('opens once, however often it is pressed before it appears', async () => {
    await renderApp()
    const action = screen.getByTestId('today-action')
    await act(async () => [action, action].forEach(target => fireEvent.press(target)))
    await tapButton('Close')
    expect(screen.getByTestId('today-action')).toBeOnTheScreen()
  })

  it('brings a miss back three cards later, ungraded, until it is known', async () => {
    const { record, store } = await renderApp()
    await tapId('today-action')
    await passTeaching()
    const seen = []
    for (const knew of [false, true, true, true, false, true]) {
      const position = textById('position')
      seen.push(`${(await grade(knew)).order} at ${position}`)
    }
    expect(seen).toEqual(['1 at 1 / 5', '2 at 2 / 5', '3 at 3 / 5', '4 at 4 / 5', '1 at 4 / 5', '5 at 5 / 5'])
    await flip()
    expect(screen.queryByText(/next in/)).toBeNull()
    await tapButton('Knew it')
    expect(record('h1-0001')).toMatchObject({ box: 1, seenCount: 1 })
    expect(screen.queryByText(/second look/)).toBeNull()

    const { progress, days } = store.getState()
    await tapButton('Undo')
    expect(store.getState().progress).toBe(progress)
    expect(store.getState().days).toBe(days)
  })

  it('says that a miss took another try only once it has had one', async () => {
    await renderApp()
    await tapId('today-action')
    await passTeaching()
    await grade(false)
    await tapButton('Close')
    expect(screen.getByText('To look at again')).toBeOnTheScreen()
    await tapButton(/Carry on/)
    await gradeAll(5)
    expect(screen.getByText('These took another try')).toBeOnTheScreen()
  })

  it('offers a new learner the tones, which About keeps', async () => {
    await renderApp()
    await tapId('today-action')
    await tapButton('Hear the tones')
    await tap(screen.getAllByLabelText('Play audio')[3])
    expect(speaker.playing).toBe('h1-0004.mp3')
    await tapButton('Done')
    await tapButton('Close')
    await tapId('tab-settings')
    await tapButton('About and licences')
    await tapButton('Pinyin and tones')
    expect(screen.getByText('A dotted underline')).toBeOnTheScreen()
    TONE_EXAMPLES.forEach(({ phraseId, heard = 'nǐhǎo' }) =>
      expect(course.phrasesById.get(phraseId)?.pinyin).toContain(heard),
    )
  })

  it('still offers the tones after a quiz', async () => {
    await renderApp()
    await openActivity('Quiz')
    await takeQuiz(3)
    await tapButton('Done')
    await tapButton('Learn')
    expect(button('Hear the tones')).toBeOnTheScreen()
  })

  it('starts from Unit on its next five, and makes that level the learner’s own', async () => {
    await renderApp({ learner: { records: [recordOf('h4-0021', 2, NOW + 2 * DAY)] } })
    await openUnit(4, 2)
    await tapButton('Learn')
    expect(screen.queryByText('Hear the tones')).toBeNull()
    await passTeaching()
    expect(phraseOnCard().id).toBe('h4-0022')
    await gradeAll(5)
    await tapButton('Done')
    expect(button('Flashcards')).toBeOnTheScreen()
    await tapId('tab-home')
    expect(textById('level-4')).toContain('Your level')
  })
})

describe('a day', () => {
  it('runs from one tap to its end with no trip back to Home', async () => {
    const records = phrases.slice(0, 3).map(({ id }, index) => recordOf(id, 1, NOW + ((index - 1.5) * DAY) / 8))
    const app = await renderApp({ learner: { records } })
    expect(textById('today')).toContain('3 reviews left today2 due now')
    await tapId('today-action')
    expect(textById('position')).toBe('1 / 3')
    await gradeAll(3)
    for (let lesson = 0; lesson < 2; lesson += 1) {
      await tapButton(/Learn 5 new phrases/)
      await passTeaching()
      await gradeAll(5)
    }
    expect(screen.getByText('Done for today')).toBeOnTheScreen()
    await tapButton('Done')
    expect(textById('today')).toContain('13 answers · 10 new phrases todayTomorrow: 10 reviews2 days in a row')
    await restartApp(app)
    expect(screen.queryByTestId('today-action')).toBeNull()
    await tapButton('Learn 5 more')
    expect(textById('card-english')).toBe(phrases[13]?.english)
  })

  it('leads with 50 over a backlog, while Progress still has the forecast and Weak phrases', async () => {
    await renderApp({ learner: veteran(phrases, 3, NOW) })
    expect(textById('today')).toMatch(/^Today50 reviews to start with\d{3} in all · 300 due now/)
    await tapId('tab-progress')
    expect(screen.getByLabelText(/^Today and the next seven days/)).toBeOnTheScreen()
    expect(screen.getByText('204 of 240')).toBeOnTheScreen()
    await tapButton(/Weak phrases/)
    expect(textById('position')).toBe('1 / 20')
  })

  it('keeps a level’s name on one line in the pace', async () => {
    await renderApp({ learner: { records: [recordOf('h1-0001', 2, NOW + DAY)], days: daysOf(7, NOW) } })
    expect(textOf(screen.getByText(/On pace/))).toContain('HSK\u00a01')
  })

  it('says when the course is finished', async () => {
    await renderApp({ learner: { records: phrases.map(({ id }) => recordOf(id, 5, NOW + 9 * DAY)) } })
    expect(textById('today')).toContain('You have met every phrase of the course.')
  })
})
