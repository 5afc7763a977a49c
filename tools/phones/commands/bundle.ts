import { statSync } from 'node:fs'

import { runCommand } from '../../command'
import { PLATFORMS } from '../paths'
import { buildReleaseBundle } from '../releaseBundle'

const BYTES_PER_MB = 1_000_000

const sizeOf = (path: string): string => `${(statSync(path).size / BYTES_PER_MB).toFixed(2)} MB`

runCommand(([entry = 'index.js']) => {
  for (const platform of PLATFORMS) {
    const { script, bytecode } = buildReleaseBundle(platform, entry)
    console.log(`${bytecode}: ${sizeOf(bytecode)} of bytecode, from ${sizeOf(script)} of JavaScript`)
  }
})
