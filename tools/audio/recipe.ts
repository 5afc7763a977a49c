/* eslint-disable no-magic-numbers */
import type { Tone } from '../../src/models/pinyin'

/** A syllable's pitch at its start, middle and end, in semitones. */
export type Shape = readonly [number, number, number]

type FullTone = Exclude<Tone, 5>

/** Everything that decides how a clip sounds. A change here makes every clip stale. */
export const RECIPE = {
  /** Raise this after a change to the code that alters the sound of the same phonemes and pitch targets. */
  revision: 1,
  sha256: {
    model: '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
    tokenizer: '77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34',
    voice: '5dde6e1c9c4f12c8b327bc29c0cee361a23b52b952c04636858ba637ec66e640',
  },
  lengths: { speed: 0.95, keptAtEnd: 3, pauseUnits: 10, leadPauseUnits: 8, risingEndUnits: 3 },
  pause: { afterMs: 25, beforeMs: 12.5, fallMs: 75, riseMs: 37.5, energy: -8, voicelessFrom: 0.7 },
  span: { earliestOnsetMs: 100, longestEndingMs: 200, loudPercentile: 0.9, energyDrop: 3.5 },
  pitch: {
    centreHz: 235,
    voicedAboveHz: 118,
    endingVoicedAboveHz: 60,
    endingOverrunMs: 75,
    smoothingMs: 15,
    placesAfterVoiceless: [0.1, 0.5, 0.9],
    placesAfterVoiced: [0.25, 0.58, 0.92],
  },
  finish: { fadeMs: 10, quietDb: -45, leadInMs: 220, tailMs: 200, lufs: -19, peakDb: -1, bitrate: '48k' },
} as const

/** These reach a clip through its script, so a change makes only the clips stale that it touches. */
export const INTONATION: {
  withinClause: Record<FullTone, Shape>
  endingClause: Record<FullTone, Shape>
  /** By the spoken tone before it; a pause counts as neutral. */
  neutralAfter: Record<Tone, Shape>
  questionParticle: Shape
  scale: number
  driftSemitones: number
  driftSteps: number
} = {
  withinClause: { 1: [3.5, 3.5, 3.5], 2: [-2.5, -1, 3], 3: [-3.5, -6, -6], 4: [5, 2.5, -2] },
  endingClause: { 1: [3.5, 3.5, 4], 2: [-2.5, -1.5, 5], 3: [-5, -9, -5.5], 4: [6, 2, -4.5] },
  neutralAfter: { 1: [0, -2, -3], 2: [1.5, -1, -2], 3: [-2, 0, 1], 4: [-4, -4.5, -5], 5: [-2.5, -3.5, -4] },
  questionParticle: [1, 1.5, 2],
  scale: 0.9,
  driftSemitones: 2,
  driftSteps: 6,
}

/** Alone, a very short phrase is drawled, so it is said after this sentence and cut from it. */
export const LEAD = {
  upToSyllables: 5,
  segments: ['现在', '我们', '开始', '学习', '第一', '课'],
  pinyin: 'xiànzài wǒmen kāishǐ xuéxí dìyī kè.',
}
