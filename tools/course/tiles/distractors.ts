import type { Phrase } from '../../../src/models/course'
import { writtenWords } from '../../../src/models/words'
import { type Lexicon, keywordsOf } from './lexicon'
import { openSets, spanOf, spansOf, spellings, textOf } from './spelling'
import { areInterchangeable, mayMean, overlap } from './synonyms'

/** Words so general that they can take the place of many others: 来 for "bring", 个 for any measure word. */
const ALL_PURPOSE = '做作干办弄搞打来去上用拿有是要在到给个些点的了过着都就也还很好'

/** Whether a character may join the distractors already `taken`. */
type Judge = (character: string, taken: string[]) => boolean

/** Whether a character sounds like a missing one, or could carry the meaning of a blanked word. */
const standInTest = (phrase: Phrase, lexicon: Lexicon): ((character: string) => boolean) => {
  const { isWord, meaningsOf, soundsOf } = lexicon
  const missing = [...textOf(phrase.hanzi, phrase.blankable)]
  const words = writtenWords(phrase)
    .filter(word => spanOf(word).some(index => phrase.blankable.includes(index)))
    .map(word => word.segment)
  const english = keywordsOf(phrase.english)
  // Synonyms tend to form a compound, such as 寻找 or 居住, where their glosses share nothing.
  const replaces = (character: string, word: string): boolean =>
    ALL_PURPOSE.includes(character) || isWord(character + word) || isWord(word + character)
  return character =>
    missing.some(other => areInterchangeable(character, other) || overlap(soundsOf(character), soundsOf(other))) ||
    words.some(word => mayMean(character, word, lexicon) || (word.length === 1 && replaces(character, word))) ||
    overlap(english, meaningsOf(character))
}

/** Whether a character spells a word in some blank: with the text around it, and any other tiles beside it. */
const wordTest = (phrase: Phrase, { isWord }: Lexicon): Judge => {
  const missing = [...textOf(phrase.hanzi, phrase.blankable)]
  const gaps = spansOf(phrase).flatMap(span => {
    const text = textOf(phrase.hanzi, span)
    const places = span.flatMap((index, place) => (phrase.blankable.includes(index) ? [place] : []))
    return openSets(places).flatMap(open =>
      open.map(place => ({ text, place, others: open.filter(other => other !== place) })),
    )
  })
  return (character, taken) => {
    const tiles = [...missing, ...taken]
    return gaps.some(({ text, place, others }) =>
      spellings(text.slice(0, place) + character + text.slice(place + 1), others, tiles).some(isWord),
    )
  }
}

/** Allows only what is safe with every choice of blanks and of the other distractors. */
export const distractorJudge = (phrase: Phrase, lexicon: Lexicon): Judge => {
  const standsIn = standInTest(phrase, lexicon)
  const spellsWord = wordTest(phrase, lexicon)
  return (character, taken) =>
    !phrase.hanzi.includes(character) && !standsIn(character) && !spellsWord(character, taken)
}
