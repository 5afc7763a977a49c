import memoize from 'lodash/memoize'

import type { Span } from '../../../components/text/marked'
import type { DictEntry, Pattern, Phrase } from '../../../models/course'
import type { Course } from '../../../models/courseIndex'
import { NEUTRAL } from '../../../models/pinyin'
import { wordsOf } from '../../../models/words'
import { ENGLISH_WORD, bareWord } from './query'

/** One character of a phrase, with every way in which it can be typed. */
export type Cell = {
  /** The character, and each traditional form that the course gives it. */
  forms: string
  spellings: string[]
  /** As written and as spoken, and the own tone of 一 and 不. */
  tones: number[]
  /** The 儿 of 哪儿, which starts no syllable and may be left out. */
  isErhua: boolean
  startsWord: boolean
  endsWord: boolean
  hanziAt: number
  pinyin: Span
}

/** `forms` holds those of all its cells, which rules most phrases out at a glance. */
export type Indexed = { phrase: Phrase; cells: Cell[]; forms: string; words: { text: string; span: Span }[] }

const ERHUA = ['r', 'er']
const OWN_TONES: Record<string, number> = { 一: 1, 不: 4 }

/** For each character that has traditional forms: itself, and those. */
const formsIn = memoize((dictionary: DictEntry[]): Map<string, string> => {
  const forms = new Map<string, string>()
  dictionary.forEach(({ simplified, traditional }) => {
    for (let at = 0; simplified !== traditional && at < simplified.length; at += 1) {
      const known = forms.get(simplified.charAt(at)) ?? simplified.charAt(at)
      forms.set(simplified.charAt(at), known.includes(traditional.charAt(at)) ? known : known + traditional.charAt(at))
    }
  })
  return forms
})

const inAllForms = (text: string, dictionary: DictEntry[]): string => {
  const forms = formsIn(dictionary)
  return text.replace(/./g, character => forms.get(character) ?? character)
}

// The u of ju, qu, xu and yu is an ü too.
const spellingsOf = memoize((sound: string): string[] => [sound.replace(/^([jqxy])u/, '$1v').replace('ü', 'v')])

const cellsOf = (phrase: Phrase, dictionary: DictEntry[], forms: Map<string, string>): Cell[] => {
  const cells: Cell[] = []
  let pinyinAt = 0
  wordsOf(phrase, dictionary).forEach(({ segment, start, syllables, punctuation }) => {
    let at = 0
    const add = (spellings: string[], tones: number[], pinyin: Span): void => {
      const character = segment.charAt(at)
      cells.push({
        forms: forms.get(character) ?? character,
        spellings,
        tones: [...tones, OWN_TONES[character] ?? 0],
        isErhua: spellings === ERHUA,
        startsWord: at === 0,
        endsWord: at === segment.length - 1,
        hanziAt: start + at,
        pinyin,
      })
      at += 1
    }
    syllables.forEach(({ text, sound, tone, spokenTone, erhua }) => {
      const end = pinyinAt + text.length
      add(spellingsOf(sound), [tone, spokenTone], [pinyinAt + Number(/^['-]/.test(text)), end - Number(erhua)])
      if (erhua) {
        // nar3, na3r5 and na3er2 are all in use.
        add(ERHUA, [tone, spokenTone, NEUTRAL, 2], [end - 1, end])
      }
      pinyinAt = end
    })
    pinyinAt += punctuation.length + 1
  })
  return cells
}

/** Built when Find first needs it, never at start-up. */
export const searchIndexOf = memoize(({ phrasesById, dictionary }: Course): Indexed[] => {
  const forms = formsIn(dictionary)
  const bare = memoize(bareWord)
  return [...phrasesById.values()].map(phrase => ({
    phrase,
    cells: cellsOf(phrase, dictionary, forms),
    forms: inAllForms(phrase.hanzi, dictionary),
    words: [...phrase.english.matchAll(ENGLISH_WORD)]
      .map(match => ({ text: bare(match[0]), span: [match.index, match.index + match[0].length] as Span }))
      .filter(word => word.text !== ''),
  }))
})

type IndexedPattern = { pattern: Pattern; forms: string; nameWords: Set<string> }

export const patternIndexOf = memoize(({ patternsById, dictionary }: Course): IndexedPattern[] =>
  [...patternsById.values()].map(pattern => ({
    pattern,
    forms: inAllForms(pattern.form, dictionary),
    nameWords: new Set(bareWord(pattern.name).match(ENGLISH_WORD)),
  })),
)
