import { AppState, Platform } from 'react-native'
import { VolumeManager } from 'react-native-volume-manager'

/** On iOS the library reads the volume off a system slider, which can hold 0 until it has caught up. */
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

const readVolume = (): void => {
  VolumeManager.getVolume().then(
    ({ volume }) => update({ isVolumeZero: volume === 0 }),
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
