import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { originOf, serve } from '../server'

const CLIP = Buffer.from(Array.from({ length: 1000 }, (_, index) => index % 251))

describe('the server', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dist-'))
  mkdirSync(join(folder, 'audio'))
  writeFileSync(join(folder, 'index.html'), 'the app')
  writeFileSync(join(folder, 'audio/clip.mp3'), CLIP)
  const started = serve(folder, 0)
  const ask = async (path: string, init?: RequestInit) =>
    fetch(originOf(await started) + path, { redirect: 'manual', ...init })
  const askForRange = (range: string) => ask('/audio/clip.mp3', { headers: { Range: `bytes=${range}` } })

  afterAll(async () => {
    ;(await started).close().closeAllConnections()
    rmSync(folder, { recursive: true })
  })

  it('listens on this machine only', async () => {
    expect(((await started).address() as AddressInfo).address).toBe('127.0.0.1')
  })

  it.each(['/', '/?at=hsk/1/2'])('gives the app at %s', async path => {
    expect(await (await ask(path)).text()).toBe('the app')
  })

  it.each([
    ['/hsk/1/2', '/?at=hsk/1/2'],
    ['/review', '/?at=review'],
    ['/quiz/1/1', '/?at=quiz/1/1'],
    ['/phrase/h1-0001/?from=bookmark', '/?at=phrase/h1-0001'],
  ])('leads %s, an address of version 1.0.0, to %s', async (path, location) => {
    const response = await ask(path)
    expect([response.status, response.headers.get('Location')]).toEqual([302, location])
  })

  it.each([
    ['0-0', 0, 0],
    ['-100', 900, 999],
    ['500-', 500, 999],
    ['990-2000', 990, 999],
  ])('gives bytes %s of a clip', async (range, first, last) => {
    const response = await askForRange(range)
    expect([response.status, response.headers.get('Content-Range')]).toEqual([206, `bytes ${first}-${last}/1000`])
    expect(Buffer.from(await response.arrayBuffer())).toEqual(CLIP.subarray(first, last + 1))
  })

  it.each(['500-100', '1000-'])('refuses bytes %s, and carries on', async range => {
    const response = await askForRange(range)
    expect([response.status, response.headers.get('Content-Range')]).toEqual([416, 'bytes */1000'])
    expect((await ask('/')).status).toBe(200)
  })

  it.each([
    ['/audio/none.mp3', 404],
    ['//hsk/1', 404],
    ['/%', 400],
  ])('answers %s with %i', async (path, status) => {
    expect((await ask(path)).status).toBe(status)
  })
})
