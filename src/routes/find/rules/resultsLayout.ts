/** More would push the phrases under the keyboard. */
export const LEADING_PATTERNS = 1

/** The least that each part takes, with its gap. `frame` is the two bars and the count of phrases. */
const HEIGHTS = { frame: 156, pattern: 72, morePatterns: 52, row: 112 }

/** How many rows of results it takes to fill a screen of this height. */
export const rowsInView = (height: number, patternCount: number): number => {
  const leading = Math.min(patternCount, LEADING_PATTERNS)
  const heading = leading * HEIGHTS.pattern + (patternCount > leading ? HEIGHTS.morePatterns : 0)
  return Math.max(1, Math.ceil((height - HEIGHTS.frame - heading) / HEIGHTS.row))
}
