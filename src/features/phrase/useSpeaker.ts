import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'

import type { Phrase } from '../../models/course'
import { playClip, stopClip } from '../../services/audio'
import { useAppDispatch } from '../../store/hooks'
import { toastShown } from '../../store/toast'

type Say = (phrase: Phrase, options?: { speed?: number; onFailure?: () => void }) => void

// A screen hears that it was left only after the next one has begun to speak.
let speaker: string | undefined

const becomeSpeaker = (id: string): void => {
  speaker = id
}

/** A screen's voice. It falls silent on leaving and in the background. */
export const useSpeaker = (): { say: Say; hush: () => void } => {
  const dispatch = useAppDispatch()
  const id = useId()

  const hush = useCallback(() => {
    if (speaker === id) {
      stopClip()
    }
  }, [id])

  useFocusEffect(
    useCallback(() => {
      const background = AppState.addEventListener('change', state => state !== 'active' && hush())
      return () => {
        background.remove()
        hush()
      }
    }, [hush]),
  )

  const say: Say = ({ audioFile }, { speed, onFailure } = {}) => {
    becomeSpeaker(id)
    const fail = (): void => {
      dispatch(toastShown('audioUnavailable'))
      onFailure?.()
    }
    playClip(audioFile, fail, speed)
  }
  return { say, hush }
}
