import type { InitialState, NavigationContainerRef } from '@react-navigation/native'

import type { RootRoutes } from '../@types/routes'

/** A phone app has no address, and starts on Home. */
export const stateOnOpening: () => InitialState | undefined = () => undefined

export const followInHistory: (navigation: NavigationContainerRef<RootRoutes>) => () => void = () => () => undefined
