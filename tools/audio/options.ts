import { availableParallelism } from 'node:os'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { CLIPS, PACK } from './paths'

type Options = { pack: string; out: string; jobs: number }

const USAGE = 'Usage: npm run audio -- [--pack PATH --out DIR] [--jobs N]'

export const readOptions = (args: string[]): Options => {
  const { values } = parseArgs({
    args,
    options: { pack: { type: 'string' }, out: { type: 'string' }, jobs: { type: 'string' } },
  })
  const pack = resolve(values.pack ?? PACK)
  const out = resolve(values.out ?? CLIPS)
  const jobs = Number(values.jobs ?? availableParallelism())
  if (!Number.isInteger(jobs) || jobs < 1) {
    throw new Error(`--jobs takes a whole number from 1.\n${USAGE}`)
  }
  if (out === CLIPS && pack !== PACK) {
    throw new Error(`Another pack needs its own --out, or it would replace the app's clips.\n${USAGE}`)
  }
  return { pack, out, jobs }
}
