/** Some loads never call back. A bundled clip takes milliseconds, so by now it is not coming. */
export const LOAD_TIMEOUT_MS = 5000

type ClipEvents = { onStart: () => void; onEnd: () => void; onError: () => void }

/**
 * Loads and plays a clip on one platform, and reports no event before it returns.
 * The function that it returns silences the clip for good, even during loading, and frees its player.
 */
export type StartClip = (audioFile: string, speed: number, events: ClipEvents) => () => void

export type AudioChannel = {
  /**
   * Replaces the clip in progress. `onFailure` is called at most once, and never after a stop or a replacement.
   * `speed` is 1 unless given, and leaves the pitch alone.
   */
  playClip: (audioFile: string, onFailure: () => void, speed?: number) => void
  stopClip: () => void
}

/** Plays one clip at a time. */
export const createAudioChannel = (startClip: StartClip): AudioChannel => {
  let current: { timeout?: ReturnType<typeof setTimeout>; release?: () => void } | null = null

  const stopClip = (): void => {
    const stopped = current
    current = null
    clearTimeout(stopped?.timeout)
    stopped?.release?.()
  }

  const playClip = (audioFile: string, onFailure: () => void, speed = 1): void => {
    stopClip()
    const clip: typeof current = {}
    current = clip

    const whileCurrent = (handle: () => void) => (): void => {
      if (current === clip) {
        handle()
      }
    }
    const onError = whileCurrent(() => {
      stopClip()
      onFailure()
    })

    clip.timeout = setTimeout(onError, LOAD_TIMEOUT_MS)
    clip.release = startClip(audioFile, speed, {
      onStart: () => clearTimeout(clip.timeout),
      onEnd: whileCurrent(stopClip),
      onError,
    })
  }

  return { playClip, stopClip }
}
