import { writeFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { type LevelSource, levelsWithDrafts } from '../level'
import { buildPack, packText } from '../pack'
import { check } from '../sourceFile'

// With a level named, an unfinished draft of another level is left out and stops nothing.
runCommand(([path, named]) => {
  check(path, 'Usage: npm run course:draft -- OUTPUT.json [LEVEL]')
  const sources = levelsWithDrafts()
  const isWanted = (source: LevelSource): boolean => {
    try {
      return named === undefined || String(source.level) === named || Boolean(buildPack(sources, [source]))
    } catch {
      console.log(`HSK ${source.level} does not build and is left out.`)
      return false
    }
  }
  const pack = buildPack(sources, sources.filter(isWanted))
  writeFileSync(path, packText(pack))
  console.log(`${path}: ${pack.phrases.length} phrases`)
})
