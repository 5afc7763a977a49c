import { formatLabel, joinLabels, labels } from '../../constants/wording'
import type { Mastery } from '../../models/schedule'

/** "HSK 2 · Unit 3", or the level's quiz where there is no unit. */
export const placeName = ({ level, unit }: { level: number; unit: number | null }): string =>
  unit === null
    ? formatLabel(labels.quiz.levelQuiz, { level })
    : formatLabel(labels.common.levelAndUnit, { level, unit })

/** "3/20 mastered · 12 learning". */
export const describeMastery = ({ mastered, learning }: Mastery, total: number): string =>
  joinLabels(
    formatLabel(labels.common.masteredOf, { mastered, total }),
    learning > 0 && formatLabel(labels.common.learning, { count: learning }),
  )
