import { execFileSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { clipsOf } from '../clips/clip'
import { readManifest, staleClips } from '../clips/manifest'
import { CLIPS, manifestFor } from '../paths'
import { coursePhrases, unknownTokens } from './helpers'
import type { Measure } from './measureClips'

describe("the course's clips (`npm run audio` mends a failure)", () => {
  const phrases = coursePhrases()
  const manifest = readManifest(manifestFor(CLIPS))

  it('need only tokens that the model knows', () => {
    expect(clipsOf(phrases).flatMap(({ script }) => unknownTokens(script.tokens))).toEqual([])
  })

  it('match the pack and the manifest', () => {
    expect(staleClips(clipsOf(phrases), manifest, CLIPS).map(({ phrase }) => phrase.id)).toEqual([])
  })

  it('are one for each phrase, with no stray', () => {
    expect(readdirSync(CLIPS).sort()).toEqual(phrases.map(({ audioFile }) => audioFile).sort())
    expect([...manifest.keys()].sort()).toEqual(phrases.map(({ id }) => id).sort())
  })

  it('decode, are not silent, and have 150 to 300 ms of lead-in', () => {
    const command = ['--import', 'tsx', join(__dirname, 'measureClips.ts'), CLIPS]
    const measures = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' })) as Measure[]
    const isFit = ({ errors, soundMs, leadInMs }: Measure) =>
      errors === 0 && soundMs >= 300 && leadInMs >= 150 && leadInMs <= 300
    expect(measures).toHaveLength(phrases.length)
    expect(measures.filter(measure => !isFit(measure))).toEqual([])
  })
})
