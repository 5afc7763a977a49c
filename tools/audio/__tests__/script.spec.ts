import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { fromNumbered } from '../../../src/models/pinyin'
import { scriptOf } from '../speech/script'
import { scriptFor, unknownTokens } from './helpers'

const SYLLABLES = readFileSync(join(__dirname, 'fixtures/syllables.txt'), 'utf8').trim().split(/\s+/)

const phonemesOf = (pinyin: string): string => {
  const { tokens, syllables } = scriptFor('字', `${pinyin}.`)
  return syllables.map(({ first, last }) => tokens.slice(first, last + 1)).join(' ')
}

describe('phonemes', () => {
  it('spells every Mandarin syllable, in every tone and with erhua, in tokens that the model knows', () => {
    const written = SYLLABLES.flatMap(sound => [1, 2, 3, 4, 5].map(tone => fromNumbered(`${sound}${tone}`)))
    const withErhua = written.filter(syllable => !syllable.endsWith('r')).map(syllable => `${syllable}r`)
    expect(SYLLABLES.length).toBeGreaterThan(400)
    expect(unknownTokens([...written, ...withErhua].map(phonemesOf).join(''))).toEqual([])
  })

  it('spells no two syllables alike', () => {
    expect(new Set(SYLLABLES.map(phonemesOf)).size).toBe(SYLLABLES.length)
  })

  it.each([
    ['chī', 'ꭧʰɨ→'],
    ['qī', 'ʨʰi→'],
    ['xué', 'ɕɥe↗'],
    ['lǜ', 'ly↘'],
    ['lù', 'lu↘'],
    ['yuǎn', 'ɥɛ↓n'],
    ['yǒu', 'jou↓'],
    ['wèn', 'wə↘n'],
    ['bō', 'pwo→'],
    ['ò', 'ɔ↘'],
    ['de', 'tɤ'],
    ['děi', 'tei↓'],
    ['nǎr', 'na↓ɻ'],
    ['wánr', 'wa↗ɻ'],
    ['kòngr', 'kʰʊ↘ɻ'],
    ["nǚ'ér", 'ny↓ ɚ↗'],
  ])('spells %s as %s', (pinyin, phonemes) => {
    expect(phonemesOf(pinyin)).toBe(phonemes)
  })

  it.each(['ǹg', 'hm', 'bōeng', 'yě2'])('refuses %s', pinyin => {
    expect(() => phonemesOf(pinyin)).toThrow(`"${pinyin}`)
  })
})

describe('a script', () => {
  it('says a third tone before a third as a second, but not across punctuation', () => {
    const { says, tokens } = scriptFor('你好 我 很 好 啊', 'nǐhǎo, wǒ hěn hǎo a!')
    expect(says).toBe('ni2hao3, wo3 hen2 hao3 a5!')
    expect(tokens).toBe('$ni↗xau↓, wo↓ xə↗n xau↓ a!$')
  })

  it('changes the tones of a tight group first', () => {
    const phrase = { segments: ['两', '碗', '米饭'], pinyin: 'liǎng wǎn mǐfàn.', tight: [0] }
    expect(scriptOf(phrase).says).toBe('liang2 wan2 mi3fan4.')
  })

  it('starts a tone after a voiceless initial, and with a voiced one', () => {
    const { tokens, syllables } = scriptFor('他 来 我', 'tā lái wǒ.')
    expect(syllables.map(({ voiced }) => tokens[voiced])).toEqual(['a', 'l', 'w'])
  })

  it('puts the lead sentence before up to five syllables only', () => {
    const short = scriptFor('我 喜欢 喝 茶', 'wǒ xǐhuan hē chá.')
    expect(short.tokens.slice(short.leadStop ?? 0)).toBe('. wo↗ ɕi↓xwan xɤ→ ꭧʰa↗.$')
    expect(short.syllables).toHaveLength(5)
    expect(scriptFor('我 不 喜欢 喝 茶', 'wǒ bù xǐhuan hē chá.').leadStop).toBeNull()
  })
})
