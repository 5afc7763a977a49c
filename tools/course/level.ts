import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { LEVELS, PHRASES_PER_UNIT, type Unit, unitOfOrder } from '../../src/models/course'
import { type Glossary, readGlossary } from './glossary'
import { type PhraseLine, readPhraseLine } from './phraseLine'
import { type SourceLine, check, readEach, readField, readLines } from './sourceFile'
import { english } from './typing'

export type LevelSource = { level: number; phrasesPath: string; glossesPath: string }

export type CourseSource = { levels: LevelSource[]; patternsPath: string; lookalikesPath: string }

const sourceIn = (folder: string, level: number): LevelSource => ({
  level,
  phrasesPath: join(folder, `hsk${level}`, 'phrases.txt'),
  glossesPath: join(folder, `hsk${level}`, 'glosses.txt'),
})

/** A level in `draftsFolder` takes the place of the one in `folder`. */
export const findCourse = (folder: string, draftsFolder = folder): CourseSource => ({
  levels: LEVELS.flatMap(
    level =>
      [sourceIn(draftsFolder, level), sourceIn(folder, level)].find(source => existsSync(source.phrasesPath)) ?? [],
  ),
  patternsPath: join(folder, 'patterns.txt'),
  lookalikesPath: join(folder, 'lookalikes.txt'),
})

export const courseWithDrafts = (): CourseSource => findCourse('content', join('content', 'drafts'))

export const namedLevel = (argument: string | undefined): LevelSource => {
  const source = courseWithDrafts().levels.find(({ level }) => String(level) === argument)
  check(source, 'Name a level, 1 to 6, that has a phrases.txt.')
  return source
}

/** The level's own rows, over those of the levels below it. A bad row stops only the level that holds it. */
export const glossaryFor = (source: LevelSource, { levels }: CourseSource): Glossary => {
  const { glossary, faults } = readGlossary(source.glossesPath)
  check(faults.length === 0, faults.join('\n'))
  const below = levels.filter(({ level }) => level < source.level)
  return new Map([...below.flatMap(({ glossesPath }) => [...readGlossary(glossesPath).glossary]), ...glossary])
}

export const readLevel = ({
  level,
  phrasesPath,
}: LevelSource): { units: Unit[]; lines: (PhraseLine & SourceLine)[] } => {
  const units: Unit[] = []
  const sourceLines = readLines(phrasesPath)
  let count = 0
  const lines = readEach(sourceLines, line => {
    if (line.text.startsWith('#')) {
      const title = readField(line.text.slice(1), english)
      units.push({ level, unit: units.length + 1, title })
      check(title && line !== sourceLines.at(-1), 'a unit needs a title and phrases')
      check(
        count === (units.length - 1) * PHRASES_PER_UNIT,
        `a unit starts after every ${PHRASES_PER_UNIT} phrases, not after ${count}`,
      )
      return []
    }
    count += 1
    const phrase = readPhraseLine(line.text)
    check(phrase.order === count, `is numbered ${phrase.order} where ${count} belongs`)
    check(count % PHRASES_PER_UNIT !== 1 || units.length >= unitOfOrder(count), 'needs a "# Title" line before it')
    return [{ ...line, ...phrase }]
  }).flat()
  check(lines.length > 0, `${phrasesPath}: has no phrases`)
  return { units, lines }
}
