import { existsSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { writeWhole } from '../files'
import type { Script } from '../speech/script'
import { type Clip, type PhraseToSay, clipsOf, failureIn } from './clip'
import { entryOf, readIntact, readManifest, staleClips, writeManifest } from './manifest'

export type Studio = { record: (script: Script) => Promise<Buffer>; close: () => Promise<void> }

type Update = {
  phrases: PhraseToSay[]
  folder: string
  manifestPath: string
  /** Holds every recording by its key, so that none is made twice for another id or folder. */
  cache: string
  /** Called only when something must be recorded. */
  openStudio: () => Promise<Studio>
  onRecorded: (clip: Clip, done: number, total: number) => void
}

type Outcome = { kept: number; reused: number; recorded: number; removed: number }

const recordAll = async (
  clips: Clip[],
  { openStudio, onRecorded }: Update,
  save: (clip: Clip, mp3: Buffer) => void,
): Promise<void> => {
  const studio = await openStudio()
  let done = 0
  try {
    await Promise.all(
      clips.map(async clip => {
        const mp3 = await studio.record(clip.script).catch((error: unknown) => {
          throw new Error(failureIn(clip.phrase, error), { cause: error })
        })
        save(clip, mp3)
        done += 1
        onRecorded(clip, done, clips.length)
      }),
    )
  } finally {
    await studio.close()
  }
}

/** Brings a folder in line with the phrases. Each clip is saved as it is done, so a stopped run resumes. */
export const updateClips = async (update: Update): Promise<Outcome> => {
  const { phrases, folder, manifestPath, cache } = update
  const clips = clipsOf(phrases)
  const manifest = readManifest(manifestPath)
  const stale = staleClips(clips, manifest, folder)
  const cached = (key: string): string => join(cache, `${key}.mp3`)
  const place = (clip: Clip, mp3: Buffer): void => {
    writeWhole(join(folder, clip.phrase.audioFile), mp3)
    manifest.set(clip.phrase.id, entryOf(clip, mp3))
    writeManifest(manifestPath, manifest)
  }

  // Before anything is overwritten, since a phrase may have moved to another's id.
  for (const entry of manifest.values()) {
    const mp3 = existsSync(cached(entry.key)) ? null : readIntact(folder, entry)
    if (mp3) {
      writeWhole(cached(entry.key), mp3)
    }
  }

  const reusable = stale.filter(({ key }) => existsSync(cached(key)))
  reusable.forEach(clip => place(clip, readFileSync(cached(clip.key))))

  const unrecorded = stale.filter(clip => !reusable.includes(clip))
  if (unrecorded.length > 0) {
    await recordAll(unrecorded, update, (clip, mp3) => {
      writeWhole(cached(clip.key), mp3)
      place(clip, mp3)
    })
  }

  const ids = new Set(phrases.map(({ id }) => id))
  const dropped = [...manifest].filter(([id]) => !ids.has(id))
  for (const [id, { file }] of dropped) {
    rmSync(join(folder, file), { force: true })
    manifest.delete(id)
  }
  writeManifest(manifestPath, manifest)
  return {
    kept: clips.length - stale.length,
    reused: reusable.length,
    recorded: unrecorded.length,
    removed: dropped.length,
  }
}
