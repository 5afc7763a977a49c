// A stand-in for react-native-volume-manager 2.2, written from its source.
import { Platform } from 'react-native'
import type { AndroidVolumeTypes, RingMuteSwitchStatus, VolumeResult } from 'react-native-volume-manager'

const AUDIBLE_VOLUME = 0.5

const volumeListeners = new Set<(result: VolumeResult) => void>()
const silentListeners = new Set<(status: RingMuteSwitchStatus) => void>()
let mediaVolume = AUDIBLE_VOLUME
let hasSlider = true

const listen = <T>(listeners: Set<T>, listener: T) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export const VolumeManager = {
  getVolume: (): Promise<VolumeResult> => Promise.resolve({ volume: hasSlider ? mediaVolume : 0 }),
  addVolumeListener: (listener: (result: VolumeResult) => void) => listen(volumeListeners, listener),
  addSilentListener: (listener: (status: RingMuteSwitchStatus) => void) =>
    Platform.OS === 'ios' ? listen(silentListeners, listener) : { remove: () => undefined },
}

/** The phone's true volume, which react-native-sound reports. */
export const systemVolume = (): number => mediaVolume

/** On iOS `getVolume` reads a slider, and reads 0 if it found none. Changes are still reported. */
export const loseSlider = (): void => {
  hasSlider = false
}

/** A change that the library does not report, as when the app is closed or in the background. */
export const setVolumeUnnoticed = (volume: number): void => {
  mediaVolume = volume
}

/** Only Android has streams other than music, and only it names them. */
export const setVolume = (volume: number, type: AndroidVolumeTypes = 'music'): void => {
  if (type === 'music') {
    mediaVolume = volume
  }
  volumeListeners.forEach(listener => listener(Platform.OS === 'android' ? { volume, type } : { volume }))
}

export const setSilentSwitch = (isMuted: boolean): void =>
  silentListeners.forEach(listener => listener({ isMuted, initialQuery: false }))

/** Takes effect at once, so wrap it in `act` while a screen is showing. */
export const setDeviceMuted = (isMuted: boolean): void => {
  setSilentSwitch(false)
  setVolume(isMuted ? 0 : AUDIBLE_VOLUME)
}
