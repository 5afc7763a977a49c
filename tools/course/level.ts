import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { LEVELS, PHRASES_PER_UNIT, type Unit, unitOfOrder } from '../../src/models/course'
import { type Glossary, readGlossary } from './glossary'
import { type PhraseLine, readPhraseLine } from './phraseLine'
import { type SourceLine, check, readEach, readLines } from './sourceFile'

export type LevelSource = { level: number; phrasesPath: string; glossesPath: string }

const sourceIn = (folder: string, level: number): LevelSource => ({
  level,
  phrasesPath: join(folder, `hsk${level}`, 'phrases.txt'),
  glossesPath: join(folder, `hsk${level}`, 'glosses.txt'),
})

/** Each level from the last of the folders that has it. */
export const findLevels = (...folders: string[]): LevelSource[] =>
  LEVELS.flatMap(level =>
    folders
      .map(folder => sourceIn(folder, level))
      .filter(source => existsSync(source.phrasesPath))
      .slice(-1),
  )

export const levelsWithDrafts = (): LevelSource[] => findLevels('content', join('content', 'drafts'))

export const namedLevel = (argument: string | undefined): LevelSource => {
  const source = levelsWithDrafts().find(({ level }) => String(level) === argument)
  check(source, 'Name a level, 1 to 6, that has a phrases.txt.')
  return source
}

/** The level's own rows, over those of the levels below it. */
export const glossaryFor = (level: number, sources: LevelSource[]): Glossary =>
  new Map(sources.filter(source => source.level <= level).flatMap(source => [...readGlossary(source.glossesPath)]))

export const readLevel = ({
  level,
  phrasesPath,
}: LevelSource): { units: Unit[]; lines: (PhraseLine & SourceLine)[] } => {
  const units: Unit[] = []
  const sourceLines = readLines(phrasesPath)
  let count = 0
  const lines = readEach(sourceLines, line => {
    if (line.text.startsWith('#')) {
      const title = line.text.slice(1).trim()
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
