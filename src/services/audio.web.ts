import { type StartClip, createAudioChannel } from './audioChannel'

/** Relative to the page, which may be in a sub-folder. */
const AUDIO_FOLDER = 'audio'
/** The browser refused to play before the first tap, or the play was interrupted. Nothing is wrong with the clip. */
const HARMLESS_ERRORS = ['NotAllowedError', 'AbortError']
const RELEASE_DELAY_MS = 200

const startClip: StartClip = (audioFile, speed, { onStart, onEnd, onError }) => {
  const element = new Audio(`${AUDIO_FOLDER}/${audioFile}`)
  // Loading resets the rate to the default one, so both are set.
  element.defaultPlaybackRate = speed
  element.playbackRate = speed
  element.preservesPitch = true
  element.addEventListener('ended', onEnd)
  element.addEventListener('error', onError)
  // Safari plays only when asked within the tap itself, so this does not wait for the load.
  element.play().then(onStart, (error: DOMException) => (HARMLESS_ERRORS.includes(error.name) ? onEnd() : onError()))
  return () => {
    element.pause()
    // Loading without a source cancels the download and frees the decoder. It is slow, so the next card goes first.
    element.removeAttribute('src')
    setTimeout(() => element.load(), RELEASE_DELAY_MS)
  }
}

export const { playClip, stopClip } = createAudioChannel(startClip)
