import type { DictEntry, Pack, Phrase } from '../../../src/models/course'
import { findApart } from '../tiles/apart'
import { distractorJudge } from '../tiles/distractors'
import { lexiconOf } from '../tiles/lexicon'
import { withTiles } from '../tiles/withTiles'

const entry = (simplified: string, gloss = simplified, pinyinNumbered = ''): DictEntry => ({
  simplified,
  traditional: simplified,
  pinyinNumbered,
  glosses: [gloss],
})

const DICTIONARY = [
  ...'多谢 中饭 朋友 好友 桌子 椅子 蜜蜂 蜂蜜 特别 上午 下午 寻找 请进 生人'.split(' ').map(word => entry(word)),
  entry('穿', 'to wear; to pierce'),
  entry('戴', 'to wear (a hat)'),
  entry('瞧', 'to look at'),
  entry('件', 'classifier for clothes'),
  entry('条', 'classifier for long things'),
]

/** From words as the sources write them: `我 [喝] 茶。`. */
const phraseOf = (source: string, english = '', level = 1): Phrase => {
  const marked = source.replaceAll(' ', '')
  const hanzi = marked.replace(/[[\]]/g, '')
  const signs = marked.match(/\[.+?\]|./g)?.flatMap(run => [...run.replace(/[[\]]/g, '')].map(() => run.length > 1))
  return {
    id: source,
    level,
    hanzi,
    english,
    segments: source.replace(/[^\p{Script=Han} ]/gu, '').split(' '),
    blankable: signs?.flatMap((isBlank, index) => (isBlank ? [index] : [])),
  } as Phrase
}

const packOf = (...phrases: Phrase[]): Pack => ({
  units: [],
  patterns: [],
  phrases,
  dictionary: [entry('坐', 'to sit', 'zuo4'), entry('昨天', 'yesterday', 'zuo2 tian1')],
})

const lexicon = lexiconOf(packOf(), DICTIONARY)

describe('a distractor', () => {
  it.each([
    ['makes a word', '[谢谢]！', '多', ''],
    ['makes a word with what is shown', '[午]饭', '中', ''],
    ['makes a word inside a word', '[朋]友们', '好', ''],
    ['makes a word across two', '请 [坐]。', '进', ''],
    ['makes a word with another distractor', '[非常] 冷', '别', '特'],
    ["makes a word with another blank's character", '[大家] 的 [生]日', '人', ''],
    ['sounds the same', '请 [坐]。', '昨', ''],
    ['is interchangeable', '[她] 来', '他', ''],
    ['is interchangeable within a word', '哪[儿]', '里', ''],
    ['shares a sense', '[穿] 上', '戴', ''],
    ['is another measure word', '一 [件] 衣服', '条', ''],
    ['forms a compound with the word', '[找] 谁', '寻', ''],
    ['is an all-purpose word', '[炒] 菜', '弄', ''],
    ['is in the phrase', '[喝] 茶', '茶', ''],
  ])('is refused if it %s: in %s, %s', (_, source, character, taken) => {
    const allows = distractorJudge(phraseOf(source), lexicon)
    expect([allows(character, [...taken]), allows('猫', [...taken])]).toEqual([false, true])
  })

  it('is refused if it means a word of the English', () => {
    const allowedIn = (english: string) => distractorJudge(phraseOf('你 [看]！', english), lexicon)('瞧', [])
    expect([allowedIn('Look!'), allowedIn('See?')]).toEqual([false, true])
  })

  it("comes from the phrase's own level, and the build stops if too few do", () => {
    const [tea, animals] = [phraseOf('[喝] 茶'), phraseOf('[猫] [狗] [牛] [羊] [马] [鱼]')]
    const others = [
      phraseOf('[红] [黄] [蓝] [绿] [黑]'),
      phraseOf('[一二三四五]', '', 2),
      phraseOf('[六七八九十]', '', 2),
    ]
    const { phrases } = withTiles(packOf(tea, animals, ...others), DICTIONARY)
    expect(phrases[0]?.distractors).toMatch(/^[猫狗牛羊马鱼红黄蓝绿黑]{10}$/)
    expect(() => withTiles(packOf(tea, animals), DICTIONARY)).toThrow('only 1 characters of its level are safe')
  })
})

describe('blanks that are kept apart', () => {
  it.each([
    ['[桌子] 和 [椅子]', ['桌椅']],
    ['[蜜蜂] 来 了', ['蜜蜂']],
    ['[上]午 别 [下]车', ['上下']],
    ['[猫] 和 一 只 [狗]', ['猫狗']],
    ['[盐]、 [糖]', ['盐糖']],
    ['有的 [贵]， 有的 [好]', ['贵好']],
    ['[我] [今天] 去', ['我今天']],
    ['[人口] 和 [生]日', ['人口生']],
    ['[谢谢]！', []],
    ['[我] 很 [好]', []],
  ])('in %s are %j', (source, expected) => {
    const phrase = phraseOf(source)
    const sets = findApart(phrase, lexicon).map(set => set.map(blank => phrase.hanzi.charAt(blank)).join(''))
    expect(sets).toEqual(expected)
  })
})
