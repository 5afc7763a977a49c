import { buildPack } from '../pack'
import { scratchCourse } from './scratchCourse'

const FILES = {
  'patterns.txt': `# HSK 1
you-1 | 1 | (没)有/是……，A + B | A has B | Say 有，没有 or 是, as in "it's so" (often).
ye | 1 | 也 | and … too | It adds one.`,
  'lookalikes.txt': '女儿 | Not 女.',
  'hsk1/phrases.txt': `# Rice, at 3:30
1 | 小雨， [两]+碗@bowl-1 米饭？ | Xiǎoyǔ, liǎng wǎn mǐfàn? | Xiaoyu, 2 bowls (big) of rice? It's "late"! | you-1 ye
2 | [女儿]、 一路顺风。 | nǚ'ér, yílù-shùnfēng. | Daughter: go well.`,
  'hsk1/glosses.txt': `小雨 | Xiao3 yu3 | - | -
两 | liang3 | 兩 | two / a couple (of)
碗@bowl-1 | wan3 | 碗 | bowl
米饭 | mi3 fan4 | 米飯 | rice
女儿 | nu:3 er2 | 女兒 | daughter
一路顺风 | yi1 lu4 shun4 feng1 | 一路順風 | bon voyage`,
}

const write = scratchCourse()
const build = (type: (text: string) => string = text => text) =>
  buildPack(write(Object.fromEntries(Object.entries(FILES).map(([path, text]) => [path, type(text)]))))
const wide = (sign: string): string => String.fromCharCode(sign.charCodeAt(0) + 0xfee0)

describe('sources typed on a Chinese keyboard', () => {
  it('are left as they are when clean', () => {
    const { units, patterns, phrases, dictionary } = build()
    expect(units[0]?.title).toBe('Rice, at 3:30')
    expect(patterns[0]).toMatchObject({
      form: '(没)有/是……，A + B',
      note: `Say 有，没有 or 是, as in "it's so" (often).`,
    })
    expect(phrases[0]).toMatchObject({
      english: `Xiaoyu, 2 bowls (big) of rice? It's "late"!`,
      senses: [null, 0, 1, 2],
    })
    expect(dictionary[0]?.glosses).toEqual(['two', 'a couple (of)'])
  })

  it.each<[string, (text: string) => string]>([
    ['every sign full-width', text => text.replace(/[!-~]/g, wide)],
    ['full-width signs without spaces', text => text.replace(/ ?([|/(),:?]) ?/g, (_, sign: string) => wide(sign))],
    ['【 】', text => text.replaceAll('[', '【').replaceAll(']', '】')],
    ['curly quotes', text => text.replaceAll("'", '’').replace(/"(.+?)"/g, '“$1”')],
    ['long dashes', text => text.replace('- | -', '— | ——').replace('yílù-', 'yílù–')],
    ['。 for a full stop', text => text.replaceAll('.', '。')],
    ['、 between glosses and ids', text => text.replace(' / ', '、').replace('you-1 ye', 'you-1、ye')],
    [
      'narrow marks among characters',
      text => text.replace(/[，？]/g, mark => mark.normalize('NFKC')).replace('。', '.'),
    ],
    ['dots for an ellipsis', text => text.replace('……', '...')],
    ['spaces round the tight mark', text => text.replace(']+', '] + ')],
  ])('build the same pack with %s', (_, type) => {
    expect(build(type)).toEqual(build())
  })
})
