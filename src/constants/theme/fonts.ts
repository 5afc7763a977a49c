// One family per weight: with fontWeight, a phone falls back to its system font.
export const TYPEFACES = {
  regular: 'SourceSans3-Regular',
  bold: 'SourceSans3-SemiBold',
  hanzi: 'NotoSansSC-Regular',
  hanziBold: 'NotoSansSC-Medium',
} as const

export const TEXT_SIZES = { fine: 12, caption: 14, body: 16, pinyin: 18, lead: 20, title: 24, figure: 44 } as const

export const HANZI_SIZES = { small: 18, row: 22, tile: 26, word: 30, long: 32, medium: 40, short: 56 } as const

export const LINE_HEIGHTS = { tight: 1.25, normal: 1.4 } as const

/** How far text may grow where it is already large, or has a fixed space. */
export const SCALE_LIMITS = { fine: 1.2, large: 1.6 } as const
