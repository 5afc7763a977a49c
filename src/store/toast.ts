import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

export type Toast = 'audioUnavailable' | 'saveFailed' | 'progressReset' | 'backupSaved' | 'backupRestored'

const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    // Nothing may cover the news that progress was not saved.
    toastShown: (shown, { payload }: PayloadAction<Toast>) => (shown === 'saveFailed' ? shown : payload),
    toastHidden: () => null,
  },
})

export const { toastShown, toastHidden } = toastSlice.actions
export const toastReducer = toastSlice.reducer
