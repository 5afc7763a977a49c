import { withTone } from '../../src/models/pinyin'
import { type SpokenWord, type Utterance, spokenWords } from '../../src/models/toneChange'

export const TIGHT_MARK = '+'
export const BREAK_MARK = '/'
const RUN = /3{3,}/g

const tonesOf = (phrase: Utterance): string =>
  spokenWords(phrase)
    .flatMap(word => word.syllables.map(({ spokenTone }) => spokenTone))
    .join('')

/** The index of a word whose mark could be a space, with the phrase sounding the same. */
export const idleMark = ({ tight = [], breaks = [], ...words }: Utterance): number | undefined =>
  [...tight, ...breaks].find(mark => {
    const isOther = (index: number): boolean => index !== mark
    const unmarked = { ...words, tight: tight.filter(isOther), breaks: breaks.filter(isOther) }
    return tonesOf(unmarked) === tonesOf({ ...words, tight, breaks })
  })

const markAfter = ({ tight, breaks }: Utterance, word: number): string => {
  if (tight?.includes(word)) {
    return TIGHT_MARK
  }
  return breaks?.includes(word) ? BREAK_MARK : ' '
}

const asSaid = (word: SpokenWord): string =>
  word.syllables.map(({ text, spokenTone }) => withTone(text, spokenTone)).join('')

/** Each run of three or more written third tones, with its words as they are said: `两+碗 米饭 liáng wán mǐfàn (2 2 3)`. */
export const thirdToneRuns = (phrase: Utterance): string[] => {
  const words = spokenWords(phrase)
  // Punctuation takes a place of its own, so that it ends a run.
  const places = words.flatMap(({ syllables, punctuation }, word) => [
    ...syllables.map(({ tone, spokenTone }) => ({ word, tone, spokenTone })),
    ...(punctuation ? [{ word, tone: 0, spokenTone: 0 }] : []),
  ])
  const written = places.map(({ tone }) => tone).join('')
  return [...written.matchAll(RUN)].map(({ index, 0: tones }) => {
    const run = places.slice(index, index + tones.length)
    const indexes = [...new Set(run.map(({ word }) => word))]
    const hanzi = indexes.map(word => `${phrase.segments[word]}${markAfter(phrase, word)}`)
    const said = words.filter((_, word) => indexes.includes(word)).map(asSaid)
    return `${hanzi.join('')}${said.join(' ')} (${run.map(({ spokenTone }) => spokenTone).join(' ')})`
  })
}
