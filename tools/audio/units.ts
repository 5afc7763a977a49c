export const SAMPLE_RATE = 24000
/** The model gives each token's length in units of so many milliseconds. */
export const UNIT_MS = 25
/** The model gives pitch and energy for each frame of so many milliseconds. */
export const FRAME_MS = 12.5

const MS_IN_SECOND = 1000

export const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE) / MS_IN_SECOND)
export const frameAt = (ms: number): number => Math.round(ms / FRAME_MS)
