import { buildPack } from '../pack'
import { scratchCourse } from './scratchCourse'

const PHRASES =
  '# Tea\n1 | 我 [喝] 茶。 | wǒ hē chá. | I drink tea.\n2 | 茶， 我 不 [喝]@eat！ | chá, wǒ bù hē! | No tea for me!\n'
const GLOSSES =
  '我 | wo3 | 我 | I / me\n喝 | he1 | 喝 | to drink\n喝@eat | he1 | 喝 | to have\n茶 | cha2 | 茶 | tea\n不 | bu4 | - | -\n'

const write = scratchCourse()
const build = (phrases: string | Buffer, glosses = GLOSSES) =>
  buildPack(write({ 'hsk1/phrases.txt': phrases, 'hsk1/glosses.txt': glosses }))

describe('the course build', () => {
  it('makes a record of each line', () => {
    const { units, phrases, dictionary } = build(PHRASES)
    expect(units).toEqual([{ level: 1, unit: 1, title: 'Tea' }])
    expect(phrases[1]).toEqual({
      id: 'h1-0002',
      level: 1,
      unit: 1,
      order: 2,
      hanzi: '茶，我不喝！',
      pinyin: 'chá, wǒ bù hē!',
      english: 'No tea for me!',
      segments: ['茶', '我', '不', '喝'],
      audioFile: 'h1-0002.mp3',
      blankable: [4],
      distractors: '',
      senses: [2, 0, null, 3],
      newWords: [],
    })
    expect(dictionary[3]).toEqual({ simplified: '喝', traditional: '喝', pinyinNumbered: 'he1', glosses: ['to have'] })
  })

  it.each<[string, (text: string) => string]>([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['a BOM', text => `\uFEFF${text}`],
    ['blank lines', text => `\n${text.replaceAll('\n', '\n \n')}`],
    ['no last line end', text => text.trimEnd()],
    ['decomposed tone marks', text => text.normalize('NFD')],
    ['full-width spaces and tabs', text => text.replaceAll(' | ', '\t|\u3000')],
  ])('builds the same pack from files with %s', (_, save) => {
    expect(build(save(PHRASES), save(GLOSSES))).toEqual(build(PHRASES))
  })

  it.each([
    [' | I drink tea.', '', '2: needs 4 fields'],
    ['wǒ hē chá.', 'wǒ hēchá.', '2: has 3 words but 2 pinyin tokens'],
    ['wǒ hē chá.', 'wo3 hē chá.', '2: "wo3" is not pinyin'],
    ['wǒ hē chá.', 'wǒmen hē chá.', '2: "wǒmen" needs one syllable for each character'],
    ['wǒ hē chá.', 'wǒ hē chá?', '2: the punctuation of "茶。" and "chá?" differs'],
    ['wǒ hē chá.', 'wǒ hè chá.', '2: no gloss row for "喝 | he4"'],
    ['[喝] 茶', '[喝 茶', '2: "[喝" must be characters'],
    ['[喝] 茶', '喝 茶', '2: needs at least one character in [brackets]'],
    ['@eat', '@sip', '3: no gloss row for "喝@sip | he1"'],
    ['2 |', '3 |', '3: is numbered 3 where 2 belongs'],
    ['2 |', '# More\n2 |', '3: a unit starts after every 20 phrases'],
    ['# Tea\n', '', '1: needs a "# Title" line'],
  ])('stops with the file, line and cause when %j becomes %j', (good, bad, message) => {
    expect(() => build(PHRASES.replace(good, bad))).toThrow(`phrases.txt:${message}`)
  })

  it('names a repeated gloss row, and a file that is not UTF-8', () => {
    expect(() => build(PHRASES, `${GLOSSES}茶 | cha2 | 茶 | leaf\n`)).toThrow('glosses.txt:6: repeats the row')
    expect(() => build(Buffer.from(PHRASES, 'utf16le'))).toThrow('phrases.txt:1: is not UTF-8')
  })
})
