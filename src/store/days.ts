import type { Reducer } from '@reduxjs/toolkit'

import { type DayLog, entryOn, monthOf } from '../models/dayLog'
import { NO_DATA } from '../models/learnerData'
import { type LoggedAnswer, answerUndone, phraseAnswered } from './answers'
import { withEntry } from './groups'

const counted = (log: DayLog, { day, correct, metIn }: LoggedAnswer, step: 1 | -1): DayLog => {
  const before = entryOn(log, day)
  const entry = {
    day,
    answers: before.answers + step,
    correct: before.correct + (correct ? step : 0),
    newPhrases: before.newPhrases + (metIn ? step : 0),
  }
  return withEntry(log, monthOf(day), day, entry.answers > 0 ? entry : undefined)
}

export const daysReducer: Reducer<DayLog> = (log = NO_DATA.days, action) => {
  if (phraseAnswered.match(action)) {
    return counted(log, action.payload, 1)
  }
  return answerUndone.match(action) ? counted(log, action.payload.answer, -1) : log
}
