import { join } from 'node:path'

import { readIfPresent, sha256Of, writeWhole } from '../files'
import type { Clip } from './clip'

type Entry = { file: string; says: string; key: string; sha256: string }

/** By phrase id. */
type Manifest = Map<string, Entry>

export const readManifest = (path: string): Manifest => {
  try {
    return new Map(Object.entries(JSON.parse(readIfPresent(path)?.toString() ?? '{}') as Record<string, Entry>))
  } catch (error) {
    throw new Error(`${path} cannot be read (${String(error)}). Restore it from git.`, { cause: error })
  }
}

/** One clip a line, so that a correction is a small diff. */
export const writeManifest = (path: string, manifest: Manifest): void => {
  const lines = [...manifest].map(([id, entry]) => `${JSON.stringify(id)}: ${JSON.stringify(entry)}`)
  writeWhole(path, `{\n${lines.sort().join(',\n')}\n}\n`)
}

export const entryOf = ({ phrase, script, key }: Clip, mp3: Buffer): Entry => ({
  file: phrase.audioFile,
  says: script.says,
  key,
  sha256: sha256Of(mp3),
})

/** The entry's file, unless it is missing or altered. */
export const readIntact = (folder: string, { file, sha256 }: Entry): Buffer | null => {
  const mp3 = readIfPresent(join(folder, file))
  return mp3 && sha256Of(mp3) === sha256 ? mp3 : null
}

export const staleClips = (clips: Clip[], manifest: Manifest, folder: string): Clip[] =>
  clips.filter(({ phrase, key }) => {
    const entry = manifest.get(phrase.id)
    return entry?.key !== key || entry.file !== phrase.audioFile || !readIntact(folder, entry)
  })
