import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { UnitRef } from '../models/course'
import { DEFAULT_SETTINGS, type SwitchName } from '../models/settings'
import { progressReset } from './reset'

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
  },
  extraReducers: builder => builder.addCase(progressReset, settings => ({ ...settings, lastUnit: null })),
})

export const { switchSet, unitOpened } = settingsSlice.actions
export const settingsReducer = settingsSlice.reducer
