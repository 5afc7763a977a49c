import maxBy from 'lodash/maxBy'
import sumBy from 'lodash/sumBy'

import type { Phrase } from './course'
import { type Course, type CourseLevel, type CourseUnit, findUnit, unitKey } from './courseIndex'
import type { LearnerData, Progress } from './learnerData'

const LESSON_SIZE = 5

export const unstudiedIn = (unit: CourseUnit, progress: Progress): Phrase[] => {
  const records = progress[unitKey(unit)]
  return unit.phrases.filter(({ id }) => !records?.[id]?.box)
}

const studiedIn = (unit: CourseUnit, progress: Progress): number =>
  unit.phrases.length - unstudiedIn(unit, progress).length

/** What Learn teaches next in this unit. */
export const lessonIn = (unit: CourseUnit, progress: Progress): Phrase[] =>
  unstudiedIn(unit, progress).slice(0, LESSON_SIZE)

const mostStudiedLevel = ({ levels }: Course, progress: Progress): CourseLevel | undefined =>
  maxBy(levels, ({ units }) => sumBy(units, unit => studiedIn(unit, progress)))

/** The saved current unit, or else the last with a lesson's worth studied, or else Continue's, or else the first of the level most studied. */
export const currentUnitOf = (
  course: Course,
  { settings, progress }: Pick<LearnerData, 'settings' | 'progress'>,
): CourseUnit | undefined =>
  (settings.currentUnit && findUnit(course, settings.currentUnit)) ??
  course.units.findLast(unit => studiedIn(unit, progress) >= LESSON_SIZE) ??
  (settings.lastUnit ? findUnit(course, settings.lastUnit) : undefined) ??
  mostStudiedLevel(course, progress)?.units[0]

/** Where new phrases come from: the current unit, those after it, its level's gaps, the levels above, then any below. */
export const nextUnitOf = (
  course: Course,
  current: CourseUnit | undefined,
  progress: Progress,
): CourseUnit | undefined => {
  const place = current ? course.units.indexOf(current) : 0
  const round = [...course.units.slice(place), ...course.units.slice(0, place)]
  return [...round.filter(unit => unit.level === current?.level), ...round].find(
    unit => unstudiedIn(unit, progress).length > 0,
  )
}
