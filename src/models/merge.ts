import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import uniqBy from 'lodash/uniqBy'

import { answerTimeOf } from './boxes'
import { type LearnerData, dayLogOf, entriesOf, progressOf } from './learnerData'

const answerCount = (data: LearnerData): number => sumBy(entriesOf(data.progress), 'seenCount')

const eachOnce = <Entry extends { id: string; finishedAt: string }>(own: Entry[], other: Entry[]): Entry[] => {
  const all = uniqBy([...own, ...other], 'id')
  return all.length === own.length ? own : sortBy(all, entry => Date.parse(entry.finishedAt))
}

/**
 * Joins two sets of progress and loses no work: wherever they differ, the side with more answers wins, and on a full
 * tie `own` does. Joining the same one again changes nothing.
 */
export const mergeData = (own: LearnerData, other: LearnerData): LearnerData => ({
  settings:
    answerCount(other) > answerCount(own)
      ? { ...other.settings, lastBackupAt: own.settings.lastBackupAt ?? other.settings.lastBackupAt }
      : own.settings,
  // Sorted so that the winner comes last, and takes the place.
  progress: progressOf(sortBy([...entriesOf(other.progress), ...entriesOf(own.progress)], ['seenCount', answerTimeOf])),
  days: dayLogOf(sortBy([...entriesOf(other.days), ...entriesOf(own.days)], 'answers')),
  attempts: eachOnce(own.attempts, other.attempts),
  rounds: eachOnce(own.rounds, other.rounds),
  setAside: { ...other.setAside, ...own.setAside },
})
