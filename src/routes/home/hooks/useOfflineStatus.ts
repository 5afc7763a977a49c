import { useSyncExternalStore } from 'react'

import { offlineStatus, subscribeToOffline } from '../../../services/offline'
import type { OfflineStatus } from '../../../services/offlineStatus'

export const useOfflineStatus = (): OfflineStatus => useSyncExternalStore(subscribeToOffline, offlineStatus)
