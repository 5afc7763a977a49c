import type { PhraseMarks } from '../../../features/phrase/PhraseLines'
import type { Sign } from './query'
import type { Cell, Indexed } from './searchIndex'

/** Lower is better. */
export const FIT = { wholeWords: 0, partOfWord: 1, loose: 2 } as const

type Match = { fit: number; marks: PhraseMarks; coversPhrase: boolean }

/** `end` is the cell after the last. What is still being typed may stop inside a syllable. */
type Reach = { end: number; isCutShort: boolean }

const isLetterOf = (letter: string | undefined, { sign }: Sign): boolean =>
  letter === sign || (letter === 'v' && sign === 'u')

const spells = (spelling: string, { tones }: Cell, signs: Sign[], from: number): boolean => {
  for (let at = 0; at < spelling.length && from + at < signs.length; at += 1) {
    const typed = signs[from + at] as Sign
    const endsEarly = typed.endsSyllable && at < spelling.length - 1
    if (!isLetterOf(spelling[at], typed) || endsEarly || (typed.tone !== undefined && !tones.includes(typed.tone))) {
      return false
    }
  }
  return true
}

const reach = (cells: Cell[], at: number, signs: Sign[], from: number): Reach | undefined => {
  const [cell, typed] = [cells[at], signs[from]]
  if (!cell || !typed) {
    return typed ? undefined : { end: at, isCutShort: from > signs.length }
  }
  let found = cell.forms.includes(typed.sign) ? reach(cells, at + 1, signs, from + 1) : undefined
  cell.spellings.forEach(spelling => {
    found ??= spells(spelling, cell, signs, from) ? reach(cells, at + 1, signs, from + spelling.length) : undefined
  })
  return found ?? (cell.isErhua ? reach(cells, at + 1, signs, from) : undefined)
}

const isCharacter = ({ sign }: Sign): boolean => sign > 'z'

const mayStartAt = ({ forms, spellings, isErhua }: Cell, typed: Sign): boolean =>
  isCharacter(typed) ? forms.includes(typed.sign) : !isErhua && spellings[0]?.[0] === typed.sign

/** Characters, pinyin or both in one run, as an input method leaves them while it composes. */
export const matchChinese = ({ cells, forms }: Indexed, signs: Sign[]): Match | undefined => {
  if (signs[0] && isCharacter(signs[0]) && !forms.includes(signs[0].sign)) {
    return undefined
  }
  let best: Match | undefined
  for (let at = 0; signs[0] && at < cells.length && best?.fit !== FIT.wholeWords; at += 1) {
    const first = cells[at] as Cell
    const found = mayStartAt(first, signs[0]) ? reach(cells, at, signs, 0) : undefined
    const last = found && cells[found.end - 1]
    if (found && last) {
      const whole = first.startsWord && last.endsWord ? FIT.wholeWords : FIT.partOfWord
      const fit = found.isCutShort ? FIT.loose : whole
      const marks: PhraseMarks = { hanzi: [first.hanziAt, last.hanziAt + 1], pinyin: [first.pinyin[0], last.pinyin[1]] }
      best = best && best.fit <= fit ? best : { fit, marks, coversPhrase: found.end - at === cells.length }
    }
  }
  return best
}

/** Several runs, wherever they stand. The first is marked. */
export const matchApart = (indexed: Indexed, runs: Sign[][]): Match | undefined => {
  const first = runs.length > 1 && matchChinese(indexed, runs[0] ?? [])
  return first && runs.slice(1).every(run => matchChinese(indexed, run)) ? { ...first, fit: FIT.loose } : undefined
}

/** The words in a row, of which the last may be unfinished, or failing that all of them in any order. */
export const matchEnglish = ({ words }: Indexed, typed: string[]): Match | undefined => {
  const [opening] = typed
  const firstPlace = opening === undefined ? undefined : words.find(({ text }) => text.startsWith(opening))
  if (!firstPlace) {
    return undefined
  }
  const last = typed.length - 1
  const runOf = (isLastWhole: boolean): number =>
    words.findIndex((_, at) =>
      typed.every((word, index) =>
        index === last && !isLastWhole ? words[at + index]?.text.startsWith(word) : words[at + index]?.text === word,
      ),
    )
  const wholeAt = runOf(true)
  const at = wholeAt < 0 ? runOf(false) : wholeAt
  const [from, to] = [words[at]?.span[0], words[at + last]?.span[1]]
  if (from !== undefined && to !== undefined) {
    const fit = wholeAt < 0 ? FIT.partOfWord : FIT.wholeWords
    return { fit, marks: { english: [from, to] }, coversPhrase: typed.length === words.length }
  }
  const hasAll = typed.every(word => words.some(({ text }) => text.startsWith(word)))
  return hasAll ? { fit: FIT.loose, marks: { english: firstPlace.span }, coversPhrase: false } : undefined
}
