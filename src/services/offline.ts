import type { OfflineStatus } from './offlineStatus'

// A phone app holds everything from the moment it is installed.
const BUNDLED: OfflineStatus = { percent: 100 }

export const offlineStatus = (): OfflineStatus => BUNDLED

export const subscribeToOffline: (listener: () => void) => () => void = () => () => undefined
