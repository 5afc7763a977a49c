import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const executablePath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder => NAMES.map(name => join(folder, name)))
  .find(existsSync)

if (!executablePath) {
  throw new Error(`No browser found. Put one of these on PATH: ${NAMES.join(', ')}.`)
}

export const LAUNCH_OPTIONS = {
  executablePath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
}

export const PHONE = { width: 390, height: 844 }
