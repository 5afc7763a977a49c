/** Turns a field as it was typed, on a Chinese keyboard or any other, into what was meant. */
export type FieldKind = (typed: string) => string

/** Each Chinese mark, with the one that pinyin and English write for it. */
export const LATIN_MARKS: Record<string, string> = {
  '，': ',',
  '、': ',',
  '。': '.',
  '？': '?',
  '！': '!',
  '：': ':',
  '；': ';',
}
const CHINESE_MARKS: Record<string, string> = { ',': '，', '.': '。', '?': '？', '!': '！', ':': '：', ';': '；' }

const CHINESE_SIGN = '[\\p{Script=Han}…]'
const WIDE_MARK = `[${Object.keys(LATIN_MARKS).join('')}]`
const MARK_AMONG_LATIN = new RegExp(`(?<!${CHINESE_SIGN})${WIDE_MARK}|${WIDE_MARK}(?!${CHINESE_SIGN})`, 'gu')
const MARK_AMONG_CHINESE = new RegExp(`(?<=${CHINESE_SIGN})[,.?!:;](?=${CHINESE_SIGN})`, 'gu')
// A full-width mark holds its own space, which the narrow one needs written out. 3：30 needs none.
const AFTER_WIDE_MARK = new RegExp(`(?<=${WIDE_MARK}|）)(?=[\\p{Script=Latin}“])|(?<=\\D${WIDE_MARK})(?=\\d)`, 'gu')

const narrow = (text: string): string => text.normalize('NFKC')
const toChinese = (mark: string): string => CHINESE_MARKS[mark] ?? mark

/** Narrows the full-width signs that mean the same in every field. Punctuation waits for its field's kind. */
export const plainLine = (typed: string): string =>
  typed
    .replace(/(?![，？！：；（）／])[\uFF01-\uFF65]/g, narrow)
    .replace(/[【〔]/g, '[')
    .replace(/[】〕]/g, ']')
    .replace(/[丨│]/g, '|')
    .normalize('NFC')

/** Numbers, ids and numbered pinyin. */
export const code: FieldKind = narrow

export const idList: FieldKind = typed => narrow(typed).replace(/[,、;]/g, ' ')

export const chinese: FieldKind = typed =>
  typed
    .replace(/[（）／]/g, narrow)
    .replace(/…+|[.。]{3,}/g, '……')
    .replace(/[,.?!:;] ?/g, mark => toChinese(mark.trim()))

/** English, which may quote Chinese. */
export const english: FieldKind = typed =>
  typed
    .replace(AFTER_WIDE_MARK, ' ')
    .replace(MARK_AMONG_CHINESE, toChinese)
    .replace(MARK_AMONG_LATIN, mark => LATIN_MARKS[mark] ?? mark)
    .replace(/(?<=[,.?!:;])(?=\p{Script=Han})/gu, ' ')
    .replaceAll('（', ' (')
    .replaceAll('）', ')')
    .replaceAll('／', ' / ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')

/** A dash of any length stands for "none", and joins the halves of an idiom in pinyin. */
const withHyphens = (text: string): string => text.replace(/[\p{Pd}−]+/gu, '-')

export const pinyin: FieldKind = typed => withHyphens(english(typed))

export const traditional: FieldKind = withHyphens

// In Chinese mode the slash key types 、.
export const glosses: FieldKind = typed =>
  withHyphens(typed).trim() === '-' ? '-' : english(typed.replaceAll('、', '／'))
