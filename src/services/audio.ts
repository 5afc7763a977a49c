import { Platform } from 'react-native'
import Sound from 'react-native-sound'

import { type StartClip, createAudioChannel } from './audioChannel'

const AUDIO_FOLDER = Platform.OS === 'android' ? 'asset:/audio' : `${Sound.MAIN_BUNDLE}/audio`

// Ambient mixes with the learner's music and obeys the silent switch.
// Android gets no category: there it takes the audio focus for good, and Ambient means the notification volume.
if (Platform.OS === 'ios') {
  Sound.setCategory('Ambient')
}

const playAt = (sound: Sound, speed: number, onEnd: (success: boolean) => void): void => {
  if (speed === 1) {
    sound.play(onEnd)
  } else if (Platform.OS === 'android') {
    // Setting the speed starts Android's player, after which play would return early and never call back.
    sound.play(onEnd).setSpeed(speed)
  } else {
    sound.setSpeed(speed).play(onEnd)
  }
}

const startClip: StartClip = (audioFile, speed, { onStart, onEnd, onError }) => {
  let isReleased = false
  const sound = new Sound(audioFile, AUDIO_FOLDER, (error: unknown) => {
    if (error) {
      onError()
    } else if (isReleased) {
      // The library ignores a release during loading, and leaked players silence Android.
      sound.release()
    } else {
      onStart()
      playAt(sound, speed, success => (success ? onEnd() : onError()))
    }
  })
  return () => {
    isReleased = true
    sound.release()
  }
}

export const { playClip, stopClip } = createAudioChannel(startClip)

/** The library has this method, though its types leave it out. */
type VolumeReader = { getSystemVolume: (onVolume: (volume: number) => void) => void }

/** The system's volume, from 0 to 1. The method belongs to a sound but reads nothing of it, so none is loaded. */
export const readSystemVolume = (): Promise<number> =>
  new Promise(resolve => {
    const reader = Sound.prototype as Sound & VolumeReader
    reader.getSystemVolume(resolve)
  })
