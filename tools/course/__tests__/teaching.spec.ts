import { basename } from 'node:path'

import { levelCoverage, patternSheet } from '../coverage'
import { buildDraft } from '../draft'
import { buildPack } from '../pack'
import { readPatterns } from '../patterns'
import { thirdToneRuns } from '../thirdTones'
import { scratchCourse } from './scratchCourse'

const FILES = {
  'patterns.txt': `# HSK 1
you | 1 | A 有 B | A has B | 有 says what someone has.
hai | 1 | ……，还…… | and also | 还 adds one more thing.
ye | 1 | ……，也…… | and … too | 也 adds a like statement.
bi | 2 | A 比 B + adjective | more … than | 比 compares.`,
  'hsk1/phrases.txt': `# Rice
1 | 我 有 [两]+碗 米饭。 | wǒ yǒu liǎng wǎn mǐfàn. | I have two bowls of rice. | you
2 | 还 有， 还 有@exist [很多] 吗？ | hái yǒu, hái yǒu hěnduō ma? | And is there a lot more? | hai you`,
  'hsk1/glosses.txt': `我 | wo3 | 我 | I
有 | you3 | 有 | to have
有@exist | you3 | 有 | there is
两 | liang3 | 兩 | two
碗 | wan3 | 碗 | bowl
米饭 | mi3 fan4 | 米飯 | rice
还 | hai2 | 還 | also
很多 | hen3 duo1 | 很多 | a lot
吗 | ma5 | - | -`,
  'hsk2/phrases.txt': `# Bowls
1 | 我 也 [还] 碗。 | wǒ yě huán wǎn. | I'm returning a bowl too. | ye`,
  'hsk2/glosses.txt': `也 | ye3 | 也 | too
还 | huan2 | 還 | to return
很 | hen3 | 很 | very
多 | duo1 | 多 | many
们 | men5 | 們 | (plural)
米饭 | mi3 fan5 | 米飯 | rice
碗儿 | wan3 r5 | 碗兒 | bowl`,
}

const write = scratchCourse()
const courseWith = (path: keyof typeof FILES = 'patterns.txt', good = '', bad = '', lookalikes = '') =>
  write({ ...FILES, [path]: FILES[path].replace(good, bad), 'lookalikes.txt': lookalikes })

describe('new words', () => {
  it('are the glossed words that the course has not used yet, told apart by reading and not by sense', () => {
    expect(buildPack(courseWith()).phrases.map(({ newWords }) => newWords)).toEqual([
      [0, 1, 2, 3, 4],
      [0, 4],
      [1, 2],
    ])
  })
})

describe('patterns', () => {
  it('are named on their phrases, and enter the pack only if one shows them', () => {
    const { phrases, patterns } = buildPack(courseWith())
    expect(phrases.map(phrase => phrase.patterns)).toEqual([['you'], ['hai', 'you'], ['ye']])
    expect(patterns.map(({ id }) => id)).toEqual(['you', 'hai', 'ye'])
    expect(patterns[1]).toEqual({
      id: 'hai',
      level: 1,
      form: '……，还……',
      name: 'and also',
      note: '还 adds one more thing.',
    })
  })

  it.each([
    ['hai yuo', '"yuo" is not an id in patterns.txt'],
    ['hai you ye', 'names 3 patterns'],
    ['hai hai', 'names the pattern hai twice'],
    ['bi', "the pattern bi is HSK 2, above this phrase's level"],
    ['hai | you', 'needs 4 fields: number | words | pinyin | English, then any pattern ids'],
  ])('stop the build when a phrase names %j', (ids, message) => {
    expect(() => buildPack(courseWith('hsk1/phrases.txt', 'hai you', ids))).toThrow(`phrases.txt:3: ${message}`)
  })

  it.each([
    ['hai | 1', 'you | 1', 'repeats the id you'],
    ['hai | 1', 'Hai | 1', '"Hai" is not an id'],
    ['hai | 1', 'hai | 7', '"7" is not a level'],
    ['and also', 'also with 还', 'the name holds Chinese'],
  ])('stop the build when %j becomes %j', (good, bad, message) => {
    expect(() => buildPack(courseWith('patterns.txt', good, bad))).toThrow(`patterns.txt:3: ${message}`)
  })

  it('count as covered only by a phrase of their own level', () => {
    const course = courseWith()
    const { phrases } = buildPack(course)
    const patterns = [...readPatterns(course.patternsPath).values()]
    const [total, ...rows] = levelCoverage(1, patterns, phrases)
    expect(total).toContain('2 of 3')
    expect(rows.filter(row => row.includes('MISSING'))).toEqual([
      '  MISSING ye | ……，也…… | and … too | 0 in HSK 1, 1 in the course',
    ])
    expect(patterns.flatMap(pattern => patternSheet(pattern, phrases))).toContain(
      "    h2-0001 我也还碗。 I'm returning a bowl too.",
    )
  })
})

describe('tight groups', () => {
  it('reach the pack, and show in the runs of third tones', () => {
    const { phrases } = buildPack(courseWith())
    expect(phrases.map(({ tight }) => tight)).toEqual([[2], undefined, undefined])
    expect(phrases.flatMap(thirdToneRuns)).toEqual(['我 有 两+碗 米饭 wó yǒu liáng wán mǐfàn (2 3 2 2 3)'])
  })

  it('have no run across punctuation', () => {
    expect(thirdToneRuns({ segments: ['好', '我', '有'], pinyin: 'hǎo, wǒ yǒu.' })).toEqual([])
  })

  it.each([
    ['[两] 碗+米饭。', 'the + after 碗 changes no tone'],
    ['[两]+碗+米饭。', 'the + after 碗 changes no tone'],
    ['[两]++碗 米饭。', 'a + must stand between two words'],
    ['[两] 碗 米饭。+', 'a + must stand between two words'],
  ])('stop the build at %s', (words, message) => {
    expect(() => buildPack(courseWith('hsk1/phrases.txt', '[两]+碗 米饭。', words))).toThrow(`:2: ${message}`)
  })
})

describe('breaks', () => {
  const saying = (words: string) => courseWith('hsk1/phrases.txt', '我 有 [两]+碗 米饭。', words)

  it('reach the pack, and show in the runs of third tones', () => {
    const { phrases } = buildPack(saying('我/有 [两]+碗 米饭。'))
    expect(phrases.map(({ breaks }) => breaks)).toEqual([[0], undefined, undefined])
    expect(phrases.flatMap(thirdToneRuns)).toEqual(['我/有 两+碗 米饭 wǒ yǒu liáng wán mǐfàn (3 3 2 2 3)'])
  })

  it.each(['我／有 [两]＋碗 米饭。', '我 / 有 [两]+碗 米饭。'])('may be typed as %s', words => {
    expect(buildPack(saying(words))).toEqual(buildPack(saying('我/有 [两]+碗 米饭。')))
  })

  it.each([
    ['我 有/[两]+碗 米饭。', 'the / after 有 changes no tone'],
    ['我 有 [两]+碗/米饭。', 'the + after 两 changes no tone'],
    ['/我 有 [两]+碗 米饭。', 'a / must stand between two words'],
    ['我 有 [两]+/碗 米饭。', 'a / must stand between two words'],
    ['我 有 [两]+碗 米饭。/', 'a / must stand between two words'],
  ])('stop the build at %s', (words, message) => {
    expect(() => buildPack(saying(words))).toThrow(`:2: ${message}`)
  })
})

describe('a word written in two ways', () => {
  const saying = (words: string, lookalikes?: string) =>
    courseWith('hsk2/phrases.txt', '碗。 | wǒ yě huán wǎn.', words, lookalikes)

  describe.each([
    ['很 多', '很 多。 | wǒ yě huán hěn duō.', '很多 hěnduō'],
    ['米饭 mǐfan', '米饭。 | wǒ yě huán mǐfan.', '米饭 mǐfàn'],
    ['碗儿', '碗儿。 | wǒ yě huán wǎnr.', '碗 wǎn'],
  ])('such as %s', (form, words, other) => {
    it('stops the build with both places', () => {
      expect(() => buildPack(saying(words))).toThrow(
        new RegExp(`hsk2.phrases.txt:2: "${form}" is "${other}" in .*hsk1`),
      )
    })

    it('passes once it is listed as a lookalike', () => {
      expect(buildPack(saying(words, `${form} | Another word.`)).phrases).toHaveLength(3)
    })

    it("is a warning in either level's draft", () => {
      const course = saying(words)
      const warnings = course.levels.map(level => buildDraft(course, [level]).warnings)
      expect(warnings).toEqual([[expect.stringContaining(form)], [expect.stringContaining(form)]])
    })
  })

  it('is not read across punctuation', () => {
    expect(buildPack(saying('很， 多。 | wǒ yě huán hěn, duō.')).phrases).toHaveLength(3)
  })

  it('includes a 们 that stands alone', () => {
    expect(() => buildPack(saying('我 们。 | wǒ yě huán wǒ men.'))).toThrow(':2: join 们 to its noun')
  })
})

describe('a draft of one level', () => {
  it.each([
    ['hsk1/phrases.txt', 'mǐfàn.'],
    ['hsk1/glosses.txt', '| rice'],
  ] as const)('builds while %s is broken', (path, text) => {
    const course = courseWith(path, text, '')
    const { pack, warnings } = buildDraft(course, course.levels.slice(1))
    expect(pack.phrases.map(({ id }) => id)).toEqual(['h2-0001'])
    expect(warnings).toEqual(['HSK 1 does not build and is left out.'])
    expect(() => buildDraft(course, course.levels.slice(0, 1))).toThrow(basename(path))
  })
})
