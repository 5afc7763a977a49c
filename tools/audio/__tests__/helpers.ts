import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import type { Pack, Phrase } from '../../../src/models/course'
import type { PhraseToSay } from '../clips/clip'
import { PACK } from '../paths'
import { type Script, scriptOf } from '../speech/script'
import modelTokens from './fixtures/modelTokens.json'

export const coursePhrases = (): Phrase[] => (JSON.parse(readFileSync(PACK, 'utf8')) as Pack).phrases

export const phraseOf = (id: string, segments: string, pinyin: string): PhraseToSay => ({
  id,
  hanzi: segments.replaceAll(' ', ''),
  segments: segments.split(' '),
  pinyin,
  audioFile: `${id}.mp3`,
})

export const scriptFor = (segments: string, pinyin: string): Script => scriptOf(phraseOf('h1-0001', segments, pinyin))

/** The fixture holds the keys of `model.vocab` in the pinned tokenizer.json. */
export const unknownTokens = (tokens: string): string[] => [...tokens].filter(token => !modelTokens.includes(token))

/** Gives each test an empty folder, and returns the way to name a path in it. */
export const scratchFolder = (): ((name: string) => string) => {
  let folder = ''
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'audio-spec-'))
  })
  afterEach(() => rmSync(folder, { recursive: true }))
  return name => join(folder, name)
}
