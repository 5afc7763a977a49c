import { type InitialState, type NavigationContainerRef, StackActions } from '@react-navigation/native'

import type { RootRoutes, TabRoutes } from '../@types/routes'
import { type Place, addressOf, depthOf, isExercise, isTab, placeAt, stateAt } from './addresses'

// The route is in the query, as a static host knows no routes.
const PREFIX = '?at='

const placeInAddress = (): Place => placeAt(encodeURI(new URLSearchParams(window.location.search).get('at') ?? ''))

export const stateOnOpening = (): InitialState => stateAt(placeInAddress())

/** Each entry carries its own depth, which a reload keeps. React Navigation's linking holds that in memory only. */
const depthInHistory = (): number => (window.history.state as { depth?: number } | null)?.depth ?? 0

/** Keeps one history entry for each step that Back can take, and the screen's address in the last. */
export const followInHistory = (navigation: NavigationContainerRef<RootRoutes>): (() => void) => {
  const { history, location } = window
  const appDepth = (): number => depthOf(navigation.getRootState())
  let isRewinding = false
  let isStepping = false

  const align = (): void => {
    if (isRewinding || isStepping) {
      return
    }
    const [depth, address] = [appDepth(), addressOf(navigation.getRootState())]
    const url = location.pathname + (address && PREFIX + address)
    // A browser keeps only so many entries, and ignores a jump past the oldest.
    const distance = depthInHistory() - depth
    if (distance > 0 && distance < history.length) {
      isRewinding = true
      history.go(-distance)
      return
    }
    while (depthInHistory() < depth) {
      history.pushState({ depth: depthInHistory() + 1 }, '', url)
    }
    history.replaceState({ depth }, '', url)
  }

  const stepBack = (): void => {
    // A screen may refuse, as a quiz does until the learner confirms.
    for (let before = Infinity; appDepth() > depthInHistory() && appDepth() < before;) {
      before = appDepth()
      navigation.goBack()
    }
  }

  // An exercise that was left is over, so Forward does not reopen it.
  const stepForward = (place: Place): void => {
    if (isTab(place)) {
      navigation.navigate('Tabs', { screen: place.name as keyof TabRoutes })
    } else if (depthInHistory() > appDepth() + 1 && !isExercise(place)) {
      navigation.resetRoot(stateAt(place))
    } else if (!isExercise(place) && place.name !== 'Home') {
      navigation.dispatch(StackActions.push(place.name, place.params))
    }
  }

  const onPop = (): void => {
    if (!isRewinding) {
      isStepping = true
      if (depthInHistory() > appDepth()) {
        stepForward(placeInAddress())
      } else {
        stepBack()
      }
    }
    isRewinding = false
    // After the navigators have rendered their new state.
    setTimeout(() => {
      isStepping = false
      align()
    })
  }

  align()
  window.addEventListener('popstate', onPop)
  const unsubscribe = navigation.addListener('state', align)
  return () => {
    window.removeEventListener('popstate', onPop)
    unsubscribe()
  }
}
