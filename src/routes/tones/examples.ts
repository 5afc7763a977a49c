import { labels } from '../../constants/wording'

/** `contour` is an SVG path in a 48-point square, and `heard` the part of the phrase's pinyin to listen for. */
export type ToneExample = { name: string; how: string; contour: string; phraseId: string; heard?: string }

const { kinds } = labels.tones

export const TONE_EXAMPLES: ToneExample[] = [
  { ...kinds.first, contour: 'M8 10H40', phraseId: 'h1-0042', heard: 'jīntiān xīngqī' },
  { ...kinds.second, contour: 'M8 30Q26 28 40 10', phraseId: 'h1-0013', heard: 'guó rén' },
  { ...kinds.third, contour: 'M8 29Q22 50 40 24', phraseId: 'h1-0007', heard: 'qǐng' },
  { ...kinds.fourth, contour: 'M8 10Q24 14 40 38', phraseId: 'h1-0004', heard: 'zàijiàn' },
  { ...kinds.neutral, contour: 'M22 30H26', phraseId: 'h1-0002', heard: 'xie' },
  { ...kinds.changed, contour: 'M6 28Q15 26 21 12M27 30Q35 48 43 26', phraseId: 'h1-0001' },
]
