import { type DictEntry, type Pack, phraseIdOf, unitOfOrder } from '../../src/models/course'
import { glossKey } from './glossary'
import { type CourseSource, type LevelSource, glossaryFor, readLevel } from './level'
import { findClashes } from './lookalikes'
import { withNewWords } from './newWords'
import { checkPatternIds, readPatterns } from './patterns'
import { check, readEach } from './sourceFile'

export const PACK_PATH = 'assets/content/pack.json'

/** A pack of the `wanted` levels, each checked by itself. All of the course's levels lend their glosses. */
export const buildLevels = (course: CourseSource, wanted: LevelSource[]): Pack => {
  const known = readPatterns(course.patternsPath)
  const dictionary: DictEntry[] = []
  const indexes = new Map<string, number>()
  const indexOf = (entry: DictEntry): number => {
    const key = JSON.stringify(entry)
    const index = indexes.get(key) ?? dictionary.push(entry) - 1
    indexes.set(key, index)
    return index
  }

  const levels = wanted.map(source => {
    const { level } = source
    const glossary = glossaryFor(source, course)
    const { units, lines } = readLevel(source)
    const phrases = readEach(lines, line => {
      const { order, hanzi, pinyin, english, words, blankable, tight, breaks, patterns } = line
      checkPatternIds(patterns, level, known)
      const id = phraseIdOf(level, order)
      const senses = words.map(word => {
        const entry = glossary.get(glossKey(word))
        check(entry !== undefined, `no gloss row for "${glossKey(word)}"; npm run course:glosses -- ${level} adds one`)
        return entry && indexOf(entry)
      })
      const segments = words.map(word => word.segment)
      const unit = unitOfOrder(order)
      const marks = {
        ...(tight.length > 0 && { tight }),
        ...(breaks.length > 0 && { breaks }),
        ...(patterns.length > 0 && { patterns }),
      }
      const audioFile = `${id}.mp3`
      const game = { blankable, distractors: '' }
      return { id, level, unit, order, hanzi, pinyin, english, segments, audioFile, ...game, senses, ...marks }
    })
    return { units, phrases }
  })
  const phrases = levels.flatMap(level => level.phrases)
  const shown = new Set(phrases.flatMap(phrase => phrase.patterns ?? []))
  return {
    units: levels.flatMap(level => level.units),
    phrases: withNewWords(phrases, dictionary),
    patterns: [...known.values()].filter(({ id }) => shown.has(id)),
    dictionary,
  }
}

/** The whole course, whose levels must also agree with each other. `withTiles` adds what needs CC-CEDICT. */
export const buildPack = (course: CourseSource): Pack => {
  const pack = buildLevels(course, course.levels)
  const clashes = findClashes(course, course.levels)
  check(clashes.length === 0, clashes.map(({ message }) => message).join('\n'))
  return pack
}

/** One record a line, so that a correction is a small diff. */
export const packText = (pack: Pack): string => {
  const lists = Object.entries(pack).map(
    ([name, records]) => `"${name}": [\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]`,
  )
  return `{\n${lists.join(',\n')}\n}\n`
}
