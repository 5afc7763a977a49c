import { writeFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { buildDraft } from '../draft'
import { courseWithDrafts, namedLevel } from '../level'
import { packText } from '../pack'
import { check } from '../sourceFile'

runCommand(([path, ...named]) => {
  check(path, 'Usage: npm run course:draft -- OUTPUT.json [LEVEL ...]')
  const course = courseWithDrafts()
  const { pack, warnings } = buildDraft(course, named.length > 0 ? named.map(namedLevel) : course.levels)
  writeFileSync(path, packText(pack))
  console.log([...warnings, `${path}: ${pack.phrases.length} phrases`].join('\n'))
})
