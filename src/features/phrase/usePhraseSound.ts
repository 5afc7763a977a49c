import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'

import type { Phrase } from '../../models/course'
import { playClip, stopClip } from '../../services/audio'
import { useAppStore } from '../../store/hooks'
import { toastShown } from '../../store/toast'

// A screen hears that it was left only after the next one has begun to speak.
let speaker: string | undefined

const becomeSpeaker = (id: string): void => {
  speaker = id
}

/** Returns a function that says the phrase. It falls silent on leaving and in the background. */
export const usePhraseSound = ({ audioFile }: Phrase, mayAutoplay = false): (() => void) => {
  const store = useAppStore()
  const id = useId()

  const play = useCallback(() => {
    becomeSpeaker(id)
    playClip(audioFile, () => store.dispatch(toastShown('audioUnavailable')))
  }, [audioFile, id, store])

  useFocusEffect(
    useCallback(() => {
      if (mayAutoplay && store.getState().settings.autoplayAudio && AppState.currentState !== 'background') {
        play()
      }
      const stop = (): void => {
        if (speaker === id) {
          stopClip()
        }
      }
      const background = AppState.addEventListener('change', state => state !== 'active' && stop())
      return () => {
        background.remove()
        stop()
      }
    }, [id, mayAutoplay, play, store]),
  )

  return play
}
