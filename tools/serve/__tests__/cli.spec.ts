import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { serve } from '../server'

const run = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'tools/serve/cli.ts', ...args], { encoding: 'utf8' })

describe('the server', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dist-'))
  writeFileSync(join(folder, 'index.html'), 'the app')
  const started = serve(folder, 0)
  const address = async () => (await started).address() as AddressInfo

  afterAll(async () => {
    ;(await started).close().closeAllConnections()
    rmSync(folder, { recursive: true })
  })

  it("listens on this machine only, and gives the app for a screen's address but not for a missing clip", async () => {
    const { address: host, port } = await address()
    expect(host).toBe('127.0.0.1')
    expect(await (await fetch(`http://${host}:${port}/hsk/1/2`)).text()).toBe('the app')
    expect((await fetch(`http://${host}:${port}/audio/none.mp3`)).status).toBe(404)
  })

  it('says when the port is busy', async () => {
    const { port } = await address()
    expect(run('--port', String(port))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${port} is in use`),
    })
  })

  it('refuses a port that is no port', () => {
    expect(run('--port', 'eighty')).toMatchObject({ status: 1, stderr: expect.stringContaining('not "eighty"') })
  })
})
