export const SPACE = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24 } as const

export const RADIUS = { small: 8, card: 12, sheet: 20, pill: 999 } as const

export const SIZE = {
  icon: 24,
  badge: 18,
  target: 48,
  button: 52,
  bar: 56,
  play: 64,
  column: 640,
  leastTarget: 44,
  sideColumn: 180,
} as const
