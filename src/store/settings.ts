import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { UnitRef } from '../models/course'
import { DEFAULT_SETTINGS, type SwitchName } from '../models/settings'
import { answerUndone, phraseAnswered } from './answers'

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    switchSet: (draft, { payload }: PayloadAction<{ name: SwitchName; on: boolean }>) => {
      draft[payload.name] = payload.on
    },
    unitOpened: (draft, { payload: { level, unit } }: PayloadAction<UnitRef>) => {
      if (draft.lastUnit?.level !== level || draft.lastUnit.unit !== unit) {
        draft.lastUnit = { level, unit }
      }
    },
    backupSaved: (draft, { payload }: PayloadAction<string>) => {
      draft.lastBackupAt = payload
    },
  },
  extraReducers: builder =>
    builder
      .addCase(phraseAnswered, (draft, { payload }) => {
        if (payload.metIn) {
          draft.currentUnit = payload.metIn
        }
      })
      .addCase(answerUndone, (draft, { payload }) => {
        if (payload.answer.metIn) {
          draft.currentUnit = payload.currentUnit
        }
      }),
})

export const { switchSet, unitOpened, backupSaved } = settingsSlice.actions
export const settingsReducer = settingsSlice.reducer
