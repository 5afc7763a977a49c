import { readFileSync, writeFileSync } from 'node:fs'

import { COURSE_SIZE } from '../../../src/models/course'
import { runCommand } from '../../command'
import { readCedict } from '../cedict'
import { findCourse } from '../level'
import { PACK_PATH, buildPack, packText } from '../pack'
import { check } from '../sourceFile'
import { withTiles } from '../tiles/withTiles'

runCommand(async ([option]) => {
  check(option === undefined || option === '--check', 'Usage: npm run course:build [-- --check]')
  const pack = buildPack(findCourse('content'))
  check(
    pack.phrases.length === COURSE_SIZE,
    `The app opens only a pack of ${COURSE_SIZE} phrases; the sources hold ${pack.phrases.length}.`,
  )
  const text = packText(withTiles(pack, await readCedict()))
  if (option) {
    check(readFileSync(PACK_PATH, 'utf8') === text, `${PACK_PATH} is stale. Run: npm run course:build`)
  } else {
    writeFileSync(PACK_PATH, text)
  }
  console.log(
    `${PACK_PATH}: ${pack.phrases.length} phrases, ${pack.units.length} units, ${pack.dictionary.length} entries`,
  )
})
