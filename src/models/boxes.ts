import dayjs from 'dayjs'
import * as v from 'valibot'

import { count, isoTime } from './fields'

/* eslint-disable no-magic-numbers */
export const BOXES = [0, 1, 2, 3, 4, 5] as const
export const INTERVAL_DAYS = [0, 1, 3, 7, 14, 30] as const
/* eslint-enable no-magic-numbers */
const TOP_BOX = 5
export const MASTERED_BOX = 4
const HOURS_A_DAY = 24

export type Box = (typeof BOXES)[number]

export const recordSchema = v.object({
  phraseId: v.string(),
  box: v.picklist(BOXES),
  dueAt: v.nullable(isoTime),
  seenCount: count,
  correctCount: count,
  wrongCount: count,
  lastSeenAt: v.nullable(isoTime),
})

export type PhraseProgress = v.InferOutput<typeof recordSchema>

export type Answer = { phraseId: string; correct: boolean; at: string }

/** When the phrase was last answered, or 0. */
export const answerTimeOf = (record: PhraseProgress | undefined): number =>
  record?.lastSeenAt ? Date.parse(record.lastSeenAt) : 0

export const boxAfter = (record: PhraseProgress | undefined, correct: boolean): Box =>
  correct ? (Math.min((record?.box ?? 0) + 1, TOP_BOX) as Box) : 1

export const applyAnswer = (record: PhraseProgress | undefined, { phraseId, correct, at }: Answer): PhraseProgress => {
  const box = boxAfter(record, correct)
  return {
    phraseId,
    box,
    // In hours, as dayjs's days are 23 or 25 hours long across a clock change.
    dueAt: dayjs(at)
      .add(INTERVAL_DAYS[box] * HOURS_A_DAY, 'hour')
      .toISOString(),
    seenCount: (record?.seenCount ?? 0) + 1,
    correctCount: (record?.correctCount ?? 0) + Number(correct),
    wrongCount: (record?.wrongCount ?? 0) + Number(!correct),
    lastSeenAt: at,
  }
}
