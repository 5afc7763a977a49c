import { createAction, createReducer } from '@reduxjs/toolkit'
import { NIL, v4 as uuid } from 'uuid'

export const progressReset = createAction('progress/reset', () => ({ payload: uuid() }))

/** Names the set of saved rows in use, so that one write commits a reset. */
export const generationReducer = createReducer<string>(NIL, builder => {
  builder.addCase(progressReset, (_, { payload }) => payload)
})
