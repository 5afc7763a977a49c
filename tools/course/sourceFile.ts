import { existsSync, readFileSync } from 'node:fs'

import { type FieldKind, plainLine } from './typing'

export type SourceLine = { text: string; place: string }

export const readLines = (path: string): SourceLine[] =>
  new TextDecoder()
    .decode(readFileSync(path))
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text: plainLine(text).trim(), place: `${path}:${index + 1}` }))
    .filter(({ text }) => text !== '')

/** The rows of a table that may be absent, without its `#` comments. */
export const readRows = (path: string): SourceLine[] =>
  existsSync(path) ? readLines(path).filter(({ text }) => !text.startsWith('#')) : []

export const check: (condition: unknown, cause: string) => asserts condition = (condition, cause) => {
  if (!condition) {
    throw new Error(cause)
  }
}

/** Reads every line, and keeps each bad line's file, number and cause. */
export const tryEach = <Line extends SourceLine, Result>(
  lines: Line[],
  read: (line: Line) => Result,
): { results: Result[]; faults: string[] } => {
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
  return { results, faults }
}

/** Reads every line, then fails once with all the faults. */
export const readEach = <Line extends SourceLine, Result>(lines: Line[], read: (line: Line) => Result): Result[] => {
  const { results, faults } = tryEach(lines, read)
  check(faults.length === 0, faults.join('\n'))
  return results
}

export const readField = (typed: string, kind: FieldKind): string => kind(typed).trim().replace(/\s+/g, ' ')

/** Both tables hold each field's kind under its name. An optional field that is absent reads as ''. */
export const fieldsOf = (
  text: string,
  required: Record<string, FieldKind>,
  optional: Record<string, FieldKind> = {},
): string[] => {
  const typed = text.split('|')
  const fields = Object.values({ ...required, ...optional }).map((kind, index) => readField(typed[index] ?? '', kind))
  const names = Object.keys(required)
  const extras = Object.keys(optional).map(name => `, then any ${name}`)
  check(
    typed.length <= fields.length && fields.slice(0, names.length).every(Boolean),
    `needs ${names.length} fields: ${names.join(' | ')}${extras.join('')}`,
  )
  return fields
}
