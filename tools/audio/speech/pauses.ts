import { RECIPE } from '../recipe'
import { FRAME_MS } from '../units'
import type { Script } from './script'
import { startOf } from './timing'

/** A value for each frame. */
type Prosody = { pitch: Float32Array; energy: Float32Array }

/** Silences the punctuation inside a phrase. However long a comma is made, the model often hums through it. */
export const withPauses = ({ syllables }: Script, lengths: Float32Array, { pitch, energy }: Prosody): Prosody => {
  const { afterMs, beforeMs, fallMs, riseMs, energy: silent, voicelessFrom } = RECIPE.pause
  const pauses = syllables
    .slice(0, -1)
    .filter(({ endsClause }) => endsClause)
    .map(({ last }) => ({ from: startOf(lengths, last + 1) + afterMs, to: startOf(lengths, last + 2) - beforeMs }))
  // From 0 in speech to 1 in full silence.
  const depthAt = (frame: number): number => {
    const ms = frame * FRAME_MS
    return Math.max(
      0,
      ...pauses.map(({ from, to }) => Math.min(1, (ms + FRAME_MS - from) / fallMs, (to - ms) / riseMs)),
    )
  }
  return {
    pitch: pitch.map((hertz, frame) => (depthAt(frame) > voicelessFrom ? 0 : hertz)),
    energy: energy.map((value, frame) => Math.min(value, value + (silent - value) * depthAt(frame))),
  }
}
