import { withPauses } from '../speech/pauses'
import { pitchCurve } from '../speech/pitchCurve'
import { phraseStart, tokenLengths, toneSpans } from '../speech/timing'
import { frameAt } from '../units'
import { scriptFor } from './helpers'

const TOKEN_UNITS = 3
const MODEL_HZ = 200

// Stands in for the model: tokens of one length, at one pitch and one energy.
const speak = (segments: string, pinyin: string) => {
  const script = scriptFor(segments, pinyin)
  const lengths = new Float32Array(script.tokens.length).fill(TOKEN_UNITS)
  const energy = new Float32Array(script.tokens.length * TOKEN_UNITS * 2).fill(5)
  return { script, lengths, energy, modelPitch: energy.map(() => MODEL_HZ) }
}

/** Each syllable's start, middle and end, in semitones from 235 Hz. */
const contours = (segments: string, pinyin: string) => {
  const { script, lengths, energy, modelPitch } = speak(segments, pinyin)
  const spans = toneSpans(script, lengths, energy)
  const curve = pitchCurve(spans, modelPitch, 0)
  return (syllable: number) => {
    const { start = 0, end = 0 } = spans.at(syllable) ?? {}
    const at = (place: number) => 12 * Math.log2((curve[frameAt(start + place * (end - start))] ?? 0) / 235)
    return { start: at(0.2), middle: at(0.55), end: at(0.85) }
  }
}

describe.each([
  ['within a clause', (pinyin: string) => contours('他 说 字 这个 字', `tā shuō ${pinyin} zhège zì.`)(2)],
  ['before a comma', (pinyin: string) => contours('他 说 字 这个 字', `tā shuō ${pinyin}, zhège zì.`)(2)],
  ['at the end', (pinyin: string) => contours('他 说 字', `tā shuō ${pinyin}.`)(2)],
])('%s', (_place, contourOf) => {
  it('holds a first tone high and level', () => {
    const { start, middle, end } = contourOf('tāng')
    expect(middle).toBeGreaterThan(2.5)
    expect(Math.abs(end - start)).toBeLessThan(0.6)
  })

  it('raises a second tone', () => {
    const { start, end } = contourOf('táng')
    expect(end - start).toBeGreaterThan(3)
  })

  it('keeps a third tone low', () => {
    const { start, middle, end } = contourOf('tǎng')
    expect(middle).toBeLessThan(start)
    expect(Math.max(middle, end)).toBeLessThan(-4)
  })

  it('drops a fourth tone from high', () => {
    const { start, end } = contourOf('tàng')
    expect(start).toBeGreaterThan(3)
    expect(start - end).toBeGreaterThan(4)
  })
})

describe('the pitch curve', () => {
  it('raises a third tone before a third', () => {
    const { start, end } = contours('你好', 'nǐhǎo!')(0)
    expect(end - start).toBeGreaterThan(2)
  })

  it('puts a neutral tone above a third before it, and below a first', () => {
    const [jiejie, gege] = [contours('姐姐', 'jiějie.'), contours('哥哥', 'gēge.')]
    expect(jiejie(1).middle).toBeGreaterThan(jiejie(0).middle + 3)
    expect(gege(1).middle).toBeLessThan(gege(0).middle - 3)
  })

  it('drifts down in a statement, but stays up in a question with 吗', () => {
    const statement = contours('他 今天 喝 咖啡', 'tā jīntiān hē kāfēi.')
    const question = contours('他 今天 喝 咖啡 吗', 'tā jīntiān hē kāfēi ma?')
    expect(statement(4).middle).toBeLessThan(statement(0).middle - 1)
    expect(question(4).middle).toBeCloseTo(question(0).middle, 1)
    expect(question(-1).middle).toBeGreaterThan(1)
  })

  it("finishes a last rise where the model's own pitch sinks", () => {
    const { script, lengths, energy, modelPitch } = speak('茶', 'chá.')
    const spans = toneSpans(script, lengths, energy)
    const last = frameAt(spans[0]?.end ?? 0)
    modelPitch.set([96, 30], last)
    const curve = pitchCurve(spans, modelPitch, 0)
    expect(curve[last]).toBeGreaterThan(280)
    expect(curve[last + 1]).toBe(0)
  })

  it('leaves the lead sentence and voiceless frames to the model', () => {
    const { script, lengths, energy, modelPitch } = speak('谢谢', 'xièxie.')
    const quietest = (script.leadStop ?? 0) * TOKEN_UNITS * 2 + 1
    energy[quietest] = -5
    modelPitch[quietest + 20] = 40
    const start = phraseStart(script, lengths, energy)
    const curve = pitchCurve(toneSpans(script, lengths, energy), modelPitch, start)
    expect(frameAt(start)).toBe(quietest)
    expect(new Set(curve.subarray(0, quietest))).toEqual(new Set([MODEL_HZ]))
    expect(curve[quietest + 20]).toBe(40)
    expect(curve[quietest + 21]).not.toBe(MODEL_HZ)
  })
})

describe('timing', () => {
  it('silences a comma, and nothing else', () => {
    const { script, lengths, energy, modelPitch } = speak('好 我们 明天 见', 'hǎo, wǒmen míngtiān jiàn.')
    const comma = script.tokens.indexOf(',')
    lengths[comma] = 11
    const paused = withPauses(script, lengths, { pitch: modelPitch, energy })
    const from = comma * TOKEN_UNITS * 2
    const to = from + 22
    expect(new Set(paused.energy.subarray(from + 7, to - 3))).toEqual(new Set([-8]))
    expect(new Set(paused.pitch.subarray(from + 7, to - 3))).toEqual(new Set([0]))
    expect(new Set([...paused.energy.subarray(0, from), ...paused.energy.subarray(to)])).toEqual(new Set([5]))
  })

  it.each([
    ['táng', 3],
    ['tǎng', 3],
    ['tàng', 0],
  ])('gives a last %s %i more units', (pinyin, more) => {
    const { script, lengths } = speak('字', `${pinyin}.`)
    expect(tokenLengths(script, lengths, lengths).at(-4)).toBe(TOKEN_UNITS + more)
  })

  it('lengthens a pause, and keeps both ends at natural speed', () => {
    const { script, lengths } = speak('好 我们 明天 见', 'hǎo, wǒmen míngtiān jiàn.')
    const chosen = [...tokenLengths(script, lengths, new Float32Array(lengths.length).fill(2))]
    const comma = script.tokens.indexOf(',')
    expect([chosen[0], ...chosen.slice(-4)]).toEqual([2, 3, 2, 2, 2])
    expect(Math.max(...chosen.slice(comma, comma + 2))).toBeGreaterThanOrEqual(TOKEN_UNITS + 4)
  })

  it('ends the last tone where the voice dies away', () => {
    const { script, lengths, energy } = speak('再见', 'zàijiàn.')
    const silentFrom = (script.syllables.at(-1)?.last ?? 0) * TOKEN_UNITS * 2 + 4
    expect(frameAt(toneSpans(script, lengths, energy.fill(-5, silentFrom)).at(-1)?.end ?? 0)).toBe(silentFrom)
  })
})
