import { RECIPE } from '../recipe'
import { samplesIn } from '../units'

const DECIBELS_IN_TENFOLD = 20
const TENFOLD = 10

const amplitudeOf = (decibels: number): number => TENFOLD ** (decibels / DECIBELS_IN_TENFOLD)

// A fade keeps a cut from clicking.
const faded = (samples: Float32Array): Float32Array => {
  const fade = samplesIn(RECIPE.finish.fadeMs)
  return samples.map((sample, index) => sample * Math.min(1, index / fade, (samples.length - 1 - index) / fade))
}

export const cutAt = (samples: Float32Array, ms: number): Float32Array => faded(samples.subarray(samplesIn(ms)))

/** One gain from the measured loudness to the recipe's, or as near as the peak allows. */
export const levelled = (samples: Float32Array, lufs: number): Float32Array => {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0)
  const gain = Math.min(amplitudeOf(RECIPE.finish.lufs - lufs), amplitudeOf(RECIPE.finish.peakDb) / peak)
  return samples.map(sample => sample * gain)
}

/** The first and the last sample that can be heard, or null in silence. */
export const audibleRange = (samples: Float32Array): [number, number] | null => {
  const quiet = amplitudeOf(RECIPE.finish.quietDb)
  const isAudible = (sample: number): boolean => Math.abs(sample) > quiet
  const first = samples.findIndex(isAudible)
  return first === -1 ? null : [first, samples.findLastIndex(isAudible)]
}

/** Trims or pads both ends. The lead-in gives Bluetooth headphones time to wake. */
export const framed = (samples: Float32Array): Float32Array => {
  const range = audibleRange(samples)
  if (!range) {
    throw new Error('the voice made no sound')
  }
  const from = range[0] - samplesIn(RECIPE.finish.leadInMs)
  const to = range[1] + samplesIn(RECIPE.finish.tailMs)
  const clip = new Float32Array(to - from)
  clip.set(faded(samples.subarray(Math.max(from, 0), to)), Math.max(-from, 0))
  return clip
}
