import type { speaker as Speaker } from '../../testing/fakeSound'
import { type AudioChannel, LOAD_TIMEOUT_MS } from '../audioChannel'

jest.mock('react-native-sound', () => require('../../testing/fakeSound'))

describe.each([
  { os: 'ios', folder: '/bundle/ChinesePhraseLearning.app/audio', category: 'Ambient', playbackErrors: 1 },
  { os: 'android', folder: 'asset:/audio', category: null, playbackErrors: 0 },
])('audio on $os', ({ os, folder, category, playbackErrors }) => {
  const onFailure = jest.fn()
  let audio: AudioChannel
  let speaker: typeof Speaker

  const wait = (ms = 0): Promise<void> => jest.advanceTimersByTimeAsync(ms)
  const play = async (file: string, speed?: number): Promise<void> => {
    audio.playClip(file, onFailure, speed)
    await wait()
  }

  beforeEach(() => {
    jest.useFakeTimers()
    jest.resetModules()
    onFailure.mockReset()
    require('react-native').Platform.OS = os
    audio = require('../audio')
    speaker = require('../../testing/fakeSound').speaker
  })

  afterEach(() => {
    jest.useRealTimers()
  })

  it('plays a clip from the bundled folder, in the right category', async () => {
    await play('h3-0142.mp3')
    expect(speaker.playing).toBe('h3-0142.mp3')
    expect(speaker.paths).toEqual([`${folder}/h3-0142.mp3`])
    expect(speaker.category).toBe(category)
  })

  it('lets a clip outlast the load timeout, and releases it at its end', async () => {
    await play('a.mp3')
    await wait(2 * LOAD_TIMEOUT_MS)
    expect(speaker.playing).toBe('a.mp3')
    speaker.finishPlaying()
    expect(speaker.held).toBe(0)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('plays a clip slowly, once, and releases it at its end', async () => {
    await play('a.mp3', 0.7)
    expect(speaker.played).toEqual(['a.mp3'])
    expect(speaker.speeds).toEqual([0.7])
    speaker.finishPlaying()
    expect(speaker.held).toBe(0)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('sets no speed for a normal clip after a slow one', async () => {
    await play('a.mp3', 0.7)
    const setSpeed = jest.spyOn(require('../../testing/fakeSound').default.prototype, 'setSpeed')
    await play('a.mp3')
    expect(speaker.speeds).toEqual([0.7, 1])
    expect(setSpeed).not.toHaveBeenCalled()
  })

  it('never starts a slow clip that was stopped while loading', async () => {
    audio.playClip('a.mp3', onFailure, 0.7)
    audio.stopClip()
    await wait()
    expect(speaker.played).toEqual([])
    expect(speaker.held).toBe(0)
  })

  it('replaces a playing clip', async () => {
    await play('a.mp3')
    await play('b.mp3')
    expect(speaker.playing).toBe('b.mp3')
    expect(speaker.held).toBe(1)
  })

  it('never plays a clip that was replaced while loading', async () => {
    speaker.setLoadOutcome('hang')
    await play('a.mp3')
    speaker.setLoadOutcome('load')
    await play('b.mp3')
    speaker.finishHungLoads()
    await wait(LOAD_TIMEOUT_MS)
    expect(speaker.played).toEqual(['b.mp3'])
    expect(speaker.playing).toBe('b.mp3')
    expect(speaker.held).toBe(1)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('stops a playing clip', async () => {
    await play('a.mp3')
    audio.stopClip()
    expect(speaker.playing).toBeNull()
    expect(speaker.held).toBe(0)
  })

  it.each(['load', 'fail', 'hang'] as const)('stays silent after a stop during a load that would %s', async outcome => {
    speaker.setLoadOutcome(outcome)
    audio.playClip('a.mp3', onFailure)
    audio.stopClip()
    await wait(LOAD_TIMEOUT_MS)
    speaker.finishHungLoads()
    expect(speaker.played).toEqual([])
    expect(speaker.held).toBe(0)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('reports a failed load once, and carries on', async () => {
    speaker.setLoadOutcome('fail')
    await play('a.mp3')
    await wait(LOAD_TIMEOUT_MS)
    speaker.setLoadOutcome('load')
    await play('b.mp3')
    expect(onFailure).toHaveBeenCalledTimes(1)
    expect(speaker.played).toEqual(['b.mp3'])
  })

  it('gives up on a load that hangs, and releases it unplayed when it arrives', async () => {
    speaker.setLoadOutcome('hang')
    await play('a.mp3')
    await wait(LOAD_TIMEOUT_MS - 1)
    expect(onFailure).not.toHaveBeenCalled()
    await wait(1)
    speaker.finishHungLoads()
    expect(onFailure).toHaveBeenCalledTimes(1)
    expect(speaker.played).toEqual([])
    expect(speaker.held).toBe(0)
  })

  it('releases a clip that fails while playing, and reports it where the library does', async () => {
    await play('a.mp3')
    speaker.finishPlaying(false)
    expect(onFailure).toHaveBeenCalledTimes(playbackErrors)
    expect(speaker.held).toBe(0)
  })

  it('plays 50 cards three times each, and holds nothing afterwards', async () => {
    const files = Array.from({ length: 150 }, (_, index) => `${Math.floor(index / 3)}.mp3`)
    for (const file of files) {
      await play(file)
    }
    speaker.finishPlaying()
    expect(speaker.played).toEqual(files)
    expect(speaker.held).toBe(0)
    expect(onFailure).not.toHaveBeenCalled()
  })
})
