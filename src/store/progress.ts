import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import { type Answer, type PhraseProgress, applyAnswer } from '../models/boxes'
import { unitKeyOfId } from '../models/courseIndex'
import type { UnitRecords } from '../models/schedule'
import { progressReset } from './reset'

/** Grouped by unit, so that an answer copies, recounts and saves 20 records at most. */
export type ProgressState = Record<string, UnitRecords>

const initialState: ProgressState = {}

const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    phraseAnswered: {
      prepare: (phraseId: string, correct: boolean) => ({
        payload: { phraseId, correct, at: new Date().toISOString() },
      }),
      reducer: (draft, { payload }: PayloadAction<Answer>) => {
        const key = unitKeyOfId(payload.phraseId)
        draft[key] ??= {}
        draft[key][payload.phraseId] = applyAnswer(draft[key][payload.phraseId], payload)
      },
    },
    answerUndone: (draft, { payload }: PayloadAction<{ phraseId: string; record: PhraseProgress | undefined }>) => {
      const key = unitKeyOfId(payload.phraseId)
      const records = draft[key] ?? {}
      if (payload.record) {
        records[payload.phraseId] = payload.record
      } else {
        delete records[payload.phraseId]
      }
      if (Object.keys(records).length === 0) {
        delete draft[key]
      }
    },
  },
  extraReducers: builder => builder.addCase(progressReset, () => ({})),
})

export const { phraseAnswered, answerUndone } = progressSlice.actions
export const progressReducer = progressSlice.reducer
