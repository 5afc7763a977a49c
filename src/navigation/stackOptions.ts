import type { StackNavigationOptions } from '@react-navigation/stack'

import { prefersReducedMotion } from '../services/reducedMotion'

export const stackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  // In a browser a card would otherwise grow with its content, and carry the footer off the screen.
  cardStyle: { flex: 1 },
  ...(prefersReducedMotion() && { animation: 'none' }),
})
