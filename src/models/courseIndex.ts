import {
  type DictEntry,
  LEVELS,
  type Pack,
  type Pattern,
  type Phrase,
  type Unit,
  type UnitRef,
  unitOfOrder,
} from './course'

export type CourseUnit = Unit & { phrases: Phrase[] }

export type CourseLevel = { level: number; units: CourseUnit[]; phrases: Phrase[] }

export type Course = {
  levels: CourseLevel[]
  units: CourseUnit[]
  phrasesById: Map<string, Phrase>
  patternsById: Map<string, Pattern>
  dictionary: DictEntry[]
}

export const unitKey = ({ level, unit }: UnitRef): string => `${level}-${unit}`

/** Needs no pack, so that progress keeps its place even for an id that the pack lacks. */
export const unitKeyOfId = (phraseId: string): string =>
  unitKey({ level: Number(phraseId.charAt(1)), unit: unitOfOrder(Number(phraseId.slice(3))) })

export const indexCourse = (pack: Pack): Course => {
  const units = pack.units.map((unit): CourseUnit => ({ ...unit, phrases: [] }))
  const levels = LEVELS.map((level): CourseLevel => ({
    level,
    units: units.filter(unit => unit.level === level),
    phrases: [],
  }))
  const phrasesById = new Map<string, Phrase>()
  pack.phrases.forEach(phrase => {
    const level = levels[phrase.level - 1]
    const unit = level?.units[phrase.unit - 1]
    if (!unit) {
      throw new Error(`${phrase.id} belongs to no unit`)
    }
    level.phrases.push(phrase)
    unit.phrases.push(phrase)
    phrasesById.set(phrase.id, phrase)
  })
  const patternsById = new Map(pack.patterns.map(pattern => [pattern.id, pattern]))
  return { levels, units, phrasesById, patternsById, dictionary: pack.dictionary }
}

export const findLevel = (course: Course, level: number): CourseLevel | undefined => course.levels[level - 1]

export const findUnit = (course: Course, { level, unit }: UnitRef): CourseUnit | undefined =>
  findLevel(course, level)?.units[unit - 1]

export const patternsOf = (course: Course, phrase: Phrase): Pattern[] =>
  (phrase.patterns ?? []).flatMap(id => course.patternsById.get(id) ?? [])
