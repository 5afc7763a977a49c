import { readFileSync } from 'node:fs'

export type SourceLine = { text: string; place: string }

export const readLines = (path: string): SourceLine[] =>
  new TextDecoder()
    .decode(readFileSync(path))
    .normalize('NFC')
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text: text.trim(), place: `${path}:${index + 1}` }))
    .filter(({ text }) => text !== '')

export const check: (condition: unknown, cause: string) => asserts condition = (condition, cause) => {
  if (!condition) {
    throw new Error(cause)
  }
}

/** Reads every line, then fails once with each bad line's file, number and cause. */
export const readEach = <Line extends SourceLine, Result>(lines: Line[], read: (line: Line) => Result): Result[] => {
  const faults: string[] = []
  const results = lines.flatMap(line => {
    try {
      check(!/[\0\uFFFD]/.test(line.text), 'is not UTF-8; save the file as UTF-8')
      return [read(line)]
    } catch (error) {
      faults.push(`${line.place}: ${(error as Error).message}`)
      return []
    }
  })
  check(faults.length === 0, faults.join('\n'))
  return results
}

export const fieldsOf = (text: string, names: string[]): string[] => {
  const fields = text.split('|').map(field => field.trim().replace(/\s+/g, ' '))
  check(fields.length === names.length && fields.every(Boolean), `needs ${names.length} fields: ${names.join(' | ')}`)
  return fields
}
