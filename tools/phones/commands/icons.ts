import { writeFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { rasterIcons } from '../rasterIcons'
import { vectorIcons } from '../vectorIcons'

runCommand(async () => {
  for (const [path, contents] of Object.entries({ ...vectorIcons(), ...(await rasterIcons()) })) {
    writeFileSync(path, contents)
    console.log(path)
  }
})
