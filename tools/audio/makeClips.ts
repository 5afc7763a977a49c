import { readFileSync } from 'node:fs'

import type { Pack } from '../../src/models/course'
import { runCommand } from '../command'
import { updateClips } from './clips/update'
import { readOptions } from './options'
import { CLIP_CACHE, manifestFor } from './paths'
import { openStudio } from './voice/studio'

const MS_IN_MINUTE = 60_000

runCommand(async args => {
  const { pack, out, jobs } = readOptions(args)
  const started = Date.now()
  const { kept, reused, recorded, removed } = await updateClips({
    phrases: (JSON.parse(readFileSync(pack, 'utf8')) as Pack).phrases,
    folder: out,
    manifestPath: manifestFor(out),
    cache: CLIP_CACHE,
    openStudio: () => openStudio(jobs),
    onRecorded: ({ phrase }, done, total) => {
      const minutesLeft = Math.ceil((((Date.now() - started) / done) * (total - done)) / MS_IN_MINUTE)
      console.log(`${done}/${total}, ${minutesLeft} min left: ${phrase.id} ${phrase.hanzi}`)
    },
  })
  console.log(`${out}: ${recorded} recorded, ${reused} reused, ${kept} up to date, ${removed} removed`)
})
