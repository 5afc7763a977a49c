#!/usr/bin/env node
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { runCommand } from '../command'
import { HOST, serve } from './server'

// Fixed, as a browser keeps progress by address.
const DEFAULT_PORT = 8642
const HIGHEST_PORT = 65_535

const USAGE = `Usage: chinese-phrase-learning [--port NUMBER]

Serves the app on ${HOST}, on port ${DEFAULT_PORT} unless told otherwise.
The browser keeps progress by address, so use the same port each time.`

runCommand(async args => {
  const { values } = parseArgs({ args, options: { port: { type: 'string' }, help: { type: 'boolean', short: 'h' } } })
  if (values.help) {
    console.log(USAGE)
    return
  }
  const port = Number(values.port ?? DEFAULT_PORT)
  if (!Number.isInteger(port) || port < 1 || port > HIGHEST_PORT) {
    throw new Error(`--port takes a whole number from 1 to ${HIGHEST_PORT}, not "${values.port}".`)
  }
  const address = `http://${HOST}:${port}/`
  await serve(join(__dirname, '../../dist'), port).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${port} is in use. If the app is already running, open ${address}\n` +
            'Otherwise free the port, or choose another with --port, where the browser keeps separate progress.',
        )
      : error
  })
  console.log(`HSK Phrases is at ${address}`)
})
