import type { Phrase } from '../../../../models/course'
import { type SpokenSyllable, spokenWords } from '../../../../models/toneChange'
import { wordsOf } from '../../../../models/words'
import { course, phraseWith, phrases } from '../../../../testing/course'
import { matchChinese, matchEnglish } from '../matching'
import { readQuery } from '../query'
import { findPhrases } from '../search'
import { searchIndexOf } from '../searchIndex'
import { sensesOf, usesOf } from '../wordUses'

const search = (text: string, studied: Phrase[] = []) => findPhrases(course, readQuery(text), new Set(studied))
const hanziFound = (text: string) => search(text).map(({ phrase }) => phrase.hanzi)

const spell = (phrase: Phrase, syllable: (spoken: SpokenSyllable) => string, between: string) =>
  spokenWords(phrase)
    .flatMap(word => word.syllables.map(syllable))
    .join(between)
const bare = ({ sound, erhua }: SpokenSyllable) => sound + (erhua ? 'r' : '')
const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, sign => String.fromCharCode(sign.charCodeAt(0) + 0xfee0)).replaceAll(' ', '\u3000')

const FORMS: Record<string, (phrase: Phrase) => string> = {
  characters: ({ hanzi }) => hanzi,
  'characters without punctuation': ({ segments }) => segments.join(''),
  'traditional characters': phrase =>
    wordsOf(phrase, course.dictionary)
      .map(word => word.entry?.traditional ?? word.segment)
      .join(''),
  English: ({ english }) => english,
  'English from a phone keyboard': ({ english }) => `${english.toUpperCase().replaceAll("'", '’')} `,
  'English in full-width letters': ({ english }) => fullWidth(english),
  'pinyin as written': ({ pinyin }) => pinyin,
  'pinyin in capitals, decomposed': ({ pinyin }) => pinyin.toUpperCase().normalize('NFD').replaceAll("'", '’'),
  'pinyin without tones or spaces': phrase => spell(phrase, bare, '').replaceAll('ü', 'v'),
  'pinyin with spaces, and u for ü': phrase => spell(phrase, bare, ' ').replaceAll('ü', 'u'),
  'pinyin with apostrophes': phrase => spell(phrase, bare, "'"),
  'pinyin with numbers': phrase => spell(phrase, spoken => bare(spoken) + spoken.tone, ''),
  'pinyin with spoken tones, and 0 for neutral': phrase =>
    spell(phrase, ({ sound, spokenTone, erhua }) => `${sound}${spokenTone % 5}${erhua ? 'r' : ''}`, ''),
}

describe('Find', () => {
  it.each(Object.keys(FORMS))('matches each of the 1,500 phrases by its %s', form => {
    const missed = searchIndexOf(course).filter(indexed => {
      const { signs, words } = readQuery(FORMS[form]?.(indexed.phrase) ?? '')
      return !(matchChinese(indexed, signs) ?? matchEnglish(indexed, words))
    })
    expect(missed.map(({ phrase }) => FORMS[form]?.(phrase))).toEqual([])
  })

  it('puts a phrase that was typed in full first', () => {
    const sample = phrases.filter((_, index) => index % 30 === 0)
    expect(sample.map(({ pinyin }) => search(pinyin)[0]?.phrase)).toEqual(sample)
    expect(sample.map(({ english }) => search(english)[0]?.phrase)).toEqual(sample)
  })

  it.each([
    ['nar', '哪儿'],
    ['naer', '哪儿'],
    ['na3r', '哪儿'],
    ['nar3', '哪儿'],
    ['nv3er2', '女儿'],
    ['nu:3', '女儿'],
    ['bu2ke4qi', '不客气'],
    ['bu4ke4qi5', '不客气'],
    ['yi4 zhi1 mao1', '一只猫'],
    ['yī zhī māo', '一只猫'],
    ['ni2hao3', '你好'],
    ['nĭhăo', '你好'],
    ['我喜huan', '我喜欢'],
    ['不但 而且', '而且'],
    ['虽然……但是', '但是'],
    ['謝謝', '谢谢'],
    ['你好😊', '你好'],
    ['dont have', '没有'],
    ['dogs daughter', '我和女儿都喜欢狗'],
  ])('finds with %s a phrase with %s', (text, part) => {
    expect(hanziFound(text)).toContainEqual(expect.stringContaining(part))
  })

  it.each(['ni4hao3', 'nìhǎo', 'ihao', 'nihao9', 'zhzh', '.*', '   ', '\\', 'привет'])('finds nothing for %j', text => {
    expect(hanziFound(text)).toEqual([])
  })

  it("keeps xi'an from finding xian, and ü from finding u", () => {
    expect(hanziFound("xi'an zai")).toEqual([])
    expect(hanziFound('lv4').filter(hanzi => !/[绿律虑率滤]/.test(hanzi))).toEqual([])
  })

  it.each(['ｎｉ３　ｈａｏ３ ', ' NI3 HAO3', 'ni3’hao3'])('gives %j the results of clean text', text => {
    expect(search(text)).toEqual(search('ni3 hao3'))
  })

  it('tries "men" as both English and pinyin', () => {
    const marks = search('men').map(result => Object.keys(result.marks ?? {}).join())
    expect(new Set(marks)).toEqual(new Set(['hanzi,pinyin', 'english']))
  })

  it('ranks whole words above parts of words, then studied phrases above others', () => {
    const isWhole = (phrase: Phrase) => phrase.segments.includes('好')
    const results = search('好').map(result => result.phrase)
    const [lastWhole, lastPart] = [results.findLast(isWhole) as Phrase, results.at(-1) as Phrase]
    const ranked = search('好', [lastWhole, lastPart]).map(result => result.phrase)
    const wholeCount = results.filter(isWhole).length
    expect(ranked.slice(0, wholeCount).every(isWhole)).toBe(true)
    expect([ranked[0], ranked[wholeCount]]).toEqual([lastWhole, lastPart])
  })

  it('marks the match in the characters, the pinyin or the English', () => {
    const phrase = phraseWith('我和女儿都喜欢狗。')
    const marksFor = (text: string) => search(text).find(result => result.phrase === phrase)?.marks
    expect(phrase.hanzi.slice(...(marksFor('nver dou')?.hanzi ?? []))).toBe('女儿都')
    expect(phrase.pinyin.slice(...(marksFor('女儿都')?.pinyin ?? []))).toBe("nǚ'ér dōu")
    expect(phrase.english.slice(...(marksFor('both li')?.english ?? []))).toBe('both like')
  })
})

describe("a word's phrases", () => {
  it.each([
    ['还-hai2', 'hái'],
    ['还-huan2', 'huán'],
    ['把-ba3', 'bǎ'],
  ])('of %s are all those that read it %s', (id, reading) => {
    const uses = usesOf(course, sensesOf(course, id))
    const expected = phrases.filter(({ segments, pinyin }) =>
      pinyin.split(' ').some((token, at) => segments[at] === id.charAt(0) && token.startsWith(reading)),
    )
    expect(uses.map(use => use.phrase)).toEqual(expected)
    expect(new Set(uses.map(({ phrase, marks }) => phrase.pinyin.slice(...(marks?.pinyin ?? []))))).toEqual(
      new Set([reading]),
    )
  })
})
