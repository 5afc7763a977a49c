import { createContext, use } from 'react'

import type { PhraseSound } from '../../phrase/usePhraseSound'

type SoundOfCard = PhraseSound & { hasFailed: boolean; isTaught: boolean }

export const SoundContext = createContext<SoundOfCard | undefined>(undefined)

export const useSoundOfCard = (): SoundOfCard => use(SoundContext) as SoundOfCard
