import { Platform } from 'react-native'

/** VoiceOver reads even the hidden children of a button that has no label of its own. */
export const rowLabel = (...parts: (string | false)[]): string | undefined =>
  Platform.OS === 'ios' ? parts.filter(Boolean).join(', ') : undefined
