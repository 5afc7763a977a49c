import type { Pack } from '../../../src/models/course'
import { signsOf } from '../signs'

const pack: Pack = {
  units: [{ level: 1, unit: 1, title: 'Café' }],
  phrases: [
    {
      id: 'h1-0001',
      level: 1,
      unit: 1,
      order: 1,
      hanzi: '谢谢！',
      pinyin: 'xièxie!',
      english: 'Thanks!',
      segments: ['谢谢！'],
      audioFile: 'h1-0001.mp3',
      distractors: '',
      blankable: [0],
      senses: [0],
      newWords: [0],
    },
  ],
  patterns: [{ id: 'bi', level: 2, form: 'A 比……', name: 'more … than', note: 'Just 他 (he).' }],
  dictionary: [{ simplified: '谢谢', traditional: '謝謝', pinyinNumbered: 'xie4 xie5', glosses: ['thank you'] }],
}

describe('signsOf', () => {
  it('gives the characters to the Chinese font, without traditional forms', () => {
    const { chinese } = signsOf(pack, {})
    expect(chinese).toEqual(expect.arrayContaining([...'谢！，骨']))
    expect(chinese).not.toContain('謝')
  })

  it('gives titles, pinyin, English and glosses to the Latin font', () => {
    expect(signsOf(pack, {}).latin).toEqual(expect.arrayContaining([...'éèTy']))
  })

  it("splits a pattern's form and note between the fonts", () => {
    const { chinese, latin } = signsOf(pack, {})
    expect(chinese).toEqual(expect.arrayContaining([...'比他…']))
    expect(latin).toEqual(expect.arrayContaining([...'AJ(m…']))
    expect(latin).not.toContain('比')
  })

  it('splits nested labels between the fonts, and ignores their keys and line breaks', () => {
    const { chinese, latin } = signsOf(pack, { Q: { lines: ['好（→\n'] } })
    expect(chinese).toEqual(expect.arrayContaining([...'好（']))
    expect(latin.filter(sign => '好（→Q\n'.includes(sign))).toEqual(['→'])
  })
})
