import { writeFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { webIcons } from '../../web/icons'
import { rasterIcons } from '../rasterIcons'
import { vectorIcons } from '../vectorIcons'

runCommand(async () => {
  const files = { ...vectorIcons(), ...(await rasterIcons()), ...(await webIcons()) }
  for (const [path, contents] of Object.entries(files)) {
    writeFileSync(path, contents)
    console.log(path)
  }
})
