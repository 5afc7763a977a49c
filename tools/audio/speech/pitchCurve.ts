import { RECIPE } from '../recipe'
import { FRAME_MS } from '../units'
import type { Span } from './timing'

type Point = { ms: number; semitones: number }

const SEMITONES_IN_OCTAVE = 12
const KERNEL_DEVIATIONS = 4

const pointsOf = ({ start, end, syllable }: Span): Point[] => {
  const { placesAfterVoiceless, placesAfterVoiced } = RECIPE.pitch
  const places = syllable.voiced > syllable.first ? placesAfterVoiceless : placesAfterVoiced
  return places.map((place, index) => ({ ms: start + place * (end - start), semitones: syllable.targets[index] ?? 0 }))
}

// Each clause holds its end to the middle of the pause, so that no tone slides towards the next clause.
const holdsBetween = (span: Span, next: Span | undefined): Point[] => {
  if (!next || !span.syllable.endsClause) {
    return []
  }
  const ms = (span.end + next.start) / 2
  return [span.syllable.targets.at(-1), next.syllable.targets[0]].map((semitones = 0) => ({ ms, semitones }))
}

const interpolate = (points: Point[], ms: number): number => {
  const before = points.findLast(point => point.ms <= ms)
  const after = points.find(point => point.ms > ms)
  if (!before || !after) {
    return (before ?? after)?.semitones ?? 0
  }
  return before.semitones + ((after.semitones - before.semitones) * (ms - before.ms)) / (after.ms - before.ms)
}

const smoothed = (points: Point[], ms: number): number => {
  const deviation = RECIPE.pitch.smoothingMs
  const reach = Math.ceil((KERNEL_DEVIATIONS * deviation) / FRAME_MS) * FRAME_MS
  let sum = 0
  let weights = 0
  for (let offset = -reach; offset <= reach; offset += FRAME_MS) {
    const weight = Math.exp(-((offset / deviation) ** 2) / 2)
    sum += weight * interpolate(points, ms + offset)
    weights += weight
  }
  return sum / weights
}

// The model's pitch sinks as a clause dies away, while there is still voice: left in, it would undo a rise.
const isInEnding = ({ start, end, syllable }: Span, ms: number): boolean =>
  syllable.endsClause && ms >= (start + end) / 2 && ms < end + RECIPE.pitch.endingOverrunMs

/** The model's pitch in Hz, with ours in its place from `fromMs` on, wherever there is voice. */
export const pitchCurve = (spans: Span[], modelPitch: Float32Array, fromMs: number): Float32Array => {
  const { centreHz, voicedAboveHz, endingVoicedAboveHz } = RECIPE.pitch
  const points = spans.flatMap((span, index) => [...pointsOf(span), ...holdsBetween(span, spans[index + 1])])
  const oursAt = (ms: number): number => centreHz * 2 ** (smoothed(points, ms) / SEMITONES_IN_OCTAVE)
  return modelPitch.map((hertz, frame) => {
    const ms = frame * FRAME_MS
    if (spans.some(span => isInEnding(span, ms))) {
      return hertz > endingVoicedAboveHz ? oursAt(ms) : 0
    }
    return ms >= fromMs && hertz > voicedAboveHz ? oursAt(ms) : hertz
  })
}
