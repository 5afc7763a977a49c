const DEFAULT_BROWSER_FONT_SIZE = 16

/** react-native-web sets text in pixels, which ignore the browser's text size. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE
