import { useSyncExternalStore } from 'react'

import { isMuted, subscribeToMute } from '../../services/mute'

export const useIsMuted = (): boolean => useSyncExternalStore(subscribeToMute, isMuted)
