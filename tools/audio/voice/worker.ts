/* eslint import-x/no-unresolved: off -- the root install lacks these packages; `tsc -p tools/audio` checks them */
import { worker } from 'workerpool'

import type { Script } from '../speech/script'
import { framed, levelled } from '../speech/waveform'
import { encodeMp3, loudnessOf } from './ffmpeg'
import { type Voice, loadVoice } from './kokoro'

let voice: Voice | undefined

// Base64, since messages between processes are JSON.
const record = async (script: Script): Promise<string> => {
  voice ??= await loadVoice()
  const samples = await voice(script)
  return encodeMp3(framed(levelled(samples, loudnessOf(samples)))).toString('base64')
}

worker({ record })
