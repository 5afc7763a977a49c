import { act, screen } from '@testing-library/react-native'

import { DEFAULT_SETTINGS } from '../models/settings'
import { phrases } from '../testing/course'
import { speaker } from '../testing/fakeSound'
import { setDeviceMuted } from '../testing/fakeVolume'
import { DAY, recordOf } from '../testing/learners'
import { grade, phraseOnCard } from '../testing/play'
import {
  NOW,
  button,
  openActivity,
  openUnit,
  renderApp,
  setAppState,
  tap,
  tapButton,
  tapId,
  textById,
  wait,
} from '../testing/renderApp'

const records = phrases.slice(0, 50).map(({ id }) => recordOf(id, 1, NOW - DAY))

const openReview = async (settings = DEFAULT_SETTINGS) => {
  await renderApp({ learner: { records, settings } })
  await tapId('tab-review')
}

describe('sound', () => {
  describe.each([
    ['going back', () => tapButton('Close')],
    ['switching tab', () => tapId('tab-settings')],
    ['going to the background', () => setAppState('background')],
  ])('on %s', (_, leave) => {
    it('stops', async () => {
      await openReview()
      expect(speaker.playing).toBe(phraseOnCard().audioFile)
      await leave()
      expect([speaker.playing, speaker.held]).toEqual([null, 0])
    })

    it('never plays a late load', async () => {
      speaker.setLoadOutcome('hang')
      await openReview()
      await leave()
      speaker.finishHungLoads()
      await wait(10_000)
      expect([speaker.played, speaker.held]).toEqual([[], 0])
      expect(screen.queryByText('Audio unavailable')).toBeNull()
    })
  })

  it('goes on through a flip, and the play button does not flip', async () => {
    await openReview()
    const { audioFile } = phraseOnCard()
    await tapButton('Play audio')
    expect(screen.queryByTestId('card-english')).toBeNull()
    await tapId('card-hanzi')
    expect(speaker.playing).toBe(audioFile)
    expect(speaker.played).toEqual([audioFile, audioFile])
  })

  it('plays 50 cards three times each, and holds no player afterwards', async () => {
    await openReview()
    const expected = []
    for (let card = 0; card < 50; card += 1) {
      await tap(screen.getByLabelText('Play audio'))
      await tap(screen.getByLabelText('Play audio'))
      const { audioFile } = await grade(true)
      expected.push(audioFile, audioFile, audioFile)
    }
    expect(speaker.played).toEqual(expected)
    expect(speaker.held).toBe(0)
  })

  it('is not cut off by the screen that was just left', async () => {
    await renderApp({ learner: { records } })
    await openUnit()
    await tap(screen.getByText('Hello!'))
    await tapButton('Play audio')
    await tapId('tab-review')
    expect(speaker.playing).toBe(phraseOnCard().audioFile)
  })

  it('plays slowly on both faces, and at the usual speed afterwards', async () => {
    await openReview()
    await tapButton('Play slowly')
    await tapId('card-hanzi')
    await tapButton('Play slowly')
    await tapButton('Play audio')
    expect(speaker.speeds).toEqual([1, 0.7, 0.7, 1])
  })

  it("plays a unit's row where it stands, and Phrase Detail as it opens", async () => {
    await renderApp()
    await openUnit()
    await tap(screen.getAllByLabelText('Play audio')[1])
    expect(button('Flashcards')).toBeOnTheScreen()
    await tap(screen.getByText('Hello!'))
    await tapButton('Play slowly')
    expect(speaker.played).toEqual(['h1-0002.mp3', 'h1-0001.mp3', 'h1-0001.mp3'])
  })

  it('does not autoplay when the setting is off', async () => {
    await openReview({ ...DEFAULT_SETTINGS, autoplayAudio: false })
    await grade(true)
    expect(speaker.played).toEqual([])
  })

  it.each([
    ['behind another tab', () => tapId('tab-home')],
    ['in the background', () => setAppState('background')],
  ])('does not autoplay a card that falls due %s', async (_, hide) => {
    await renderApp({ learner: { records: [recordOf('h1-0001', 1, NOW + 5000)] } })
    await tapId('tab-review')
    await hide()
    await wait(6000)
    expect(screen.getByLabelText('Review, 1 due')).toBeOnTheScreen()
    expect(speaker.played).toEqual([])
  })

  it('says "Audio unavailable" and carries on', async () => {
    speaker.setLoadOutcome('fail')
    await renderApp()
    await openActivity('Flashcards')
    expect(screen.getByText('Audio unavailable')).toBeOnTheScreen()
    await grade(true)
    expect(textById('position')).toBe('2 / 20')
    await wait(5000)
    expect(screen.queryByText('Audio unavailable')).toBeNull()
  })

  it('says on the play button that the phone is muted', async () => {
    await openReview()
    await act(async () => setDeviceMuted(true))
    expect(button('Play audio, phone is muted')).toBeOnTheScreen()
    expect(textById('card')).toContain('Phone is muted')
  })
})
