import { type InitialState, findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native'

import type { CourseRoutes, RootRoutes, TabRoutes } from '../@types/routes'

type ScreenName = Exclude<keyof RootRoutes | keyof TabRoutes | keyof CourseRoutes, 'Tabs' | 'Course'>

export type Place = { name: ScreenName; params?: { level?: number; unit?: number } }

const parse = { level: Number, unit: Number }

const CONFIG = {
  screens: {
    Home: '',
    Level: { path: 'hsk/:level', parse },
    Unit: { path: 'hsk/:level/:unit', parse },
    Find: 'find',
    Phrase: 'phrase/:id',
    Word: 'word/:id',
    Pattern: 'pattern/:id',
    Review: 'review',
    Progress: 'progress',
    Settings: 'settings',
    Today: 'today',
    Learn: { path: 'learn/:level/:unit', parse },
    Flashcards: { path: 'flashcards/:level/:unit', parse },
    Weak: 'weak',
    FillIn: { path: 'fill-in/:level/:unit', parse },
    Quiz: { path: 'quiz/:level/:unit?', parse },
    Result: 'result/:attemptId',
    Mistakes: 'mistakes/:attemptId',
    About: 'about',
    Tones: 'tones',
  } satisfies Record<ScreenName, unknown>,
}

const HOME: Place = { name: 'Home' }
const TABS: ScreenName[] = ['Review', 'Progress', 'Settings']
const IN_HOME_TAB: ScreenName[] = ['Home', 'Level', 'Unit', 'Find', 'Phrase', 'Word', 'Pattern']
const TAB_BENEATH: Partial<Record<ScreenName, Place>> = { About: { name: 'Settings' }, Weak: { name: 'Progress' } }
const EXERCISES: ScreenName[] = ['Today', 'Learn', 'Flashcards', 'Weak', 'FillIn', 'Quiz', 'Mistakes']

export const isTab = ({ name }: Place): boolean => TABS.includes(name)

export const isExercise = ({ name }: Place): boolean => EXERCISES.includes(name)

/** The screen in view, as `hsk/1/2`. */
export const addressOf = (state: InitialState): string => {
  const { name, params } = findFocusedRoute(state) ?? HOME
  return getPathFromState({ routes: [{ name, params }] }, CONFIG).slice(1)
}

/** An address that names no screen leads Home. */
export const placeAt = (address: string): Place => {
  try {
    const { name, params } = (getStateFromPath(`/${address}`, CONFIG)?.routes[0] ?? HOME) as Place
    return { name, params }
  } catch {
    // A stray % cannot be decoded.
    return HOME
  }
}

/** A screen with the ones that lead to it beneath it, so that Back works as if the learner had walked there. */
export const stateAt = (place: Place): InitialState => {
  const { level, unit } = place.params ?? {}
  const isInHomeTab = IN_HOME_TAB.includes(place.name)
  const way: Place[] = [
    HOME,
    ...(level === undefined ? [] : [{ name: 'Level', params: { level } } as const]),
    ...(unit === undefined ? [] : [{ name: 'Unit', params: { level, unit } } as const]),
  ]
  const course = { routes: isInHomeTab && way.at(-1)?.name !== place.name ? [...way, place] : way }
  const tabs = {
    name: 'Tabs',
    state: { routes: [isTab(place) ? place : (TAB_BENEATH[place.name] ?? { name: 'Course', state: course })] },
  }
  return { routes: isInHomeTab || isTab(place) ? [tabs] : [tabs, place] }
}

/** How many times Back can be pressed. */
export const depthOf = ({ routes }: InitialState): number => {
  const tabs = routes[0]?.state
  const tab = tabs?.routes[tabs.index ?? 0]?.name ?? 'Course'
  const course = tabs?.routes.find(({ name }) => name === 'Course')?.state?.routes.length ?? 1
  return routes.length - 1 + Number(tab !== 'Course') + course - 1
}
