import { type ColorRole, DARK_COLORS, LIGHT_COLORS } from './colors'

export type Theme = { isDark: boolean; colors: Record<ColorRole, string> }

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS }
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS }

/** A role's colour, for use inside a styled component. */
export const color =
  (role: ColorRole) =>
  ({ theme }: { theme: Theme }): string =>
    theme.colors[role]
