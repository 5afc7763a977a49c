import { writeFileSync } from 'node:fs'

import { COURSE_SIZE } from '../../../src/models/course'
import { runCommand } from '../../command'
import { findCourse } from '../level'
import { PACK_PATH, buildPack, packText } from '../pack'
import { check } from '../sourceFile'

runCommand(() => {
  const pack = buildPack(findCourse('content'))
  check(
    pack.phrases.length === COURSE_SIZE,
    `The app opens only a pack of ${COURSE_SIZE} phrases; the sources hold ${pack.phrases.length}.`,
  )
  writeFileSync(PACK_PATH, packText(pack))
  console.log(
    `${PACK_PATH}: ${pack.phrases.length} phrases, ${pack.units.length} units, ${pack.dictionary.length} entries`,
  )
})
