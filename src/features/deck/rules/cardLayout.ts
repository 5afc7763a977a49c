import type { Room } from '../../../components/page/frame'
import { heroSize } from '../../../components/text/Hanzi'
import { HANZI_SIZES, LINE_HEIGHTS, TEXT_SIZES } from '../../../constants/theme/fonts'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import type { Phrase } from '../../../models/course'
import { breakLines, breakBetweenWords } from '../../phrase/lineBreaks'
import {
  type MeasuredWord,
  type RubySizes,
  measuredWords,
  rubyLineHeight,
  rubySizes,
  rubyWidth,
} from '../../phrase/rubyMetrics'

// eslint-disable-next-line no-magic-numbers
const SIZES = [56, 48, 40, 36, 32, 28, 26, 24, 22]
const SMALLEST_HERO = 28
const ROOMY = { width: 360, height: 520 }
/** Source Sans 3's usual letter, in ems, with an allowance for ragged line ends. */
const ENGLISH_EMS = 0.5
/** The characters stand a little above the middle of the card. */
const SHARE_ABOVE = 0.36
const HEIGHTS = { tag: 24, gloss: 64, hint: 28, newWord: 26, pattern: 52 }

export type FaceLayout = { sizes: RubySizes; lines: MeasuredWord[][]; top: number }

export type CardLayout = {
  front: FaceLayout
  back: FaceLayout
  /** The back has no room to spare: its English is smaller, its tag comes last, and a gloss pushes the controls down. */
  isTight: boolean
  /** Otherwise they scroll with the back. */
  hasRoomForControls: boolean
  /** How much of the back is in view while a gloss is open. */
  glossView: number
}

export const isCompact = (room: Room): boolean => room.width < ROOMY.width || room.height < ROOMY.height

export const cardPadding = (room: Room): number => (isCompact(room) ? SPACE.xs : SPACE.md)

/**
 * Finds the largest characters at which the whole back fits, or at least its words, its English and a gloss. The front
 * takes the same size, lines and place, so that nothing moves on the flip, unless that would make it small.
 */
export const layOutCard = (phrase: Phrase, room: Room, textScale: number): CardLayout => {
  // Around the card and inside it, with its border.
  const inset = 4 * cardPadding(room) + 2
  const [width, height] = [room.width - inset, room.height - inset]
  const controls = (isCompact(room) ? SIZE.leastTarget : SIZE.play) + SPACE.xs
  const words = measuredWords(phrase)
  const sizes = SIZES.filter(size => size <= HANZI_SIZES[heroSize(phrase.hanzi)])

  const faceAt = (size: number, scale: number, split = breakLines): FaceLayout => {
    const ruby = rubySizes(size, scale)
    const widthOnBack = rubyWidth(ruby)
    const widthOf = (word: MeasuredWord): number => Math.max(widthOnBack(word), word.hanzi.length * size)
    return { sizes: ruby, lines: split(words, widthOf, width), top: 0 }
  }
  const heightOf = (face: FaceLayout): number => face.lines.length * rubyLineHeight(face.sizes)
  const englishAt = (size: number): number =>
    SPACE.xs + Math.ceil((phrase.english.length * size * ENGLISH_EMS) / width) * size * LINE_HEIGHTS.normal

  // Larger text scrolls rather than shrink the characters, so the size is chosen at the usual scale.
  const largestWithin = (limit: number, least: number, split?: typeof breakBetweenWords): FaceLayout | undefined => {
    const size = sizes.find(tried => tried >= least && heightOf(faceAt(tried, 1, split)) <= limit)
    return size === undefined ? undefined : faceAt(size, textScale, split)
  }
  const placed = (face: FaceLayout, below: number): FaceLayout => {
    const spare = height - HEIGHTS.tag - controls - heightOf(face)
    return { ...face, top: Math.max(0, Math.round(Math.min(spare * SHARE_ABOVE, spare - below))) }
  }

  const notes =
    HEIGHTS.hint +
    SPACE.lg +
    phrase.newWords.length * HEIGHTS.newWord +
    (phrase.patterns?.length ?? 0) * HEIGHTS.pattern
  const english = englishAt(TEXT_SIZES.lead)
  const spare = height - HEIGHTS.tag - controls - english
  const roomy =
    largestWithin(spare - Math.max(notes, HEIGHTS.gloss), SMALLEST_HERO) ??
    (heightOf(faceAt(SMALLEST_HERO, 1)) <= spare - HEIGHTS.gloss && faceAt(SMALLEST_HERO, textScale))
  if (roomy) {
    const face = placed(roomy, english + Math.max(notes, HEIGHTS.gloss))
    return { front: face, back: face, isTight: false, hasRoomForControls: true, glossView: height - controls }
  }
  const smallest = faceAt(Math.min(...SIZES), textScale, breakBetweenWords)
  const rest = height - englishAt(TEXT_SIZES.body)
  const back =
    largestWithin(rest - HEIGHTS.gloss, 0) ?? largestWithin(rest - HEIGHTS.gloss, 0, breakBetweenWords) ?? smallest
  return {
    front: placed(largestWithin(height - HEIGHTS.tag - controls - HEIGHTS.hint, 0) ?? smallest, HEIGHTS.hint),
    back,
    isTight: true,
    hasRoomForControls: heightOf(back) + controls <= rest,
    glossView: height,
  }
}
