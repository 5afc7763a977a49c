import { useEffect } from 'react'

import { announce } from '../services/announce'

/** Has a phone's screen reader say the text whenever it changes. A browser uses live regions instead. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text !== undefined) {
      announce(text)
    }
  }, [text])
}
