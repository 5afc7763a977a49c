import type { Reducer } from '@reduxjs/toolkit'

import { applyAnswer } from '../models/boxes'
import { unitKeyOfId } from '../models/courseIndex'
import { NO_DATA, type Progress } from '../models/learnerData'
import { answerUndone, phraseAnswered } from './answers'
import { withEntry } from './groups'

export const progressReducer: Reducer<Progress> = (progress = NO_DATA.progress, action) => {
  if (phraseAnswered.match(action)) {
    const { phraseId } = action.payload
    const unit = unitKeyOfId(phraseId)
    return withEntry(progress, unit, phraseId, applyAnswer(progress[unit]?.[phraseId], action.payload))
  }
  if (answerUndone.match(action)) {
    const { answer, record } = action.payload
    return withEntry(progress, unitKeyOfId(answer.phraseId), answer.phraseId, record)
  }
  return progress
}
