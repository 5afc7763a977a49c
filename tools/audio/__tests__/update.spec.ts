import { copyFileSync, cpSync, existsSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs'

import { type PhraseToSay, clipsOf } from '../clips/clip'
import { readManifest, staleClips } from '../clips/manifest'
import { updateClips } from '../clips/update'
import { readOptions } from '../options'
import { CLIPS, PACK, manifestFor } from '../paths'
import { phraseOf, scratchFolder } from './helpers'

const HELLO = phraseOf('h1-0001', '你好', 'nǐhǎo!')
const MUST_GO = phraseOf('h1-0002', '我 得 走 了', 'wǒ děi zǒu le.')
const THANKS = phraseOf('h1-0003', '谢谢', 'xièxie.')
const PHRASES = [HELLO, MUST_GO, THANKS]
const CORRECTED = [HELLO, { ...MUST_GO, pinyin: 'wǒ dé zǒu le.' }, THANKS]

const at = scratchFolder()

// The stand-in for the voice "records" what the script says, as text.
const update = (phrases: PhraseToSay[], { folder = 'clips', failsOn = '' } = {}) =>
  updateClips({
    phrases,
    folder: at(folder),
    manifestPath: manifestFor(at(folder)),
    cache: at('cache'),
    onRecorded: () => {},
    openStudio: async () => ({
      record: async ({ says }) => (says === failsOn ? Promise.reject(new Error('out of memory')) : Buffer.from(says)),
      close: async () => {},
    }),
  })

const staleIds = (phrases: PhraseToSay[]) =>
  staleClips(clipsOf(phrases), readManifest(manifestFor(at('clips'))), at('clips')).map(({ phrase }) => phrase.id)

const contents = () => readdirSync(at('clips')).map(file => readFileSync(at(`clips/${file}`), 'utf8'))

describe('updating clips', () => {
  beforeEach(() => update(PHRASES))

  it('records each phrase once', async () => {
    expect(contents()).toEqual(['ni2hao3!', 'wo3 dei2 zou3 le5.', 'xie4xie5.'])
    expect(await update(PHRASES)).toEqual({ kept: 3, reused: 0, recorded: 0, removed: 0 })
  })

  it('remakes exactly the clip whose pinyin changed', async () => {
    expect(staleIds(CORRECTED)).toEqual([MUST_GO.id])
    expect(await update(CORRECTED)).toMatchObject({ kept: 2, recorded: 1 })
    expect(staleIds(CORRECTED)).toEqual([])
  })

  it('restores a missing and an altered clip', async () => {
    rmSync(at('clips/h1-0001.mp3'))
    writeFileSync(at('clips/h1-0003.mp3'), 'noise')
    rmSync(at('cache'), { recursive: true })
    expect(staleIds(PHRASES)).toEqual([HELLO.id, THANKS.id])
    await update(PHRASES)
    expect(contents()).toEqual(['ni2hao3!', 'wo3 dei2 zou3 le5.', 'xie4xie5.'])
  })

  it('moves renumbered clips and removes dropped ones, even without a cache', async () => {
    rmSync(at('cache'), { recursive: true })
    const renumbered = [phraseOf('h1-0001', '谢谢', 'xièxie.'), phraseOf('h1-0002', '你好', 'nǐhǎo!')]
    expect(await update(renumbered)).toEqual({ kept: 0, reused: 2, recorded: 0, removed: 1 })
    expect(contents()).toEqual(['xie4xie5.', 'ni2hao3!'])
  })

  it('fills another folder from the cache', async () => {
    expect(await update(PHRASES, { folder: 'other' })).toMatchObject({ reused: 3, recorded: 0 })
  })

  it('accepts a folder that was copied with its manifest', async () => {
    cpSync(at('clips'), at('copy'), { recursive: true })
    copyFileSync(manifestFor(at('clips')), manifestFor(at('copy')))
    expect(await update(PHRASES, { folder: 'copy' })).toMatchObject({ kept: 3 })
  })

  it('names the phrase that fails, leaves its old clip whole, and resumes', async () => {
    const phrases = [phraseOf('h1-0004', '再见', 'zàijiàn!'), ...CORRECTED]
    await expect(update(phrases, { failsOn: 'wo3 de2 zou3 le5.' })).rejects.toThrow(/h1-0002 我得走了.*out of memory/)
    expect(staleIds(PHRASES)).toEqual([])
    expect(await update(phrases)).toMatchObject({ kept: 3, recorded: 1 })
  })

  it('names every phrase that cannot be spelt, before it changes anything', async () => {
    const phrases = [phraseOf('h1-0004', '嗯 好', 'ǹg, hǎo.'), phraseOf('h1-0005', '好', 'hǎoi.')]
    await expect(update(phrases)).rejects.toThrow(/h1-0004 嗯好.*"ǹg,"\nh1-0005 好.*"hǎoi"/)
    expect(existsSync(at('clips/h1-0001.mp3'))).toBe(true)
  })
})

describe('options', () => {
  it("defaults to the app's pack and clips", () => {
    expect(readOptions([])).toMatchObject({ pack: PACK, out: CLIPS })
  })

  it("keeps a draft's clips out of the app", () => {
    expect(() => readOptions(['--pack', at('draft.json')])).toThrow('--out')
  })

  it.each(['0', '1.5', 'many'])('refuses --jobs %s', jobs => {
    expect(() => readOptions(['--jobs', jobs])).toThrow('--jobs')
  })
})
