import type { Phrase } from '../../src/models/course'
import { withTone } from '../../src/models/pinyin'
import { type SpokenWord, spokenWords } from '../../src/models/toneChange'

type Spoken = Pick<Phrase, 'segments' | 'pinyin' | 'tight'>

export const TIGHT_MARK = '+'
const RUN = /3{3,}/g

const tonesOf = (phrase: Spoken): string =>
  spokenWords(phrase)
    .flatMap(word => word.syllables.map(({ spokenTone }) => spokenTone))
    .join('')

/** The first tight mark without which the phrase would sound the same. */
export const idleMark = (phrase: Spoken): number | undefined =>
  phrase.tight?.find(
    mark => tonesOf({ ...phrase, tight: phrase.tight?.filter(other => other !== mark) }) === tonesOf(phrase),
  )

const asSaid = (word: SpokenWord): string =>
  word.syllables.map(({ text, spokenTone }) => withTone(text, spokenTone)).join('')

/** Each run of three or more written third tones, with its words as they are said: `两+碗 米饭 liáng wán mǐfàn (2 2 3)`. */
export const thirdToneRuns = (phrase: Spoken): string[] => {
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
    const hanzi = indexes.map(word => `${phrase.segments[word]}${phrase.tight?.includes(word) ? TIGHT_MARK : ' '}`)
    const said = words.filter((_, word) => indexes.includes(word)).map(asSaid)
    return `${hanzi.join('')}${said.join(' ')} (${run.map(({ spokenTone }) => spokenTone).join(' ')})`
  })
}
