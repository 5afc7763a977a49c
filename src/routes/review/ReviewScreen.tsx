import type { ReactElement } from 'react'

import NothingDue from './components/NothingDue'
import SessionDeck from './components/SessionDeck'
import { useSession } from './hooks/useSession'

const ReviewScreen = (): ReactElement | null => {
  const { isInView, session, start, change, end } = useSession()
  if (!isInView) {
    return null
  }
  return session ? (
    <SessionDeck session={session} onChange={change} onEnd={end} onStart={start} />
  ) : (
    <NothingDue onStart={start} />
  )
}

export default ReviewScreen
