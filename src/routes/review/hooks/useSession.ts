import { useFocusEffect } from '@react-navigation/native'
import shuffle from 'lodash/shuffle'
import { useCallback, useState } from 'react'

import type { Study } from '../../../features/deck/rules/study'
import { useFreshState } from '../../../hooks/useFreshState'
import { clockRead } from '../../../store/clock'
import { useAppStore } from '../../../store/hooks'
import { type Session, type SessionKind, resumable, startSession, syncSession } from '../rules/session'

type ReviewSession = {
  /** False behind another tab, where the session may be out of date. */
  isInView: boolean
  session: Session | undefined
  start: (kind: SessionKind) => void
  change: (study: Study) => void
  /** Drops the session, just before leaving the tab. */
  end: () => void
}

export const useSession = (): ReviewSession => {
  const store = useAppStore()
  const [session, setSession] = useFreshState(state => startSession('due', state, shuffle))
  const [isInView, setIsInView] = useState(true)

  useFocusEffect(
    useCallback(() => {
      store.dispatch(clockRead())
      const sync = (): void => setSession(current => syncSession(current, store.getState(), shuffle))
      setSession(current => resumable(current, store.getState()))
      sync()
      setIsInView(true)
      const unsubscribe = store.subscribe(sync)
      return () => {
        unsubscribe()
        setIsInView(false)
      }
    }, [setSession, store]),
  )

  return {
    isInView,
    session,
    start: kind => setSession(startSession(kind, store.getState(), shuffle)),
    change: study => setSession(current => current && { ...current, study }),
    end: () => {
      setIsInView(false)
      setSession(undefined)
    },
  }
}
