import { AccessibilityInfo } from 'react-native'

/** Queued, as VoiceOver drops an announcement when the focused button is replaced. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
