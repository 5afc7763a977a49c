import { writeFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { findLevels } from '../level'
import { PACK_PATH, buildPack, packText } from '../pack'

runCommand(() => {
  const pack = buildPack(findLevels('content'))
  writeFileSync(PACK_PATH, packText(pack))
  console.log(
    `${PACK_PATH}: ${pack.phrases.length} phrases, ${pack.units.length} units, ${pack.dictionary.length} entries`,
  )
})
