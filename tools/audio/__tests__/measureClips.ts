// Run as a command, since the decoder is an ES module with WebAssembly, which Jest does not load.
import { MPEGDecoder } from 'mpg123-decoder'
import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

import { runCommand } from '../../command'
import { audibleRange } from '../speech/waveform'

export type Measure = { file: string; errors: number; leadInMs: number; soundMs: number }

runCommand(async ([folder = '']) => {
  const decoder = new MPEGDecoder()
  await decoder.ready
  const measures: Measure[] = []
  for (const file of readdirSync(folder)) {
    const { channelData, sampleRate, errors } = decoder.decode(readFileSync(join(folder, file)))
    const [first, last] = audibleRange(channelData[0] ?? new Float32Array()) ?? [0, 0]
    const ms = (samples: number) => Math.round((samples * 1000) / sampleRate) || 0
    measures.push({ file, errors: errors.length, leadInMs: ms(first), soundMs: ms(last - first) })
    await decoder.reset()
  }
  console.log(JSON.stringify(measures))
})
