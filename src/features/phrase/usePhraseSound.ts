import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react'
import { AppState } from 'react-native'

import type { Phrase } from '../../models/course'
import { useAppStore } from '../../store/hooks'
import { useSpeaker } from './useSpeaker'

const SLOW_SPEED = 0.7

export type PhraseSound = { play: () => void; playSlowly: () => void }

type SoundOptions = {
  /** Plays as it appears, if the learner's setting allows. */
  mayAutoplay?: boolean
  /** Changes with each appearance, where one phrase can follow itself. */
  turn?: unknown
  onFailure?: () => void
}

/** The sound of the one phrase in view. It stops when the next one comes. */
export const usePhraseSound = (phrase: Phrase, { mayAutoplay, turn, onFailure }: SoundOptions = {}): PhraseSound => {
  const store = useAppStore()
  const navigation = useNavigation()
  const { say, hush } = useSpeaker()
  // Read when they are called, so that the buttons keep their handlers and need no redraw for the next phrase.
  const latest = useRef({ phrase, onFailure })
  useLayoutEffect(() => {
    latest.current = { phrase, onFailure }
  })
  const playAt = (speed: number): void => say(latest.current.phrase, { speed, onFailure: latest.current.onFailure })

  const appear = useEffectEvent(() => {
    const isInView = navigation.isFocused() && AppState.currentState !== 'background'
    if (mayAutoplay && isInView && store.getState().settings.autoplayAudio) {
      playAt(1)
    }
  })
  useEffect(() => {
    appear()
    return hush
  }, [hush, phrase, turn])

  return { play: () => playAt(1), playSlowly: () => playAt(SLOW_SPEED) }
}
