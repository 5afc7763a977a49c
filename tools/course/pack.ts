import { type DictEntry, type Pack, type Phrase, phraseIdOf, unitOfOrder } from '../../src/models/course'
import { wordIdOf } from '../../src/models/words'
import { glossKey } from './glossary'
import { type LevelSource, glossaryFor, readLevel } from './level'
import { check, readEach } from './sourceFile'

export const PACK_PATH = 'assets/content/pack.json'

/** Builds the `wanted` levels. All of `sources` lend their glosses. */
export const buildPack = (sources: LevelSource[], wanted = sources): Pack => {
  const dictionary: DictEntry[] = []
  const indexes = new Map<string, number>()
  const indexOf = (entry: DictEntry): number => {
    const key = JSON.stringify(entry)
    const index = indexes.get(key) ?? dictionary.push(entry) - 1
    indexes.set(key, index)
    return index
  }
  const met = new Set<string>()
  const meet = (senses: Phrase['senses']): number[] =>
    senses.flatMap((sense, index) => {
      const entry = dictionary[sense ?? -1]
      if (!entry || met.has(wordIdOf(entry))) {
        return []
      }
      met.add(wordIdOf(entry))
      return [index]
    })

  const levels = wanted.map(source => {
    const { level } = source
    const glossary = glossaryFor(level, sources)
    const { units, lines } = readLevel(source)
    const phrases = readEach(lines, ({ order, hanzi, pinyin, english, words, blankable }): Phrase => {
      const id = phraseIdOf(level, order)
      const senses = words.map(word => {
        const entry = glossary.get(glossKey(word))
        check(entry !== undefined, `no gloss row for "${glossKey(word)}"; npm run course:glosses -- ${level} adds one`)
        return entry && indexOf(entry)
      })
      const segments = words.map(word => word.segment)
      const unit = unitOfOrder(order)
      return {
        id,
        level,
        unit,
        order,
        hanzi,
        pinyin,
        english,
        segments,
        audioFile: `${id}.mp3`,
        blankable,
        senses,
        newWords: meet(senses),
      }
    })
    return { units, phrases }
  })
  return {
    units: levels.flatMap(level => level.units),
    phrases: levels.flatMap(level => level.phrases),
    patterns: [],
    dictionary,
  }
}

/** One record a line, so that a correction is a small diff. */
export const packText = (pack: Pack): string => {
  const lists = Object.entries(pack).map(
    ([name, records]) => `"${name}": [\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]`,
  )
  return `{\n${lists.join(',\n')}\n}\n`
}
