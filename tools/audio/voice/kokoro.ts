/* eslint import-x/no-unresolved: off -- the root install lacks these packages; `tsc -p tools/audio` checks them */
import { readFileSync } from 'node:fs'
import { onnx } from 'onnx-proto'
import { InferenceSession, Tensor } from 'onnxruntime-node'

import { RECIPE } from '../recipe'
import { withPauses } from '../speech/pauses'
import { pitchCurve } from '../speech/pitchCurve'
import type { Script } from '../speech/script'
import { phraseStart, tokenLengths, toneSpans } from '../speech/timing'
import { cutAt } from '../speech/waveform'
import { type Cut, cutModel } from './graph'
import { MODEL_FILES } from './modelFiles'

export type Voice = (script: Script) => Promise<Float32Array>

type Tokenizer = { model: { vocab: Record<string, number> } }

const LENGTHS = '/encoder/Clip_output_0'
const FEATURES = '/encoder/MatMul_1_output_0'
const PITCH = '/encoder/Reshape_output_0'
const ENERGY = '/encoder/Reshape_1_output_0'
const WAVEFORM = 'waveform'

const STYLE_SIZE = 256
// The voice file has a style for each count of tokens, from one phoneme between the two ends.
const FEWEST_TOKENS = 3
// Each core runs a process of its own.
const ONE_THREAD = { intraOpNumThreads: 1, interOpNumThreads: 1 }

const outputOf = (result: InferenceSession.ReturnType, name: string): Tensor => result[name] as Tensor
const floatsOf = (result: InferenceSession.ReturnType, name: string): Float32Array =>
  outputOf(result, name).data as Float32Array

/** Kokoro in three parts, so that our lengths and our pitch go in between them. */
export const loadVoice = async (): Promise<Voice> => {
  const { vocab } = (JSON.parse(readFileSync(MODEL_FILES.tokenizer.path, 'utf8')) as Tokenizer).model
  const styles = new Float32Array(new Uint8Array(readFileSync(MODEL_FILES.voice.path)).buffer)
  const model = onnx.ModelProto.decode(readFileSync(MODEL_FILES.model.path))
  const open = (cut: Cut): Promise<InferenceSession> => InferenceSession.create(cutModel(model, cut), ONE_THREAD)
  const timer = await open({ inputs: ['input_ids', 'style', 'speed'], outputs: [LENGTHS] })
  const encoder = await open({ inputs: ['input_ids', 'style', LENGTHS], outputs: [FEATURES, PITCH, ENERGY] })
  const decoder = await open({ inputs: [FEATURES, PITCH, ENERGY, 'style'], outputs: [WAVEFORM] })

  const idOf = (token: string): bigint => {
    const id = vocab[token]
    if (id === undefined) {
      throw new Error(`the model has no token "${token}"`)
    }
    return BigInt(id)
  }

  return async script => {
    const shape = [1, script.tokens.length]
    const row = (script.tokens.length - FEWEST_TOKENS) * STYLE_SIZE
    const style = new Tensor(styles.slice(row, row + STYLE_SIZE), [1, STYLE_SIZE])
    const text = { input_ids: new Tensor(BigInt64Array.from(script.tokens, idOf), shape), style }
    const lengthsAt = async (speed: number): Promise<Float32Array> =>
      floatsOf(await timer.run({ ...text, speed: new Tensor(Float32Array.of(speed)) }), LENGTHS)

    const lengths = tokenLengths(script, await lengthsAt(RECIPE.lengths.speed), await lengthsAt(1))
    const encoded = await encoder.run({ ...text, [LENGTHS]: new Tensor(lengths, shape) })
    const natural = { pitch: floatsOf(encoded, PITCH), energy: floatsOf(encoded, ENERGY) }
    const { pitch, energy } = withPauses(script, lengths, natural)
    const start = phraseStart(script, lengths, energy)
    const decoded = await decoder.run({
      [FEATURES]: outputOf(encoded, FEATURES),
      [PITCH]: new Tensor(pitchCurve(toneSpans(script, lengths, energy), pitch, start), outputOf(encoded, PITCH).dims),
      [ENERGY]: new Tensor(energy, outputOf(encoded, ENERGY).dims),
      style,
    })
    return cutAt(floatsOf(decoded, WAVEFORM), start)
  }
}
