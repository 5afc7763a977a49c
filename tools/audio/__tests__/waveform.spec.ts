import { audibleRange, framed, levelled } from '../speech/waveform'
import { samplesIn } from '../units'

const soundBetween = (silenceMs: number) =>
  new Float32Array(samplesIn(2 * silenceMs + 500)).fill(0.1, samplesIn(silenceMs), samplesIn(silenceMs + 500))

describe('finishing a clip', () => {
  it.each([30, 900])('turns %i ms of silence at each end into 220 before and 200 after', silenceMs => {
    const clip = framed(soundBetween(silenceMs))
    expect(audibleRange(clip)).toEqual([samplesIn(220), clip.length - samplesIn(200)])
  })

  it('refuses silence', () => {
    expect(() => framed(new Float32Array(1000))).toThrow('no sound')
  })

  it('brings the loudness to -19 LUFS, unless a peak would pass -1 dBFS', () => {
    expect(levelled(Float32Array.of(0.01), -39)[0]).toBeCloseTo(0.1)
    expect(levelled(Float32Array.of(-0.5), -39)[0]).toBeCloseTo(-0.891)
  })
})
