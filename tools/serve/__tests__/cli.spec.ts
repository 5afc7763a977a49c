import { spawnSync } from 'node:child_process'
import type { AddressInfo } from 'node:net'

import { serve } from '../server'

const run = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'tools/serve/cli.ts', ...args], { encoding: 'utf8' })

describe('the command', () => {
  const started = serve('dist', 0)

  afterAll(async () => (await started).close())

  it('says when the port is busy', async () => {
    const { port } = (await started).address() as AddressInfo
    expect(run('--port', String(port))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${port} is in use`),
    })
  })

  it('refuses a port that is no port', () => {
    expect(run('--port', 'eighty')).toMatchObject({ status: 1, stderr: expect.stringContaining('not "eighty"') })
  })
})
