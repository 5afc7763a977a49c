import { course, phraseWith, phrases } from '../../testing/course'
import { fromNumbered, syllablesOf, withTone } from '../pinyin'
import { type SpokenWord, spokenWords } from '../toneChange'
import { wordIdOf, wordsOf } from '../words'

describe('pinyin', () => {
  it.each([
    ['dàngāo', 'dan4 gao1'],
    ["nǚ'ér", 'nü3 er2'],
    ['yìdiǎnr', 'yi4 dian3r'],
    ['gēr', 'ge1r'],
    ['èrshí', 'er4 shi2'],
    ['Zhōngguórén.', 'zhong1 guo2 ren2'],
    ['péngyou', 'peng2 you5'],
    ['yílù-shùnfēng', 'yi2 lu4 shun4 feng1'],
    ['Ōuzhōu', 'ou1 zhou1'],
  ])('splits %s', (token, expected) => {
    expect(
      syllablesOf(token)
        .map(({ sound, tone, erhua }) => `${sound}${tone}${erhua ? 'r' : ''}`)
        .join(' '),
    ).toBe(expected)
  })

  it.each([
    ['nu:3 er2', "nǚ'ér"],
    ['na3 r5', 'nǎr'],
    ['liu2 gui4', 'liúguì'],
    ['Ou1 zhou1', 'Ōuzhōu'],
    ['lu:e4', 'lüè'],
    ['dong1 xi5', 'dōngxi'],
  ])('writes %s as %s', (numbered, marked) => {
    expect(fromNumbered(numbered)).toBe(marked)
  })

  it('puts every tone mark in the course where the rule puts it', () => {
    const misplaced = phrases
      .flatMap(({ pinyin }) => syllablesOf(pinyin))
      .filter(({ text, tone }) => withTone(text, tone) !== text)
    expect(misplaced).toEqual([])
  })
})

describe('third tones', () => {
  const tonesOf = (words: SpokenWord[]): string =>
    words.map(word => word.syllables.map(syllable => syllable.spokenTone).join('')).join(' ')

  it.each([
    ['你好', 'nǐhǎo!', '23'],
    ['展览馆', 'zhǎnlǎnguǎn.', '223'],
    ['我 很 好', 'wǒ hěn hǎo.', '3 2 3'],
    ['我 也 很 好', 'wǒ yě hěn hǎo.', '2 3 2 3'],
    ['我 可以', 'wǒ kěyǐ.', '3 23'],
    ['好 我 来', 'hǎo, wǒ lái.', '3 3 2'],
    ['我 姐姐', 'wǒ jiějie.', '2 35'],
    ['椅子', 'yǐzi.', '35'],
    ['想想', 'xiǎngxiang.', '25'],
    ['哪儿 有', 'nǎr yǒu?', '2 3'],
  ])('in %s (%s) are said %s', (words, pinyin, tones) => {
    expect(tonesOf(spokenWords({ segments: words.split(' '), pinyin }))).toBe(tones)
  })

  it.each([
    ['两 碗 米饭', 'liǎng wǎn mǐfàn.', [], '3 2 34'],
    ['两 碗 米饭', 'liǎng wǎn mǐfàn.', [0], '2 2 34'],
    ['我 左 脚 很 疼', 'wǒ zuǒ jiǎo hěn téng.', [1], '3 2 2 3 2'],
    ['好 我 来', 'hǎo, wǒ lái.', [0], '3 3 2'],
  ])('in %s (%s), tight after %j, are said %s', (words, pinyin, tight, tones) => {
    expect(tonesOf(spokenWords({ segments: words.split(' '), pinyin, tight }))).toBe(tones)
  })

  it.each([
    ['里 有 老虎', 'lǐ yǒu lǎohǔ.', [], '2 3 23'],
    ['里 有 老虎', 'lǐ yǒu lǎohǔ.', [0], '3 3 23'],
    ['一百 米 仅', 'yìbǎi mǐ jǐn.', [], '43 2 3'],
    ['一百 米 仅', 'yìbǎi mǐ jǐn.', [1], '42 3 3'],
  ])('in %s (%s), with a break after %j, are said %s', (words, pinyin, breaks, tones) => {
    expect(tonesOf(spokenWords({ segments: words.split(' '), pinyin, breaks }))).toBe(tones)
  })
})

describe('words', () => {
  it.each([
    ['还', 'huan2', '还-huan2'],
    ['女儿', 'nu:3 er2', '女儿-nv3-er2'],
    ['中国', 'Zhong1 guo2', '中国-zhong1-guo2'],
  ])('know %s %s as %s', (simplified, pinyinNumbered, id) => {
    expect(wordIdOf({ simplified, traditional: simplified, pinyinNumbered, glosses: [] })).toBe(id)
  })

  it("spell each phrase's characters and pinyin again", () => {
    const respelt = phrases.map(phrase => {
      const words = wordsOf(phrase, course.dictionary)
      const tokens = words.map(word => word.syllables.map(({ text }) => text).join('') + word.punctuation)
      return [words.map(word => word.hanzi).join(''), tokens.join(' ')]
    })
    expect(respelt).toEqual(phrases.map(({ hanzi, pinyin }) => [hanzi, pinyin]))
  })

  it.each([
    ['我得走了', '得', 'dei3', /must|have to/],
    ['一只猫', '只', 'zhi1', /measure|classifier/],
    ['还书', '还', 'huan2', /return|give back/],
  ])('in %s read and say %s as %s', (text, segment, reading, gloss) => {
    const word = wordsOf(phraseWith(text), course.dictionary).find(other => other.segment === segment)
    expect(word?.entry?.pinyinNumbered).toBe(reading)
    expect(word?.entry?.glosses[0]).toMatch(gloss)
    expect(word?.syllables.map(({ sound, tone }) => sound + tone)).toEqual([reading])
  })

  it.each([
    ['也', /^(also|too|\(not\) either)/],
    ['从', /^from/],
    ['都', /^(all|both)/],
    ['还', /^(still|also)/],
  ])('give %s its everyday sense first in most phrases', (segment, gloss) => {
    const uses = phrases.flatMap(phrase => wordsOf(phrase, course.dictionary)).filter(word => word.segment === segment)
    const everyday = uses.filter(word => gloss.test(word.entry?.glosses[0] ?? ''))
    expect(everyday.length).toBeGreaterThan(uses.length / 2)
  })
})
