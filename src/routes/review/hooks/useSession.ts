import { useNavigation } from '@react-navigation/native'
import shuffle from 'lodash/shuffle'
import { useEffect, useEffectEvent, useState } from 'react'

import { type Study, startStudy } from '../../../features/deck/rules/study'
import { type ActOnStudy, useStudy } from '../../../features/deck/useStudy'
import { clockRead } from '../../../store/clock'
import { useAppStore } from '../../../store/hooks'
import { dealReview, followStore } from '../rules/session'

type Session = {
  /** True behind another tab, where the session may be out of date. A page opened over a card leaves it in place. */
  isAway: boolean
  study: Study
  act: ActOnStudy
  dealNext: () => void
  /** Drops the session, just before leaving the tab. */
  end: () => void
}

/** The Review tab's deck, which follows the store while it is in view. */
export const useSession = (): Session => {
  const store = useAppStore()
  const navigation = useNavigation()
  const [study, act] = useStudy(state => dealReview(state, shuffle))
  const [isAway, setIsAway] = useState(false)

  const follow = useEffectEvent((isReturn: boolean) =>
    act(current => followStore(current, store.getState(), isReturn, shuffle)),
  )
  useEffect(() => {
    let followed = store.getState()
    let hasLeftTab = false
    const checkTab = (): void => {
      const tabs = navigation.getState()
      if (!hasLeftTab && tabs?.routes[tabs.index]?.name !== 'Review') {
        hasLeftTab = true
        setIsAway(true)
      }
    }
    const subscriptions = [
      store.subscribe(() => {
        const state = store.getState()
        // The tab can change under another screen, with no blur. Every navigation reads the clock.
        checkTab()
        if (state.clock !== followed.clock && !hasLeftTab && navigation.isFocused()) {
          followed = state
          follow(false)
        }
      }),
      navigation.addListener('blur', checkTab),
      navigation.addListener('focus', () => {
        store.dispatch(clockRead())
        follow(hasLeftTab)
        hasLeftTab = false
        setIsAway(false)
      }),
    ]
    return () => subscriptions.forEach(unsubscribe => unsubscribe())
  }, [navigation, store])

  return {
    isAway,
    study,
    act,
    dealNext: () => act({ type: 'deal', study: dealReview(store.getState(), shuffle) }),
    end: () => act({ type: 'deal', study: startStudy('graded', []) }),
  }
}
