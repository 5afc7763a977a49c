import { LEVELS } from '../../../src/models/course'
import { runCommand } from '../../command'
import { levelCoverage, patternSheet } from '../coverage'
import { buildDraft } from '../draft'
import { courseWithDrafts } from '../level'
import { readPatterns } from '../patterns'
import { check } from '../sourceFile'

runCommand(named => {
  const course = courseWithDrafts()
  const patterns = [...readPatterns(course.patternsPath).values()]
  const levels = course.levels.filter(({ level }) => named.includes(String(level)))
  const { pack, warnings } = buildDraft(course, levels)
  const reportOn = (name: string): string[] => {
    const chosen = patterns.filter(({ id, level }) => id === name || String(level) === name)
    check(chosen.length > 0, `"${name}" is neither a level nor an id in ${course.patternsPath}`)
    return [
      ...chosen.flatMap(pattern => patternSheet(pattern, pack.phrases)),
      ...(/^\d$/.test(name) ? levelCoverage(Number(name), patterns, pack.phrases) : []),
    ]
  }
  const report =
    named.length > 0 ? named.flatMap(reportOn) : LEVELS.flatMap(level => levelCoverage(level, patterns, pack.phrases))
  console.log([...report, ...warnings].join('\n'))
})
