import { createContext, use } from 'react'

import type { Deck, Step } from './rules/deck'

type TurnInView = { deck: Deck; step: Step; graded: boolean; isFaceUp: boolean }

/** Reaches the parts that change with each turn, past the page around them, which then needs no redraw. */
export const TurnContext = createContext<TurnInView | undefined>(undefined)

export const useTurnInView = (): TurnInView => use(TurnContext) as TurnInView
