import { expect, test } from '@playwright/test'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import manifest from '../package.json'
import { HOST, serve } from '../tools/serve/server'

let folder: string

test.beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'packed-'))
})

test.afterAll(() => rmSync(folder, { recursive: true }))

/** Packs a copy without its scripts, as npm would build `dist/` again under the other tests. */
const unpackedCommand = (): string => {
  manifest.files.forEach(path => cpSync(path, join(folder, path), { recursive: true }))
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }))
  const archive = execFileSync('npm', ['pack', '--silent'], { cwd: folder, encoding: 'utf8' }).trim()
  execFileSync('tar', ['-xzf', archive], { cwd: folder })
  // Installing would fetch all of React Native. The command may use only what an install would give it.
  mkdirSync(join(folder, 'node_modules'))
  for (const name of Object.keys(manifest.dependencies).filter(dependency => !dependency.startsWith('@'))) {
    symlinkSync(resolve('node_modules', name), join(folder, 'node_modules', name))
  }
  return join(folder, 'package', manifest.bin['chinese-phrase-learning'])
}

const freePort = async (): Promise<number> => {
  const server = await serve(folder, 0)
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

test('the packed command serves the app, and an address of version 1.0.0 finds its screen', async ({ page }) => {
  const path = unpackedCommand()
  const port = await freePort()
  const address = `http://${HOST}:${port}/`
  const command = spawn(process.execPath, [path, '--port', String(port)], { cwd: tmpdir() })
  try {
    const [said] = await Promise.race([once(command.stdout, 'data'), once(command.stderr, 'data')])
    expect(String(said)).toContain(`is at ${address}`)
    await page.goto(`${address}hsk/1`)
    await expect(page.getByTestId('unit-1')).toBeVisible()
    await expect(page).toHaveURL(`${address}?at=hsk/1`)
    for (const file of ['sw.js', 'manifest.json', 'icon-192.png', 'audio/h6-0001.mp3']) {
      await expect(await page.request.get(address + file)).toBeOK()
    }
  } finally {
    command.kill()
  }
})
