import { AppState, Platform } from 'react-native'
import { VolumeManager } from 'react-native-volume-manager'

import { readSystemVolume } from './audio'

/** iOS can give an old volume until the audio session is active, which follows a launch or a return. */
export const IOS_SETTLE_MS = 1000

const listeners = new Set<() => void>()
const device = { isVolumeZero: false, isSwitchSilent: false }

/** Volume 0 or the iOS silent switch. Unknown counts as not muted. */
export const isMuted = (): boolean => device.isVolumeZero || device.isSwitchSilent

export const subscribeToMute = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
  }
}

const update = (change: Partial<typeof device>): void => {
  const wasMuted = isMuted()
  Object.assign(device, change)
  if (isMuted() !== wasMuted) {
    listeners.forEach(listener => listener())
  }
}

const readsZero = async (): Promise<boolean> => {
  const { volume } = await VolumeManager.getVolume()
  // On iOS that comes from a slider that is in no window, and a missing slider reads 0 too.
  return volume === 0 && (Platform.OS !== 'ios' || (await readSystemVolume()) === 0)
}

const readVolume = (): void => {
  readsZero().then(
    isVolumeZero => update({ isVolumeZero }),
    () => update({ isVolumeZero: false }),
  )
}

const refreshVolume = (): void => {
  if (Platform.OS === 'ios') {
    setTimeout(readVolume, IOS_SETTLE_MS)
  } else {
    readVolume()
  }
}

// The device is watched for the app's whole life, so that isMuted is right with no subscriber.
refreshVolume()
VolumeManager.addSilentListener(status => update({ isSwitchSilent: status.isMuted }))
VolumeManager.addVolumeListener(({ volume, type = 'music' }) => {
  // Android reports the ringer and the alarm too.
  if (type === 'music') {
    update({ isVolumeZero: volume === 0 })
  }
})
AppState.addEventListener('change', state => {
  // Changes made in the background are not reported.
  if (state === 'active') {
    refreshVolume()
  }
})
