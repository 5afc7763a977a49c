import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { RECIPE } from '../recipe'
import { SAMPLE_RATE } from '../units'

const RAW_INPUT = `-hide_banner -nostats -f f32le -ar ${SAMPLE_RATE} -ac 1 -i -`.split(' ')
const MP3 = `-c:a libmp3lame -b:a ${RECIPE.finish.bitrate} -id3v2_version 0 -bitexact`.split(' ')

const ffmpeg = (args: string[], input?: Float32Array): string => {
  const { error, status, stderr } = spawnSync('ffmpeg', args, { input })
  if (status !== 0) {
    throw new Error(
      status === null && error
        ? `ffmpeg is needed to make clips (${error.message})`
        : `ffmpeg failed: ${String(stderr)}`,
    )
  }
  return String(stderr)
}

export const checkFfmpeg = (): void => {
  ffmpeg(['-version'])
}

/** Integrated loudness in LUFS. */
export const loudnessOf = (samples: Float32Array): number => {
  const report = ffmpeg([...RAW_INPUT, '-af', 'ebur128', '-f', 'null', '-'], samples)
  const lufs = /Integrated loudness:\s+I:\s+(-?[\d.]+) LUFS/.exec(report)?.[1]
  if (lufs === undefined) {
    throw new Error(`ffmpeg reported no loudness: ${report}`)
  }
  return Number(lufs)
}

// Only into a file does ffmpeg write the header that lets a player skip the encoder's delay.
export const encodeMp3 = (samples: Float32Array): Buffer => {
  const folder = mkdtempSync(join(tmpdir(), 'clip-'))
  try {
    const path = join(folder, 'clip.mp3')
    ffmpeg([...RAW_INPUT, ...MP3, path], samples)
    return readFileSync(path)
  } finally {
    rmSync(folder, { recursive: true })
  }
}
