import type { Room } from '../../../components/page/frame'
import { heroSize } from '../../../components/text/Hanzi'
import { HANZI_SIZES, LINE_HEIGHTS, TEXT_SIZES } from '../../../constants/theme/fonts'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import type { Phrase } from '../../../models/course'
import { breakBetweenWords, breakLines } from '../../phrase/lineBreaks'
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
/** A taught card's notes are its lesson, so on any screen it gives up as many as these sizes for them. */
const TAUGHT_STEPS = 3
const LOW_HEIGHT = 240
const ROOMY = { width: 360, height: 520 }
/** Source Sans 3's usual letter, in ems, with an allowance for ragged line ends. */
const ENGLISH_EMS = 0.5
/** The characters stand a little above the middle of the card. */
const SHARE_ABOVE = 0.36
/** From this text size on, the English is too tall to stand between a word and its gloss. */
const LARGE_TEXT = 1.3
const HEIGHTS = {
  tag: 24,
  gloss: 72,
  hint: 28,
  newWords: 32,
  newWord: 26,
  pattern: 68,
  openPattern: 164,
  firstHint: 72,
}

export type FaceLayout = { sizes: RubySizes; lines: MeasuredWord[][]; top: number }

export type CardLayout = {
  front: FaceLayout
  back: FaceLayout
  /** The back has no room to spare: its English is smaller, and a gloss takes the place of the controls. */
  isTight: boolean
  /** The faces differ, and the back's tag comes last. */
  isCrowded: boolean
  isGlossFirst: boolean
}

/** A taught card shows more: its patterns' notes are open, and a new learner has a hint below them. */
type Teaching = { isTaught: boolean; hasHint: boolean }

const notesHeight = ({ newWords, patterns = [] }: Phrase, { isTaught, hasHint }: Teaching): number =>
  HEIGHTS.hint +
  HEIGHTS.newWords +
  newWords.length * HEIGHTS.newWord +
  patterns.length * (isTaught ? HEIGHTS.openPattern : HEIGHTS.pattern) +
  (isTaught && hasHint ? HEIGHTS.firstHint : 0)

export const isCompact = (room: Room): boolean => room.width < ROOMY.width || room.height < ROOMY.height

export const cardPadding = (room: Room): number => {
  if (room.height < LOW_HEIGHT) {
    return SPACE.xxs
  }
  return isCompact(room) ? SPACE.xs : SPACE.md
}

/**
 * Finds the largest characters at which the back shows its words, its English and a gloss. The front takes the same
 * size, lines and place, so that nothing moves on the flip, unless that would make it small.
 */
export const layOutCard = (
  phrase: Phrase,
  room: Room,
  textScale: number,
  hasControls: boolean,
  teaching: Teaching,
): CardLayout => {
  // Around the card and inside it, with its border.
  const inset = 4 * cardPadding(room) + 2
  const [width, height] = [room.width - inset, room.height - inset]
  const controls = hasControls ? (isCompact(room) ? SIZE.leastTarget : SIZE.play) + SPACE.xs : 0
  const words = measuredWords(phrase)
  const sizes = SIZES.filter(size => size <= HANZI_SIZES[heroSize(phrase.hanzi)])
  const isGlossFirst = textScale >= LARGE_TEXT

  const withPinyin = (size: number, scale = 1, split = breakLines): FaceLayout => {
    const ruby = rubySizes(size, scale)
    const widthOnBack = rubyWidth(ruby)
    const widthOf = (word: MeasuredWord): number => Math.max(widthOnBack(word), word.hanzi.length * size)
    return { sizes: ruby, lines: split(words, widthOf, width), top: 0 }
  }
  const withoutPinyin = (size: number): FaceLayout => ({
    sizes: { ...rubySizes(size), pinyinLine: 0, gap: SPACE.xs },
    lines: breakLines(words, word => word.hanzi.length * size, width),
    top: 0,
  })
  const heightOf = (face: FaceLayout): number => face.lines.length * rubyLineHeight(face.sizes)
  const englishAt = (size: number): number =>
    SPACE.xs + Math.ceil((phrase.english.length * size * ENGLISH_EMS) / width) * size * LINE_HEIGHTS.normal
  const placed = (face: FaceLayout, below: number): FaceLayout => {
    const spare = height - HEIGHTS.tag - controls - heightOf(face)
    return { ...face, top: Math.max(0, Math.round(Math.min(spare * SHARE_ABOVE, spare - below))) }
  }

  // Larger text scrolls rather than shrink the characters, so the size is chosen at the usual scale.
  const largestWithin = (limit: number, least = 0, split = breakLines): number | undefined =>
    sizes.find(size => size >= least && heightOf(withPinyin(size, 1, split)) <= limit)

  const notes = notesHeight(phrase, teaching)
  const roomyLimit = height - HEIGHTS.tag - controls - englishAt(TEXT_SIZES.lead)
  const tightLimit = height - englishAt(TEXT_SIZES.body) - HEIGHTS.gloss
  const { isTaught } = teaching
  const leastHero = Math.max(SMALLEST_HERO, isTaught ? (sizes[TAUGHT_STEPS] ?? 0) : 0)
  const overScrollingNotes = (): number | undefined => {
    const largest = largestWithin(tightLimit - HEIGHTS.tag, SMALLEST_HERO)
    return largest && isTaught ? Math.min(largest, leastHero) : largest
  }
  // A large screen gives up some size to show the notes too. A small one lets them scroll.
  const size =
    (isCompact(room) && !isTaught ? undefined : largestWithin(roomyLimit - notes, leastHero)) ?? overScrollingNotes()
  const shared = size === undefined ? undefined : withPinyin(size, textScale)
  if (shared && (!isGlossFirst || heightOf(shared) <= roomyLimit)) {
    const isTight = heightOf(withPinyin(shared.sizes.hanzi)) > roomyLimit - HEIGHTS.gloss
    const face = placed(shared, textScale * (englishAt(TEXT_SIZES.lead) + Math.max(notes, HEIGHTS.gloss)))
    return { front: face, back: face, isTight, isCrowded: false, isGlossFirst }
  }

  const frontLimit = height - controls - textScale * (HEIGHTS.tag + HEIGHTS.hint)
  const smallest = Math.min(...SIZES)
  const frontSize = sizes.find(tried => heightOf(withoutPinyin(tried)) <= frontLimit) ?? smallest
  const byClause = largestWithin(tightLimit)
  const dense = byClause ?? largestWithin(tightLimit, 0, breakBetweenWords)
  return {
    front: placed(withoutPinyin(frontSize), textScale * (HEIGHTS.tag + HEIGHTS.hint)),
    back: byClause ? withPinyin(byClause, textScale) : withPinyin(dense ?? smallest, textScale, breakBetweenWords),
    isTight: true,
    isCrowded: true,
    isGlossFirst: isGlossFirst || dense === undefined,
  }
}
