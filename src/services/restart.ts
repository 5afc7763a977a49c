/** A phone app cannot restart itself, and on iOS a second read in one process returns nothing. */
export const restartApp = undefined as (() => void) | undefined
