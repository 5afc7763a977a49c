import type { Phrase } from '../../../src/models/course'
import { type WrittenWord, writtenWords } from '../../../src/models/words'
import type { Lexicon } from './lexicon'
import { type Span, openSets, spanOf, spansOf, spellings, textOf } from './spelling'
import { mayMean } from './synonyms'

/** What joins items that could come in either order. */
const JOINER = /[、和跟与同或及又也而并且比]|还是|一边/

/** The spans that are a word of the phrase, several whole words, or a word inside one: 朋友 in 朋友们. */
const wordPlaces = (phrase: Phrase, words: WrittenWord[], { isWord }: Lexicon): Span[] => {
  const wordSpans = words.map(spanOf)
  return spansOf(phrase).filter(span => {
    const touched = wordSpans.filter(word => word.some(index => span.includes(index)))
    return touched.flat().length === span.length || (touched.length === 1 && isWord(textOf(phrase.hanzi, span)))
  })
}

/** Whether the missing characters alone can spell another word there: 椅子 for 桌子, or 蜂蜜 for 蜜蜂. */
const respells = (hanzi: string, span: Span, open: number[], { isWord }: Lexicon): boolean => {
  const text = textOf(hanzi, span)
  const places = span.flatMap((index, place) => (open.includes(index) ? [place] : []))
  return spellings(text, places, [...textOf(hanzi, open)]).some(other => other !== text && isWord(other))
}

/** Whether two words, both wholly missing, could change places. `first` comes before `second`. */
const couldSwap = (words: WrittenWord[], first: number, second: number, lexicon: Lexicon): boolean => {
  const [a = '', b = ''] = [first, second].map(index => words[index]?.segment)
  const between = words
    .slice(first, second)
    .map(word => word.hanzi)
    .join('')
    .slice(a.length)
  const shareNeighbour = [-1, 1].some(side => words[first + side]?.segment === words[second + side]?.segment)
  // Neighbours can turn round whatever their lengths: 我今天 and 今天我.
  return (
    a !== b &&
    (between === '' || (a.length === b.length && (JOINER.test(between) || shareNeighbour || mayMean(a, b, lexicon))))
  )
}

/** The smallest sets of blanks whose own tiles could build a second sentence. */
export const findApart = (phrase: Phrase, lexicon: Lexicon): number[][] => {
  const words = writtenWords(phrase)
  const places = wordPlaces(phrase, words, lexicon)
  const isAmbiguous = (open: number[]): boolean => {
    const gone = words.flatMap((word, index) => (spanOf(word).every(blank => open.includes(blank)) ? [index] : []))
    return (
      places.some(span => respells(phrase.hanzi, span, open, lexicon)) ||
      gone.some(first => gone.some(second => first < second && couldSwap(words, first, second, lexicon)))
    )
  }
  return openSets(phrase.blankable).reduce<number[][]>(
    (found, open) =>
      found.some(set => set.every(blank => open.includes(blank))) || !isAmbiguous(open) ? found : [...found, open],
    [],
  )
}
