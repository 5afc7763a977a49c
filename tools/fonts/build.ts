import { statSync } from 'node:fs'

import { runCommand } from '../command'
import { FACE_NAMES, fontPathOf } from './faces'
import { PACK_PATH, readSigns } from './signs'
import { writeFonts } from './writeFonts'

runCommand(async ([packPath = PACK_PATH]) => {
  const { chinese } = readSigns(packPath)
  await writeFonts(chinese)
  console.log(`${chinese.length} Chinese signs`)
  for (const path of FACE_NAMES.map(fontPathOf)) {
    console.log(`${path}: ${statSync(path).size.toLocaleString('en')} bytes`)
  }
})
