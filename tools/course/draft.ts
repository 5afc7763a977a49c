import type { Pack } from '../../src/models/course'
import type { CourseSource, LevelSource } from './level'
import { findClashes } from './lookalikes'
import { buildLevels } from './pack'

/** `warnings` say which levels were left out, and what would stop the whole course's build. */
type Draft = { pack: Pack; warnings: string[] }

/** A pack in which only the `needed` levels have to build: another that does not is left out. */
export const buildDraft = (course: CourseSource, needed: LevelSource[]): Draft => {
  const isNeeded = (level: number): boolean => needed.some(source => source.level === level)
  const warnings: string[] = []
  const levels = course.levels.filter(source => {
    try {
      return isNeeded(source.level) || Boolean(buildLevels(course, [source]))
    } catch {
      warnings.push(`HSK ${source.level} does not build and is left out.`)
      return false
    }
  })
  const pack = buildLevels(course, levels)
  const clashes = findClashes(course, levels).filter(clash => clash.levels.some(isNeeded))
  return { pack, warnings: [...warnings, ...clashes.map(({ message }) => message)] }
}
