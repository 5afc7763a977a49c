import type * as FakeVolume from '../../testing/fakeVolume'
import type * as Mute from '../mute'
import * as browser from '../mute.web'

jest.mock('react-native-volume-manager', () => require('../../testing/fakeVolume'))

let device: typeof FakeVolume

const launch = async (os: string): Promise<typeof Mute> => {
  require('react-native').Platform.OS = os
  const mute: typeof Mute = require('../mute')
  await jest.advanceTimersByTimeAsync(0)
  return mute
}

const returnToForeground = async (): Promise<void> => {
  const [[, onChange]] = require('react-native').AppState.addEventListener.mock.calls
  onChange('active')
  await jest.runAllTimersAsync()
}

describe('mute', () => {
  beforeEach(() => {
    jest.useFakeTimers()
    jest.resetModules()
    device = require('../../testing/fakeVolume')
  })

  afterEach(() => {
    jest.useRealTimers()
  })

  describe.each(['ios', 'android'])('on %s', os => {
    it('notices a volume that was 0 at launch', async () => {
      device.setVolumeUnnoticed(0)
      const { isMuted } = await launch(os)
      await jest.runAllTimersAsync()
      expect(isMuted()).toBe(true)
    })

    it('is not muted when the volume cannot be read', async () => {
      jest.spyOn(device.VolumeManager, 'getVolume').mockRejectedValue(new Error('unavailable'))
      const { isMuted } = await launch(os)
      await jest.runAllTimersAsync()
      expect(isMuted()).toBe(false)
    })

    it('tells a subscriber of each change between muted and not, until it leaves', async () => {
      const { isMuted, subscribeToMute } = await launch(os)
      const heard: boolean[] = []
      const unsubscribe = subscribeToMute(() => heard.push(isMuted()))
      for (const volume of [0.2, 0, 0, 0.1, 1]) {
        device.setVolume(volume)
      }
      unsubscribe()
      device.setDeviceMuted(true)
      expect(heard).toEqual([true, false])
      expect(isMuted()).toBe(true)
    })

    it('catches up with a change made in the background', async () => {
      const { isMuted } = await launch(os)
      await jest.runAllTimersAsync()
      device.setVolumeUnnoticed(0)
      await returnToForeground()
      expect(isMuted()).toBe(true)
    })
  })

  it('is muted while either the iOS silent switch or the volume says so', async () => {
    const { isMuted } = await launch('ios')
    device.setSilentSwitch(true)
    device.setVolume(1)
    expect(isMuted()).toBe(true)
    device.setSilentSwitch(false)
    expect(isMuted()).toBe(false)
  })

  it('ignores the 0 that iOS holds just after launch', async () => {
    device.setVolumeUnnoticed(0)
    const { isMuted, IOS_SETTLE_MS } = await launch('ios')
    expect(isMuted()).toBe(false)
    device.setVolumeUnnoticed(0.5)
    await jest.advanceTimersByTimeAsync(IOS_SETTLE_MS)
    expect(isMuted()).toBe(false)
  })

  it.each([
    { volume: 0.5, isMuted: false },
    { volume: 0, isMuted: true },
  ])('believes the 0 of a missing iOS slider only if the system agrees, at $volume', async ({ volume, isMuted }) => {
    device.loseSlider()
    device.setVolumeUnnoticed(volume)
    const mute = await launch('ios')
    await jest.runAllTimersAsync()
    expect(mute.isMuted()).toBe(isMuted)
  })

  it("ignores Android's ringer", async () => {
    const { isMuted } = await launch('android')
    device.setVolume(0, 'ring')
    expect(isMuted()).toBe(false)
  })

  it('is never muted in a browser', () => {
    const listener = jest.fn()
    browser.subscribeToMute(listener)()
    expect(browser.isMuted()).toBe(false)
    expect(listener).not.toHaveBeenCalled()
  })
})
